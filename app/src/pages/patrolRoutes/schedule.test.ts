import { expect, test } from 'vitest';
import { timesEvery } from './schedule';

test('repeated times run past midnight and include the last', () => {
  expect(timesEvery(2, '22:30', '04:30')).toEqual(['22:30', '00:30', '02:30', '04:30']);
  expect(timesEvery(3, '08:00', '13:59')).toEqual(['08:00', '11:00']);
});

test('with no end, or one equal to the start, they go round the clock once', () => {
  expect(timesEvery(8, '06:00')).toEqual(['06:00', '14:00', '22:00']);
  expect(timesEvery(8, '06:00', '06:00')).toEqual(['06:00', '14:00', '22:00']);
});
