import { expect, test } from 'vitest';
import { sortedBy } from './sortedBy';

test('text sorts as on the server: without case or accents, and its numbers by size', () => {
  const places = ['Ático', 'basement', 'Floor 2', 'floor 10'];
  expect(sortedBy(places.toReversed(), String)).toEqual(places);
  expect(sortedBy(places, String, 'desc')).toEqual(places.toReversed());
});

test('equal items keep their order, either way', () => {
  const length = (word) => word.length;
  expect(sortedBy(['pump', 'fan', 'lift'], length)).toEqual(['fan', 'pump', 'lift']);
  expect(sortedBy(['pump', 'fan', 'lift'], length, 'desc')).toEqual(['pump', 'lift', 'fan']);
});
