import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { difference } from '@keyround/core/values/decimals';
import { costOf, hoursAfter } from '@keyround/core/workOrders/cost';
import { emit, type MemberContext } from '../platform/context';
import { changeOrder, lockOrder, type Change } from './changeOrder';
import { admitCostChange, ownRate, readCosting } from './costing';
import type { OrderRow } from './orderRow';
import type { Entry } from './timeline';

export async function logHours(ctx: MemberContext, input: Received<'logHours'>) {
  const order = await lockOrder(ctx, input.id, input.at);
  await admitCostChange(ctx, order, input);
  const { currency, parts, ...soFar } = await readCosting(ctx, order);
  // Hours logged with no signal can arrive after the order has changed hands.
  const wasTheirs = ctx.caller.role === 'technician' && order.assignee_id !== ctx.caller.id;
  const { labour_rate } = wasTheirs && order.labour_rate === null ? await ownRate(ctx) : soFar;
  const labour_hours = hoursAfter(order.labour_hours, input.hours);
  if (labour_hours instanceof Problem) throw labour_hours;
  const labour = { labour_rate, labour_hours };
  await changeOrder(ctx, ctx.caller.id, order, {
    set: { ...labour, ...costOf({ ...labour, parts }, currency) },
    entries: [{ ...input, kind: 'hours', note: input.reason, detail: { amount: input.hours } }],
  });
  return order.id;
}

/** A manager sets the total hours or the rate. The difference is an entry, so the entries still add up to the total. */
export async function labourCorrection(
  ctx: MemberContext,
  order: OrderRow,
  input: Received<'editWorkOrder'>,
): Promise<Change | undefined> {
  const { labour_hours = order.labour_hours, reason: note } = input;
  const added = difference(labour_hours, order.labour_hours);
  const rateChanged =
    input.labour_rate !== undefined && Number(input.labour_rate) !== Number(order.labour_rate ?? NaN);
  const entries: Entry[] = [];
  if (added !== '0') entries.push({ kind: 'hours', note, detail: { amount: added } });
  if (rateChanged) entries.push({ kind: 'edited', note, detail: { fields: ['labour_rate'] } });
  if (entries.length === 0) return undefined;

  await admitCostChange(ctx, order, input);
  const { currency, parts, labour_rate: rateSoFar } = await readCosting(ctx, order);
  const labour = { labour_hours, labour_rate: input.labour_rate ?? rateSoFar };
  if (rateChanged) {
    await emit(ctx, 'record.audited', {
      type: 'work_order',
      id: order.id,
      orgId: order.org_id,
      actorId: ctx.caller.id,
      label: `#${order.number} ${order.title}`,
      before: { labour_rate: rateSoFar },
      after: { labour_rate: labour.labour_rate },
    });
  }
  return { set: { ...labour, ...costOf({ ...labour, parts }, currency) }, entries };
}
