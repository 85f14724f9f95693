import type { Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { emit, type Context, type MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { inOrganization } from '../platform/scope';
import { visibleTo } from './conditions';
import { announceOrder } from './events';
import type { OrderRow } from './orderRow';
import { addToTimelines, type Entry } from './timeline';

export const lockedOrders = ({ db }: Context) =>
  db.selectFrom('work_orders').selectAll().forNoKeyUpdate().$castTo<OrderRow>();

/** Holds an order until the transaction ends. Work made at `madeAt` counts even if the order has changed hands since. */
export function lockOrder(ctx: MemberContext, id: string, madeAt?: Instant) {
  const { caller } = ctx;
  const order = lockedOrders(ctx).where('id', '=', id);
  if (!madeAt || caller.role !== 'technician')
    return order.where(visibleTo(caller)).executeTakeFirstOrThrow(notFound);
  const theirsThen = sql<boolean>`(assignee_id = ${caller.id} or exists(
    select from work_order_events event
    where event.org_id = work_orders.org_id and event.work_order_id = work_orders.id
      and event.detail->>'from' = ${caller.id} and event.received_at > ${madeAt}
  ))`;
  return order
    .where(inOrganization(caller, 'work_orders'))
    .where(theirsThen)
    .executeTakeFirstOrThrow(notFound);
}

export interface Change {
  set?: Partial<OrderRow>;
  entries: Entry[];
}

/** Every change to a locked order goes through here: the row, its timeline, and the events that follow. */
export async function changeOrder(ctx: Context, actorId: string, before: OrderRow, { set, entries }: Change) {
  const after = !set
    ? before
    : await ctx.db
        .updateTable('work_orders')
        .set({
          ...set,
          checklist: set.checklist && JSON.stringify(set.checklist),
          origins: set.origins && JSON.stringify(set.origins),
        })
        .where('org_id', '=', before.org_id)
        .where('id', '=', before.id)
        .returningAll()
        .$castTo<OrderRow>()
        .executeTakeFirstOrThrow();
  await addToTimelines(
    ctx,
    actorId,
    entries.map((entry) => [before, entry]),
  );
  await announceOrder(ctx, before, after, { ...entries[0], actorId });
}

/**
 * Whether this is work from a technician's phone that didn't know of the cancellation. It is then kept, and the
 * managers hear of the first piece.
 */
export async function admitWorkAfterCancel(ctx: MemberContext, order: OrderRow, { at }: { at?: Instant }) {
  if (order.status !== 'cancelled' || ctx.caller.role !== 'technician' || !at) return false;
  const earlier = await ctx.db
    .selectFrom('work_order_events')
    .select('id')
    .where((eb) =>
      eb.and({ org_id: order.org_id, work_order_id: order.id, user_id: ctx.caller.id, after_close: true }),
    )
    .executeTakeFirst();
  if (!earlier) await emit(ctx, 'work_order.worked_after_cancel', { order, actorId: ctx.caller.id });
  return true;
}
