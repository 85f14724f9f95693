import { MISSED_AFTER_MS } from '@keyround/core/patrols/slots';
import type { Site } from '@keyround/core/sites/contract';
import {
  HOUR_MS,
  isBefore,
  laterOf,
  plusDays,
  plusMs,
  weekdayOf,
  type Instant,
} from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import type { RouteRow } from '../patrolRoutes/events';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { dateAt, instantAt } from '../platform/wallClock';
import { announceRun } from './events';
import { inBatches } from './inBatches';

const PLANNED_AHEAD_MS = 48 * HOUR_MS;
const ROUTES_PER_BATCH = 20;

const routesToPlan = ({ db }: Context) =>
  db
    .selectFrom('routes')
    .innerJoin('sites', (join) =>
      join.onRef('sites.org_id', '=', 'routes.org_id').onRef('sites.id', '=', 'routes.site_id'),
    )
    .selectAll('routes')
    .select(['sites.timezone', 'sites.archived as site_archived'])
    .forNoKeyUpdate('routes');

type SitedRoute = RouteRow & { timezone: string; site_archived: boolean };

/** The route's times from `from` to the horizon, and the first one beyond it. */
export function timetable(route: SitedRoute, from: Instant, horizon: Instant) {
  if (route.archived_at || route.site_archived || route.times.length === 0) return { due: [], next: null };
  // A skipped time moves forward, perhaps onto another of the route's times.
  const due = new Set<Instant>();
  for (let date = dateAt(from, route.timezone); ; date = plusDays(date, 1)) {
    if (!route.weekdays.includes(weekdayOf(date))) continue;
    for (const instant of route.times.map((time) => instantAt(date, time, route.timezone)).sort()) {
      if (isBefore(horizon, instant)) return { due: [...due], next: instant };
      if (!isBefore(instant, from)) due.add(instant);
    }
  }
}

async function planFrom(ctx: Context, route: SitedRoute, from: Instant) {
  const { org_id, id, site_id } = route;
  const { due, next } = timetable(route, from, plusMs(ctx.now, PLANNED_AHEAD_MS));
  await ctx.db
    .updateTable('routes')
    .set({ unplanned_at: next })
    .where((eb) => eb.and({ org_id, id }))
    .execute();
  if (due.length === 0) return due;
  const first = await ctx.db
    .insertInto('patrol_runs')
    .values(
      due.map((scheduled_at) => ({
        org_id,
        id: randomUUID(),
        site_id,
        route_id: id,
        route_version: route.version,
        scheduled_at,
        date: dateAt(scheduled_at, route.timezone),
        sweep_at: plusMs(scheduled_at, MISSED_AFTER_MS),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['org_id', 'id', 'site_id'])
    .executeTakeFirst();
  // One hint refreshes every list of runs.
  if (first) await announceRun(ctx, first);
  return due;
}

/** Makes the runs still to come match the route. Those whose time stays keep their id. */
async function replan(ctx: Context, route: SitedRoute) {
  const due = await planFrom(ctx, route, ctx.now);
  const unstarted = { org_id: route.org_id, route_id: route.id, status: 'scheduled' } as const;
  const { numDeletedRows } = await ctx.db
    .deleteFrom('patrol_runs')
    .where((eb) => eb.and(unstarted))
    .where('scheduled_at', '>', ctx.now)
    .where((eb) => eb.not(isAnyOf('scheduled_at', due)))
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0)
    await ctx.db
      .updateTable('routes')
      .set({ retimed_at: ctx.now })
      .where((eb) => eb.and({ org_id: route.org_id, id: route.id }))
      .execute();
  await ctx.db
    .updateTable('patrol_runs')
    .set({ route_version: route.version })
    .where((eb) => eb.and(unstarted))
    .where('scheduled_at', '>', ctx.now)
    .where('route_version', '!=', route.version)
    .execute();
}

export async function replanRoute(ctx: Context, { route }: { route: RouteRow }) {
  const sited = routesToPlan(ctx).where('routes.org_id', '=', route.org_id).where('routes.id', '=', route.id);
  await replan(ctx, await sited.executeTakeFirstOrThrow());
}

export async function replanSite(ctx: Context, { before, after }: { before: Site; after: Site }) {
  if (before.timezone === after.timezone && before.archived === after.archived) return;
  const routes = routesToPlan(ctx).where('routes.org_id', '=', after.org_id).where('site_id', '=', after.id);
  const locked = await routes.execute();
  // Even a run whose instant stays may now fall on another of the site's dates.
  await ctx.db
    .deleteFrom('patrol_runs')
    .where((eb) => eb.and({ org_id: after.org_id, site_id: after.id, status: 'scheduled' }))
    .where('listed_at', '>', ctx.now)
    .execute();
  for (const route of locked) await planFrom(ctx, route, ctx.now);
}

/** Keeps every route planned 48 hours ahead. Times that passed while the server was down get no run. */
export const planRuns = (ctx: Context) =>
  inBatches(
    ctx,
    (tx) =>
      routesToPlan(tx)
        .where('unplanned_at', '<=', plusMs(ctx.now, PLANNED_AHEAD_MS))
        .limit(ROUTES_PER_BATCH)
        .skipLocked()
        .$narrowType<{ unplanned_at: Instant }>()
        .execute(),
    (tx, route) => planFrom(tx, route, laterOf(route.unplanned_at, ctx.now)),
  );
