import { expect, test } from 'vitest';
import { readCoordinates } from './coordinates';

test.each([
  '40.5, -74.25',
  '(40.5,-74.25)',
  ' 40.5 −74.25 ',
  '40,5; -74,25',
  '40,5, -74,25',
  '40.5° N, 74.25° W',
  `40°30'00.0"N 74°15'00.0"O`,
])('reads %s', (text) => {
  expect(readCoordinates(text)).toEqual({ lat: 40.5, lng: -74.25 });
});

test.each(['', '40.5', '91, 0', '0, 181', '40,5,74,25', 'Quay Street'])('refuses "%s"', (text) => {
  expect(readCoordinates(text)).toBeNull();
});
