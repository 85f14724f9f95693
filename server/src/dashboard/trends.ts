import type { DashboardFilters } from '@keyround/core/dashboard/contract';
import { spansOf, unitFor } from '@keyround/core/dashboard/spans';
import type { DateRange } from '@keyround/core/values/dateRange';
import { groupBy } from '@keyround/core/values/groupBy';
import { plusDays } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { PLAN_EACH_TIME } from '../platform/database/connection';
import { transact } from '../platform/database/transact';
import { startOfDay } from '../platform/wallClock';
import { filteredRequests } from '../requests/visibleRequests';
import { onSiteDates } from '../sites/onSiteDates';
import { countAll, ordersIn, scheduledRuns } from './figures';
import { groupedBy, readTogether } from './readTogether';
import { scopeOf, sitesIn, type Scope } from './scope';
import { talliedAs, talliesInPeriod } from './tallies';

/** The orders whose `column` falls in the period by their own site's clock, and the index of each one's span. */
async function ordersInSpans(ctx: MemberContext, scope: Scope, spans: DateRange[]) {
  const sites = await sitesIn(ctx, scope).select(['id', 'timezone']).execute();
  const zones = [...groupBy(sites, (site) => site.timezone)];
  const days = [...spans.map(({ from }) => from), plusDays(scope.to, 1)];
  const clocks = zones.map(([timezone, inZone], index) => ({
    // The last zone takes whatever is left, which spares most organizations any test of the site.
    isOurs:
      index === zones.length - 1
        ? sql`true`
        : isAnyOf(
            'site_id',
            inZone.map(({ id }) => id),
          ),
    edges: days.map((day) => startOfDay(day, timezone)),
  }));
  return (column: 'created_at' | 'closed_at' | 'completed_at') => {
    const cases = clocks.map(
      ({ isOurs, edges }) =>
        sql`when ${isOurs} then width_bucket(${sql.ref(column)}, ${edges}::timestamptz[]) - 1`,
    );
    const span = sql<number>`(case when false then -1 ${sql.join(cases, sql` `)} end)`;
    const orders = ordersIn(ctx, scope)
      .modifyFront(sql.raw(PLAN_EACH_TIME))
      .where(onSiteDates(`work_orders.${column}`, scope, sites));
    return { orders, span };
  };
}

export async function getWorkTrend(ctx: MemberContext, filters: DashboardFilters) {
  const scope = await scopeOf(ctx, filters);
  const unit = unitFor(scope);
  const spans = spansOf(scope, unit);
  const datedBy = await ordersInSpans(ctx, scope, spans);
  const [opening, closing] = [datedBy('created_at'), datedBy('closed_at')];
  const meanHours = sql<number | null>`date_part('epoch', avg(completed_at - created_at)) / 3600`;
  const ends = [countAll.as('count'), sql<number>`count(completed_at)`.as('done'), meanHours.as('hours')];
  const [{ opened }, { closed }] = await Promise.all([
    readTogether(ctx, { opened: groupedBy(opening.span, opening.orders.select(countAll.as('count'))) }),
    readTogether(ctx, { closed: groupedBy(closing.span, closing.orders.select(ends)) }),
  ]);
  return {
    unit,
    spans: spans.map((span, index) => ({
      ...span,
      opened: opened[index]?.count ?? 0,
      closed: closed[index]?.count ?? 0,
      done: closed[index]?.done ?? 0,
      hours_to_complete: closed[index]?.hours ?? null,
    })),
  };
}

const COSTLIEST_ASSETS = 5;

export async function getCostTrend(ctx: MemberContext, filters: DashboardFilters) {
  const scope = await scopeOf(ctx, filters);
  const months = spansOf(scope, 'month');
  const { orders: done, span } = (await ordersInSpans(ctx, scope, months))('completed_at');
  const cost = sql<string>`trim_scale(sum(cost))::text`.as('cost');
  const costliest = done
    .select(['asset_id', cost])
    .where('asset_id', 'is not', null)
    .where('cost', '>', '0')
    .groupBy('asset_id')
    .orderBy(sql`sum(cost) desc, asset_id`)
    .limit(COSTLIEST_ASSETS);
  const [{ costs }, assets] = await Promise.all([
    readTogether(ctx, { costs: groupedBy(span, done.select(cost)) }),
    transact(ctx, async ({ db }) => {
      // A sum for each of thousands of assets would otherwise spill to disk.
      await sql`set local work_mem = '32MB'`.execute(db);
      return db
        .selectFrom(costliest.as('costly'))
        .innerJoin('assets', 'assets.id', 'costly.asset_id')
        .select(['id', 'code', 'name', 'cost'])
        .where('org_id', '=', ctx.caller.orgId)
        .orderBy(sql`cost::numeric desc, sort_name`)
        .execute();
    }),
  ]);
  return { months: months.map((month, index) => ({ ...month, cost: costs[index]?.cost ?? '0' })), assets };
}

export async function getServiceTrend(ctx: MemberContext, filters: DashboardFilters) {
  const scope = await scopeOf(ctx, filters);
  const unit = unitFor(scope);
  const spans = spansOf(scope, unit);
  const span = sql`width_bucket(date, ${spans.map(({ from }) => from)}::date[]) - 1`;
  const rated = filteredRequests(ctx, scope)
    .where('rating', 'is not', null)
    .select([sql<number>`sum(rating)`.as('stars'), countAll.as('given')]);
  const { shifts, runs, ratings } = await readTogether(ctx, {
    shifts: groupedBy(
      span,
      talliesInPeriod(ctx, 'shift', scope).select([
        talliedAs('present').as('on_time'),
        talliedAs('present', 'late').as('all'),
      ]),
    ),
    runs: groupedBy(span, scheduledRuns(ctx, scope)),
    ratings: groupedBy(span, rated),
  });
  return {
    unit,
    spans: spans.map((range, index) => ({
      ...range,
      arrivals: shifts[index] ?? { on_time: 0, all: 0 },
      patrol_runs: runs[index] ?? { completed: 0, due: 0 },
      ratings: ratings[index] ?? { stars: 0, given: 0 },
    })),
  };
}
