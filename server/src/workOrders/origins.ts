import { Problem } from '@keyround/core/problems/problem';
import type { Origin } from '@keyround/core/workOrders/records';
import { randomUUID } from 'node:crypto';
import type { PhotoOwner } from '../photos/readPhotos';
import { copyPhotos } from '../photos/storePhoto';
import type { Context, MemberContext } from '../platform/context';
import { changeOrder, lockOrder } from './changeOrder';
import { announceContents } from './events';
import type { OrderRow } from './orderRow';

interface Source {
  org_id: string;
  id: string;
  work_order_id: string | null;
}

export const orderServing = async ({ db }: Context, { org_id, work_order_id: id }: Source) =>
  id
    ? db
        .selectFrom('work_orders')
        .selectAll()
        .where((eb) => eb.and({ org_id, id }))
        .$castTo<OrderRow>()
        .executeTakeFirstOrThrow()
    : null;

/** Lets an open order serve one more request. Its words and photos get a timeline entry, since the order has its own. */
export async function attachOrigin(ctx: MemberContext, orderId: string, origin: Origin, note: string) {
  const order = await lockOrder(ctx, orderId);
  if (order.closed_at) throw new Problem('order_closed');
  const event_id = randomUUID();
  await changeOrder(ctx, ctx.caller.id, order, {
    set: { origins: [...order.origins.filter(({ id }) => id !== origin.id), { ...origin, event_id }] },
    entries: [{ kind: 'attached', client_id: event_id, note, detail: { name: origin.location } }],
  });
  return order;
}

/** Copies a request's or incident's photos to its work order, or just one that has arrived after the order was made. */
export async function carryPhotos(
  ctx: Context,
  kind: Origin['source'],
  source: Source,
  latePhotoId?: string,
) {
  const order = await orderServing(ctx, source);
  if (!order) return;
  const orgId = order.org_id;
  const eventId = order.origins.find(({ id }) => id === source.id)?.event_id;
  const to: PhotoOwner = eventId
    ? { kind: 'work_order_event', orgId, id: eventId }
    : { kind: 'work_order', orgId, id: order.id };
  await copyPhotos(ctx, { kind, orgId, id: source.id }, to, latePhotoId);
  if (latePhotoId) await announceContents(ctx, order);
}
