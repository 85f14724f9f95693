import type { Language } from '@keyround/core/values/language';
import { cached } from '../utils/cached';

/** A number, or the decimal text in which the server sends money and quantities. */
type Amount = number | string;

const FINEST_PLACES = 4;

export function numberFormats(language: Language) {
  const format = (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(language, options);
  const plainFormat = cached((places: number) => format({ maximumFractionDigits: places }));
  const moneyFormat = cached((currency: string) => format({ style: 'currency', currency }));
  const priceFormat = cached((currency: string) =>
    format({ style: 'currency', currency, maximumFractionDigits: FINEST_PLACES }),
  );
  const percentFormat = format({ style: 'percent' });

  const number = (value: Amount, maxPlaces = FINEST_PLACES) => plainFormat(maxPlaces).format(Number(value));

  return {
    number,
    /** A total, to the currency's smallest coin. */
    money: (value: Amount, currency: string) => moneyFormat(currency).format(Number(value)),
    /** A rate or unit cost, which may be finer than a coin. */
    price: (value: Amount, currency: string) => priceFormat(currency).format(Number(value)),
    /** Takes a share from 0 to 1. Rounding never turns "nearly all" into 100%, or "a few" into 0%. */
    percent: (share: number) =>
      percentFormat.format(share > 0 && share < 1 ? Math.min(0.99, Math.max(0.01, share)) : share),
    /** 300 m, 1.2 km */
    metres: (metres: number) =>
      Math.round(metres) < 1000 ? `${number(metres, 0)} m` : `${number(metres / 1000, 1)} km`,
  };
}
