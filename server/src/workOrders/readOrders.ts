import { DAY_MS, plusMs } from '@keyround/core/values/time';
import type { Step } from '@keyround/core/workOrders/checklist';
import type { OrderEvent, Origin } from '@keyround/core/workOrders/records';
import { sql } from 'kysely';
import { photosOf } from '../photos/readPhotos';
import type { MemberContext } from '../platform/context';
import { builtOnce } from '../platform/database/builtOnce';
import { compiledPerRole, type Blanks } from '../platform/database/compiledOnce';
import { found, notFound } from '../platform/database/conditions';
import { instantAsText, lookUp } from '../platform/database/lookUp';
import { inOrganization, type Viewing } from '../platform/scope';
import { isOpenOrder, isOverdueOrder, visibleTo } from './conditions';
import { ownRate, partsOfOrder, rateOfOrder } from './costing';
import { threadOf } from './faultThread';

const MAX_KEPT_ORDERS = 1000;
const KEPT_AFTER_CLOSING_MS = DAY_MS;

// The offset keeps this a look-up, and spares PostgreSQL weighing other ways to join.
const assetOfOrder = sql<Record<'code' | 'name' | 'location', string>>`(
  select code, name, location from assets where org_id = work_orders.org_id and id = work_orders.asset_id offset 0
)`;

const ordersWithAssets = builtOnce((db) =>
  db
    .selectFrom('work_orders')
    .leftJoinLateral(assetOfOrder.as('assets'), (join) => join.onTrue())
    .select([
      'work_orders.id',
      'work_orders.org_id',
      'work_orders.site_id',
      'work_orders.status',
      'work_orders.created_at',
      'number',
      'asset_id',
      'source',
      'source_id',
      'title',
      'work_orders.description',
      'priority',
      'assignee_id',
      'due_at',
      'due_date',
      'skipped_dates',
      'labour_hours',
      'cost',
      'work_orders.created_by',
      'completed_at',
      'assets.code as asset_code',
      'assets.name as asset_name',
      lookUp('users', 'name', 'work_orders.assignee_id').as('assignee_name'),
      rateOfOrder.as('labour_rate'),
    ]),
);

/** Not yet limited to what the caller may see. */
export const orderSummaries = ({ db, now }: Viewing) =>
  ordersWithAssets(db).select(isOverdueOrder(now).as('overdue'));

const eventsOfOrder = sql<OrderEvent[]>`(
  select coalesce(json_agg(json_build_object(
    'id', event.id, 'work_order_id', event.work_order_id,
    'kind', kind, 'note', note, 'detail', detail, 'after_close', after_close, 'flags', flags,
    'user_id', user_id, 'user_name', ${lookUp('users', 'name', 'event.user_id')},
    'at', ${instantAsText('at')}, 'received_at', ${instantAsText('received_at')},
    'photos', ${photosOf('work_order_event', 'event')}
  ) order by kind <> 'created', at, position), '[]')
  from work_order_events event where event.org_id = work_orders.org_id and event.work_order_id = work_orders.id
)`;

const wholeOrders = (ctx: Viewing) =>
  orderSummaries(ctx)
    .innerJoin('sites', (join) =>
      join.onRef('sites.org_id', '=', 'work_orders.org_id').onRef('sites.id', '=', 'work_orders.site_id'),
    )
    .select([
      'sites.name as site_name',
      'sites.timezone',
      'assets.location as asset_location',
      sql<Origin[]>`origins`.as('origins'),
      threadOf('work_orders', 'source_id').as('thread'),
      sql<Step[]>`checklist`.as('checklist'),
      partsOfOrder.as('parts'),
      eventsOfOrder.as('events'),
      photosOf('work_order', 'work_orders').as('photos'),
    ]);

const readOrder = compiledPerRole((ctx, { id }: Blanks<{ id: string }>) =>
  wholeOrders(ctx)
    .select(visibleTo(ctx.caller).as('visible'))
    .where(inOrganization(ctx.caller, 'work_orders'))
    .where('work_orders.id', '=', id),
);

export async function getWorkOrder(ctx: MemberContext, { id }: { id: string }) {
  const [order] = await readOrder(ctx, { id });
  if (!order?.visible) throw notFound();
  return order;
}

const withheld = {
  description: '',
  labour_rate: '0',
  cost: '0',
  origins: [],
  thread: [],
  checklist: [],
  parts: [],
  events: [],
  photos: [],
};

/** The reply to a write. Someone whose work arrives after the order has changed hands learns only that it has. */
export async function getOrderWrittenTo(ctx: MemberContext, { id }: { id: string }) {
  const order = found(await readOrder(ctx, { id }));
  return order.visible ? order : { ...order, ...withheld };
}

export const getMyWorkOrders = async (ctx: MemberContext) => ({
  ...(await ownRate(ctx)),
  orders: await wholeOrders(ctx)
    .where(visibleTo(ctx.caller))
    .where('assignee_id', '=', ctx.caller.id)
    .where((eb) => eb.or([isOpenOrder, eb('closed_at', '>', plusMs(ctx.now, -KEPT_AFTER_CLOSING_MS))]))
    .orderBy(isOpenOrder, 'desc')
    .orderBy('priority', 'desc')
    .orderBy('due_at')
    .orderBy('number')
    .limit(sql.lit(MAX_KEPT_ORDERS))
    .execute(),
});
