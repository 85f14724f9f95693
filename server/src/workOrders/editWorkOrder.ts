import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { mayTakeBack } from '@keyround/core/workOrders/transitions';
import { isDeepStrictEqual } from 'node:util';
import type { MemberContext } from '../platform/context';
import { getSite } from '../sites/readSites';
import { assignment } from './assign';
import { changeOrder, lockOrder, type Change } from './changeOrder';
import { labourCorrection } from './labour';
import type { OrderRow } from './orderRow';
import { assetAt, checklistFrom, dueColumns, getAssignee } from './references';

type Input = Received<'editWorkOrder'>;

async function fieldEdit(
  ctx: MemberContext,
  order: OrderRow,
  input: Input,
  due = {},
): Promise<Change | undefined> {
  const { title, description, priority, asset_id } = input;
  const checklist = input.checklist && checklistFrom(input.checklist, order.checklist);
  const changed = Object.entries({
    title,
    description,
    priority,
    asset_id,
    checklist,
    ...due,
  }).filter(
    ([field, value]) => value !== undefined && !isDeepStrictEqual(value, order[field as keyof OrderRow]),
  );
  if (changed.length === 0) return undefined;
  const set: Partial<OrderRow> = Object.fromEntries(changed);
  if (set.asset_id) await assetAt(ctx, set.asset_id, order.site_id);
  return { set, entries: [{ kind: 'edited', detail: { fields: Object.keys(set) } }] };
}

async function reassignment(ctx: MemberContext, order: OrderRow, { assignee_id }: Input) {
  if (assignee_id === undefined || assignee_id === order.assignee_id) return undefined;
  if (assignee_id === null) throw new Problem('assignee_required');
  return assignment(order, await getAssignee(ctx, assignee_id, [order.site_id]));
}

export async function editWorkOrder(ctx: MemberContext, input: Input) {
  const order = await lockOrder(ctx, input.id);
  const { timezone } = await getSite(ctx, { id: order.site_id });
  const edits = [
    await fieldEdit(ctx, order, input, dueColumns(input, timezone)),
    await reassignment(ctx, order, input),
  ];
  if (order.closed_at && edits.some(Boolean)) throw new Problem('order_closed');
  const changes = [...edits, await labourCorrection(ctx, order, input)].filter(
    (change) => change !== undefined,
  );
  if (changes.length === 0) return order.id;
  await changeOrder(ctx, ctx.caller.id, order, {
    set: changes.reduce((all, { set }) => ({ ...all, ...set }), {}),
    entries: changes.flatMap(({ entries }) => entries),
  });
  return order.id;
}

export async function rewordWorkOrder(ctx: MemberContext, input: Received<'rewordWorkOrder'>) {
  const { client_id, at } = input;
  const order = await lockOrder(ctx, input.id, at);
  if (!mayTakeBack(ctx.caller, order)) throw new Problem('forbidden');
  const edit = await fieldEdit(ctx, order, input);
  if (!edit) return order.id;
  if (order.closed_at) throw new Problem('order_closed');
  if (edit.set?.asset_id === null) throw new Problem('own_work_needs_asset');
  const entries = edit.entries.map((entry) => ({ ...entry, client_id, at }));
  await changeOrder(ctx, ctx.caller.id, order, { ...edit, entries });
  return order.id;
}
