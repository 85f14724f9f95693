import Big from 'big.js';

// Exact arithmetic on decimal text. Results have no trailing zeros.

export const sumOf = (amounts: string[]) =>
  amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toFixed();
export const difference = (amount: string, less: string) => Big(amount).minus(less).toFixed();
export const negated = (amount: string) => difference('0', amount);
export const product = (amount: string, price: string) => Big(amount).times(price).toFixed();
