import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { compiledOnce, type Blanks } from '../platform/database/compiledOnce';
import { announceOrder } from './events';
import type { OrderRow } from './orderRow';
import { addToTimelines, type Entry } from './timeline';

export type NewOrder = Pick<
  OrderRow,
  | 'org_id'
  | 'id'
  | 'site_id'
  | 'title'
  | 'description'
  | 'priority'
  | 'checklist'
  | 'created_by'
  | 'created_at'
> &
  Partial<OrderRow> & { assignee: { id: string; name: string } | null };

const columns = sql`org_id, id, site_id, asset_id, source, source_id, title, description, priority, status, assignee_id,
  due_at, due_date, plan_date, plan_due_at, skipped_dates, checklist, origins, created_by, created_at`;

const insertNumbered = compiledOnce(
  (_db, { orders }: Blanks<{ orders: string }>) => sql<OrderRow>`insert into work_orders (number, ${columns})
    select next_order_number(org_id), ${columns} from jsonb_populate_recordset(null::work_orders, ${orders})
    on conflict (org_id, source_id, plan_date) where source_id is not null do nothing
    returning *`,
);

/** Numbers and stores orders, and opens their timelines. One for a plan and date that have an order already is left out. */
export async function insertOrders(ctx: Context, actorId: string | null, orders: NewOrder[]) {
  const given = orders.map(({ assignee, ...order }) => ({
    source: 'manual',
    skipped_dates: 0,
    origins: [],
    ...order,
    assignee_id: assignee?.id,
    status: assignee ? 'assigned' : 'open',
  }));
  const rows = await insertNumbered(ctx, { orders: JSON.stringify(given) });

  const assignees = new Map(orders.map(({ id, assignee }) => [id, assignee]));
  const entries: [OrderRow, Entry][] = [];
  for (const order of rows) {
    const [at, assignee] = [order.created_at, assignees.get(order.id)];
    entries.push([order, { kind: 'created', client_id: order.id, at }]);
    if (assignee && assignee.id !== actorId)
      entries.push([order, { kind: 'assigned', detail: { name: assignee.name }, at }]);
  }
  await addToTimelines(ctx, actorId, entries);
  for (const order of rows) await announceOrder(ctx, null, order, { actorId });
  return rows;
}
