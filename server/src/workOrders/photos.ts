import { photoHandlers } from '../photos/photoHandlers';
import type { MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { inOrganization } from '../platform/scope';
import { lockOrder } from './changeOrder';
import { visibleTo } from './conditions';
import { announceOrder } from './events';
import type { OrderRow } from './orderRow';

type Named = { id: string };

const findOrder = ({ db, caller }: MemberContext, { id }: Named) =>
  db
    .selectFrom('work_orders')
    .selectAll()
    .where(visibleTo(caller))
    .where('id', '=', id)
    .$castTo<OrderRow>()
    .executeTakeFirstOrThrow(notFound);

const orderOfEvent = ({ db, caller }: MemberContext, { id }: Named) =>
  db
    .selectFrom('work_order_events as event')
    .innerJoin('work_orders', (join) =>
      join
        .onRef('work_orders.org_id', '=', 'event.org_id')
        .onRef('work_orders.id', '=', 'event.work_order_id'),
    )
    .selectAll('work_orders')
    .where(inOrganization(caller, 'event'))
    .where('event.id', '=', id)
    .$castTo<OrderRow>();

const changed = (ctx: MemberContext, order: OrderRow) =>
  announceOrder(ctx, order, order, { actorId: ctx.caller.id });

export const orderPhotos = photoHandlers('work_order', {
  read: findOrder,
  write: (ctx, { id, at }) => lockOrder(ctx, id, at),
  changed,
});

export const eventPhotos = photoHandlers('work_order_event', {
  read: (ctx, event) =>
    orderOfEvent(ctx, event).where(visibleTo(ctx.caller)).executeTakeFirstOrThrow(notFound),
  // Only whoever wrote the entry, even if the order has changed hands while the photo waited on their phone.
  write: (ctx, event) =>
    orderOfEvent(ctx, event).where('event.user_id', '=', ctx.caller.id).executeTakeFirstOrThrow(notFound),
  changed,
});
