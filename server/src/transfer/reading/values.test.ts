import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withFormulaGuard, withoutFormulaGuard } from '../../platform/csv/formulaGuard';
import { readDate } from './dates';
import { readInterval } from './intervals';
import { readCoordinate, readDecimal, writeDecimal } from './numbers';

const bothOrders = (written) => ['day_first', 'month_first'].map((order) => readDate(written, order, 2027));
const bothMarks = (written) => ['decimal_point', 'decimal_comma'].map((mark) => readDecimal(written, mark));

test.each([
  '2024-03-05',
  '2024/3/5',
  '20240305',
  '2024-03-05 16:25:04.594',
  '2024-03-05T23:30:00-05:00',
  '5 Mar 2024',
  '05-Mar-24',
  'March 5th, 2024',
  'Tuesday, March 5, 2024 4:05 PM',
  'martes, 5 de marzo de 2024',
  '5-mar.-2024',
  '45356',
  '45356,75',
])('%s is 5 March 2024 in either order', (written) => {
  expect(bothOrders(written)).toEqual(['2024-03-05', '2024-03-05']);
});

test.each([
  'N/A',
  '2019',
  '03/2024',
  'March 2024',
  '30/02/2024',
  '2023-02-29',
  '13/13/2024',
  '1/2/3',
  '5 Foo 2024',
  '12',
])('%s is no date', (written) => expect(bothOrders(written)).toEqual([undefined, undefined]));

test('a year of two digits may be a long warranty or an old boiler', () => {
  expect(bothOrders('31.1.45')[0]).toBe('2045-01-31');
  expect(bothOrders('1/31/87')[1]).toBe('1987-01-31');
});

test.each([
  ['12', '12', '12'],
  ['1.250', '1.250', '1250'],
  ['0,125', undefined, '0.125'],
  ['1234.567', '1234.567', undefined],
  ['$1,030.00', '1030.00', undefined],
  ['1.030,00 €', undefined, '1030.00'],
  ['EUR 1 030,5', undefined, '1030.5'],
  ['CHF 1’030.50', '1030.50', undefined],
  ['₹1,23,456', '123456', undefined],
  ['-US$ 5', '-5', '-5'],
  ['(4.50)', '-4.50', undefined],
  ['$ -', '0', '0'],
  ['1.5E+3', '1500', undefined],
  ['1,2,3', undefined, undefined],
  ['5 boxes', undefined, undefined],
  ['15%', undefined, undefined],
  ['2 5', undefined, undefined],
  ['-', undefined, undefined],
])('%s is %s with a decimal point and %s with a comma', (written, ...readings) => {
  expect(bothMarks(written)).toEqual(readings);
});

test('an exported amount can be read in only one way', () => {
  fc.assert(
    fc.property(fc.nat(20_000), fc.stringMatching(/^\d{0,4}$/), (whole, fraction) => {
      const amount = fraction ? `${whole}.${fraction}` : `${whole}`;
      expect(new Set(bothMarks(writeDecimal(amount)).filter(Boolean).map(Number))).toEqual(
        new Set([Number(amount)]),
      );
    }),
  );
});

test('taking the apostrophe off gives back whatever it was put on', () => {
  const awkward = fc.string({ unit: fc.constantFrom(..."''=+-@ \t\na") });
  fc.assert(fc.property(awkward, (text) => withoutFormulaGuard(withFormulaGuard(text)) === text));
});

test('coordinates take either mark, and a hemisphere', () => {
  expect(
    ['40.703', '-3,7038', '74.017° W', '3,7 O', '1e-7', '40° 42′', '40.7, -74'].map(readCoordinate),
  ).toEqual([40.703, -3.7038, -74.017, -3.7, 1e-7, undefined, undefined]);
});

test.each([
  ['3 months', 3, 'month'],
  ['Every week', 1, 'week'],
  ['cada 10 días', 10, 'day'],
  ['2 daily', 2, 'day'],
  ['Trimestral', 3, 'month'],
  ['2 years', 24, 'month'],
])('%s is every %i of %s', (written, interval_count, interval_unit) => {
  expect(readInterval(written)).toEqual({ interval_count, interval_unit });
});

test.each(['biweekly', '1.5 months', '2 per year', '-3 days'])('%s is no interval', (written) => {
  expect(readInterval(written)).toBeUndefined();
});
