import type { Received } from '@keyround/core/api/contract';
import { statusOnceAssigned } from '@keyround/core/workOrders/transitions';
import type { Context, MemberContext } from '../platform/context';
import { isAnyOf, notFound } from '../platform/database/conditions';
import type { Handover } from '../users/events';
import { changeOrder, lockedOrders, type Change } from './changeOrder';
import { isOpenOrder, visibleTo } from './conditions';
import type { OrderRow } from './orderRow';
import { canWorkAt, getAssignee } from './references';

export const assignment = (order: OrderRow, { id, name }: { id: string; name: string }): Change => ({
  set: { assignee_id: id, status: statusOnceAssigned(order.status) },
  entries: [{ kind: 'assigned', detail: { name, from: order.assignee_id } }],
});

export async function assignWorkOrders(
  ctx: MemberContext,
  { ids, assignee_id }: Received<'assignWorkOrders'>,
) {
  const orders = await lockedOrders(ctx)
    .where(visibleTo(ctx.caller))
    .where(isAnyOf('id', ids))
    .orderBy('id')
    .execute();
  if (orders.length < ids.length) throw notFound();
  const assignee = await getAssignee(
    ctx,
    assignee_id,
    orders.map((order) => order.site_id),
  );
  const moving = orders.filter((order) => !order.closed_at && order.assignee_id !== assignee_id);
  for (const order of moving) await changeOrder(ctx, ctx.caller.id, order, assignment(order, assignee));
  return { assigned: moving.length };
}

/** With nobody to take it, an order that wasn't started is open again, and one that was keeps its status. */
const release = (order: OrderRow): Change => ({
  set: { assignee_id: null, status: order.status === 'assigned' ? 'open' : order.status },
  entries: [{ kind: 'unassigned', detail: { from: order.assignee_id } }],
});

export async function handOverOrders(ctx: Context, { orgId, userId, actorId, successor, post }: Handover) {
  const orders = await lockedOrders(ctx)
    .where('org_id', '=', orgId)
    .where('assignee_id', '=', userId)
    .where(isOpenOrder)
    .execute();
  for (const order of orders) {
    if (post && canWorkAt(post, order.site_id)) continue;
    const change =
      successor && canWorkAt(successor, order.site_id) ? assignment(order, successor) : release(order);
    await changeOrder(ctx, actorId, order, change);
  }
}
