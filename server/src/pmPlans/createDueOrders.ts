import type { Role } from '@keyround/core/access/roles';
import { catchUp } from '@keyround/core/pmPlans/schedule';
import type { CalendarDate, Instant } from '@keyround/core/values/time';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context, MemberContext } from '../platform/context';
import { isAnyOf, matching } from '../platform/database/conditions';
import { transact } from '../platform/database/transact';
import { reachesSite } from '../platform/scope';
import { dateAt, endOfDay } from '../platform/wallClock';
import { siteIdsOfUser } from '../sites/memberships';
import { insertOrders, type NewOrder } from '../workOrders/insertOrders';
import { canWorkAt } from '../workOrders/references';
import { announcePlans } from './events';
import { makesOrders, planColumns, plansWithAssets } from './readPlans';

const PLANS_PER_TRANSACTION = 250;

/** An organization's sites that share a time zone, and so a today. */
interface Zone {
  org_id: string;
  timezone: string;
  site_ids: string[];
}

const assigneeOfPlan = sql<{ id: string; name: string; role: Role; site_ids: string[] } | null>`(
  select json_build_object('id', id, 'name', name, 'role', role, 'site_ids', ${siteIdsOfUser})
  from users where id = assignee_id and active
)`;

/** Null once no plan is due. A simultaneous run waits for the locked plans, and then finds that they have moved on. */
async function createBatch(ctx: Context, { org_id, timezone, site_ids }: Zone) {
  const today = dateAt(ctx.now, timezone);
  const duePlans = await plansWithAssets(ctx)
    .select(planColumns)
    .select(['pm_plans.org_id', 'pm_plans.created_by', assigneeOfPlan.as('assignee')])
    .where('pm_plans.org_id', '=', org_id)
    .where(isAnyOf('assets.site_id', site_ids))
    .where('next_due', '<=', today)
    .where(makesOrders)
    .orderBy('next_due')
    .orderBy('pm_plans.id')
    .limit(sql.lit(PLANS_PER_TRANSACTION))
    .forNoKeyUpdate('pm_plans')
    .execute();
  if (duePlans.length === 0) return null;

  const plans = duePlans.map((plan) => ({ ...plan, ...catchUp(plan, today) }));
  const dayEnds = new Map<CalendarDate, Instant>();
  for (const { due } of plans) if (!dayEnds.has(due)) dayEnds.set(due, endOfDay(due, timezone));
  const orders = plans.map(
    ({ id, site_id, asset_id, priority, checklist, created_by, assignee, due, ...plan }): NewOrder => ({
      org_id,
      site_id,
      asset_id,
      priority,
      checklist,
      created_by,
      ...titleAndBody(plan.task),
      id: randomUUID(),
      source: 'pm',
      source_id: id,
      assignee: assignee && canWorkAt(assignee, site_id) ? assignee : null,
      due_date: due,
      due_at: dayEnds.get(due),
      plan_date: due,
      plan_due_at: dayEnds.get(due),
      skipped_dates: plan.skipped,
      created_at: ctx.now,
    }),
  );
  await sql`update pm_plans set next_due = moved.next_due
    from unnest(${plans.map(({ id }) => id)}::uuid[], ${plans.map(({ next_due }) => next_due)}::date[]) moved (id, next_due)
    where org_id = ${org_id} and pm_plans.id = moved.id`.execute(ctx.db);
  await announcePlans(ctx, plans);
  return insertOrders(ctx, null, orders);
}

/** Creates the order of each plan that is due on its site's own day. Returns the site of each new order. */
export async function createDueOrders(ctx: Context, orgId?: string) {
  const zones = await ctx.db
    .selectFrom('sites')
    .select(['org_id', 'timezone', sql<string[]>`array_agg(id)`.as('site_ids')])
    .where(matching({ org_id: orgId }))
    .groupBy(['org_id', 'timezone'])
    .execute();
  const sitesOfOrders: string[] = [];
  for (const zone of zones) {
    const nextBatch = () => transact(ctx, (tx) => createBatch(tx, zone));
    for (let orders = await nextBatch(); orders; orders = await nextBatch()) {
      sitesOfOrders.push(...orders.map((order) => order.site_id));
    }
  }
  return sitesOfOrders;
}

export async function runPmPlans(ctx: MemberContext) {
  const siteIds = await createDueOrders(ctx, ctx.caller.orgId);
  return { created: siteIds.filter((siteId) => reachesSite(ctx.caller, siteId)).length };
}
