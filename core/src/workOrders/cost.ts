import Big from 'big.js';
import { Problem } from '../problems/problem';
import { product, sumOf } from '../values/decimals';

interface Usage {
  part_id: string;
  qty: string;
  unit_cost: string;
}

interface Costed {
  labour_hours: string;
  labour_rate: string | null;
  parts: Usage[];
}

const coinPlaces = (currency: string) =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2;

/** Hours times rate, plus the parts at what they cost when used. The whole is rounded half up, once. */
export function costOf({ labour_hours, labour_rate, parts }: Costed, currency: string) {
  const parts_cost = sumOf(parts.map(({ qty, unit_cost }) => product(qty, unit_cost)));
  const exact = Big(product(labour_hours, labour_rate ?? '0')).plus(parts_cost);
  return { parts_cost, cost: exact.toFixed(coinPlaces(currency), Big.roundHalfUp) };
}

export function hoursAfter(logged: string, entry: string) {
  const total = sumOf([logged, entry]);
  return Big(total).lt(0) ? new Problem('more_than_logged', { logged }) : total;
}

/** The usages once some of a part has gone back to stock. What was taken last goes back first. */
export function afterReturn<Each extends Usage>(
  usages: Each[],
  partId: string,
  qty: string,
): Each[] | Problem {
  const used = sumOf(usages.filter(({ part_id }) => part_id === partId).map((usage) => usage.qty));
  if (Big(qty).gt(used)) return new Problem('more_than_used', { used });
  let owed = Big(qty);
  const kept: Each[] = [];
  for (const usage of [...usages].reverse()) {
    const returnable = usage.part_id === partId ? usage.qty : 0;
    const returned = owed.lt(returnable) ? owed : returnable;
    owed = owed.minus(returned);
    kept.unshift({ ...usage, qty: Big(usage.qty).minus(returned).toFixed() });
  }
  return kept;
}
