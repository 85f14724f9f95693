import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isAmbiguous, readDecimal, readNumber, writeNumber } from './typedNumbers';

it.each([
  ['2,5', 'en', '2.5'],
  ['2.5', 'es', '2.5'],
  ['1,250', 'es', '1.250'],
  ['0,125', 'en', '0.125'],
  [' 12, ', 'es', '12'],
  ['', 'en', null],
])('reads "%s" in %s as %s', (text, language, value) => {
  expect(readDecimal(text, language)).toBe(value);
});

it.each([
  ['1,250', 'en'],
  ['1.250', 'es'],
])('does not guess what "%s" means in %s', (text, language) => {
  expect(isAmbiguous(text, language)).toBe(true);
  expect(Number(readDecimal(text, language))).toBeNaN();
});

it.each(['1.000', '1,000', '1e3', '0x10', '12 m', '1,234.5'])('takes "%s" for no number', (text) => {
  expect(readNumber(text, 'en')).toBeTypeOf('string');
  expect(readNumber(text, 'es')).toBeTypeOf('string');
});

it('reads back whatever it wrote', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(4), fc.constantFrom('en', 'es'), (digits, places, language) => {
      const stored = (digits / 10 ** places).toFixed(4);
      expect(Number(readDecimal(writeNumber(stored, language), language))).toBe(Number(stored));
    }),
  );
});
