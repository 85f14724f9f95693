import type { Notation } from '@keyround/core/transfer/contract';

const CURRENCY = `(?:[A-Z]{0,3}\\p{Sc}|${Intl.supportedValuesOf('currency').join('|')})`;
const CURRENCY_AT_AN_END = new RegExp(`(?<=^-?)${CURRENCY} *| *${CURRENCY}$`, 'giu');

/** Thousands stand in threes, or as in India, with one separator throughout. */
const numberWith = (decimalMark: string, separator: string) =>
  new RegExp(
    `^(?<sign>[+-]?)(?<whole>\\d*|[1-9]\\d{0,2}(?<gap>[${separator} '’])(?:\\d{2,3}\\k<gap>)*\\d{3})(?:[${decimalMark}](?<fraction>\\d*))?(?<power>e[+-]?\\d\\d?)?$`,
    'i',
  );
const WITH_POINT = numberWith('.', ',');
const WITH_COMMA = numberWith(',', '.');

/** Decimal text with a point and nothing else, or undefined if it is no number with that mark. */
export function readDecimal(written: string, mark: Notation) {
  const bare = written
    .replace('−', '-')
    .replace(/^\((.*)\)$/, '-$1')
    .replace(CURRENCY_AT_AN_END, '');
  // The accounting format writes zero as a dash beside the currency.
  if (bare === '-' && /\p{Sc}/u.test(written)) return '0';
  const {
    sign,
    whole,
    fraction,
    power = '',
  } = (mark === 'decimal_comma' ? WITH_COMMA : WITH_POINT).exec(bare)?.groups ?? {};
  if (!whole && !fraction) return undefined;
  const plain = `${sign === '-' ? '-' : ''}${whole?.replace(/\D/g, '') || '0'}${fraction ? `.${fraction}` : ''}`;
  return power ? String(Number(plain + power)) : plain;
}

/** 2.125 could be read as thousands, and 2.1250 cannot. */
export const writeDecimal = (amount: string) =>
  /^[1-9]\d{0,2}\.\d{3}$/.test(amount) ? `${amount}0` : amount;

/** Degrees have no thousands, so either mark is the decimal one. O is the Spanish west. */
export function readCoordinate(written: string) {
  const [, degrees, side = ''] =
    /^([+-]?\d+(?:[.,]\d+)?(?:e-\d+)?) ?[°º]? ?([NSEWO])?$/i.exec(written.replace('−', '-')) ?? [];
  if (degrees === undefined) return undefined;
  const value = Number(degrees.replace(',', '.'));
  return /[SWO]/i.test(side) ? -Math.abs(value) : value;
}
