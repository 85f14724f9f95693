import Big from 'big.js';
import { Problem } from '../problems/problem';
import type { Part } from './contract';

/** The quantity after a move. Stock is refused, never clamped. */
export function stockAfter(part: Pick<Part, 'name' | 'unit' | 'qty'>, delta: string) {
  const after = Big(part.qty).plus(delta);
  if (after.gte(0)) return after.toFixed();
  return new Problem('insufficient_stock', {
    part: part.name,
    left: Big(part.qty).toFixed(),
    unit: part.unit,
  });
}
