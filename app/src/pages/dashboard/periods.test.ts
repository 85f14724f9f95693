import { checkRange } from '@keyround/core/values/dateRange';
import { plusDays } from '@keyround/core/values/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { periodFrom, periodNames } from './periods';

test.each([
  [{}, '2028-01-31', '2028-02-29'],
  [{ period: 'last-month' }, '2028-01-01', '2028-01-31'],
  [{ period: '12-weeks' }, '2027-12-13', '2028-02-29'],
  [{ period: '12-months' }, '2027-03-01', '2028-02-29'],
  [{ from: '2028-02-20' }, '2028-02-20', '2028-02-29'],
  [{ period: 'constructor', from: 'soon' }, '2028-01-31', '2028-02-29'],
])('on a leap day, %j runs from %s to %s', (params, from, to) => {
  expect(periodFrom(params, '30-days', '2028-02-29').range).toEqual({ from, to });
});

test('no named period is ever one that the server refuses', () => {
  fc.assert(
    fc.property(fc.constantFrom(...periodNames), fc.nat(1500), (period, days) => {
      const { range } = periodFrom({ period }, 'today', plusDays('2026-01-01', days));
      expect(() => checkRange(range)).not.toThrow();
    }),
  );
});
