import type { OrderStatus } from '@keyround/core/workOrders/transitions';
import { emit, type Context } from '../platform/context';
import type { OrderRow } from './orderRow';

interface OfOrder {
  /** As it is after the change. */
  order: OrderRow;
  /** Null for the plans' job. */
  actorId: string | null;
}

declare module '../platform/events' {
  interface Events {
    /** It has a new assignee, from its creation or later. */
    'work_order.assigned': OfOrder;
    'work_order.commented': OfOrder & { note: string };
    'work_order.status_changed': OfOrder & { from: OrderStatus; note: string; at: string };
    /** A phone sent work on an order that was cancelled meanwhile. Raised for the first piece only. */
    'work_order.worked_after_cancel': OfOrder;
  }
}

/** For what an order shows but doesn't hold, such as news of its request or incident. */
export const announceContents = (ctx: Context, order: OrderRow) =>
  emit(ctx, 'record.changed', {
    type: 'work_order',
    id: order.id,
    orgId: order.org_id,
    siteId: order.site_id,
    alsoUsers: [order.assignee_id],
  });

const assetHeldDown = (order: OrderRow | null) =>
  order?.priority === 'urgent' && order.closed_at === null ? order.asset_id : null;

/** Raises every event that follows from the difference between two states of an order. */
export async function announceOrder(
  ctx: Context,
  before: OrderRow | null,
  order: OrderRow,
  { actorId, note = '', at = ctx.now }: { actorId: string | null; note?: string; at?: string },
) {
  const where = { orgId: order.org_id, siteId: order.site_id };
  const reassigned = order.assignee_id !== before?.assignee_id;
  // Whoever has just lost the order is told too, so that it leaves their phone.
  const alsoUsers = before && reassigned ? [order.assignee_id, before.assignee_id] : [order.assignee_id];
  await emit(ctx, 'record.changed', { ...where, type: 'work_order', id: order.id, alsoUsers });

  const [released, held] = [assetHeldDown(before), assetHeldDown(order)];
  for (const id of released === held ? [] : [released, held]) {
    if (id) await emit(ctx, 'record.changed', { ...where, type: 'asset', id, alsoRoles: ['technician'] });
  }
  if (order.assignee_id && reassigned) await emit(ctx, 'work_order.assigned', { order, actorId });
  if (before && before.status !== order.status) {
    await emit(ctx, 'work_order.status_changed', { order, actorId, from: before.status, note, at });
  }
}
