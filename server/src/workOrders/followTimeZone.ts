import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { matching } from '../platform/database/conditions';
import type { Events } from '../platform/events';
import { endOfDay } from '../platform/wallClock';
import { lockedOrders } from './changeOrder';
import { isOpenOrder } from './conditions';
import { announceOrder } from './events';

/** A due date is the end of that day at the site, so for open orders it moves with the site's time zone. */
export async function followTimeZone(ctx: Context, { before, after }: Events['site.edited']) {
  if (before.timezone === after.timezone) return;
  const atSite = matching({ org_id: after.org_id, site_id: after.id });
  const dated = sql<boolean>`${atSite} and ${isOpenOrder} and num_nonnulls(due_date, plan_date) > 0`;
  const orders = await lockedOrders(ctx).where(dated).execute();
  const dates = new Set(orders.flatMap((order) => [order.due_date, order.plan_date]));
  const dayEnds = [...dates].flatMap((date) => (date ? [[date, endOfDay(date, after.timezone)]] : []));
  const endOf = (column: string) =>
    sql<string>`(${JSON.stringify(Object.fromEntries(dayEnds))}::jsonb ->> ${sql.ref(column)}::text)::timestamptz`;

  await ctx.db
    .updateTable('work_orders')
    .set({ due_at: sql`coalesce(${endOf('due_date')}, due_at)`, plan_due_at: endOf('plan_date') })
    .where(matching({ org_id: after.org_id, id: orders.map(({ id }) => id) }))
    .execute();
  for (const order of orders) await announceOrder(ctx, order, order, { actorId: null });
}
