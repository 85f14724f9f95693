import type { Received } from '@keyround/core/api/contract';
import type { RouteVersion } from '@keyround/core/patrolRoutes/contract';
import type { RunFlag } from '@keyround/core/patrols/contract';
import { judgeRun } from '@keyround/core/patrols/judgeRun';
import { Problem } from '@keyround/core/problems/problem';
import { DAY_MS, isBefore, MINUTE_MS, plusMs, type Instant } from '@keyround/core/values/time';
import type { RouteRow } from '../patrolRoutes/events';
import type { MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { atTheEarliest } from '../platform/deviceClock';
import { inOrganization } from '../platform/scope';
import { timingFlags } from '../platform/timingFlags';
import { dateAt } from '../platform/wallClock';
import { getSiteAsOf } from '../sites/readSites';
import { announceRun } from './events';
import { ownLockedRuns } from './evidence';
import { handOver, slotFor } from './seating';
import { closeRun, overrunAt } from './sweepRuns';

/** How long a phone with no signal may go on walking a route as it was before an edit. */
const STALE_COPY_MS = 7 * DAY_MS;
/** A round walked offline arrives start first. Its finish gets this long to follow before anyone is alarmed. */
const SYNC_GRACE_MS = MINUTE_MS;

type Start = Received<'startRun'>;

/** The version in force at the start, unless the device says that it showed a recent other one. */
async function versionFor({ db }: MemberContext, route: RouteRow, { at, route_version }: Start) {
  const versions = db
    .selectFrom('route_versions')
    .where((eb) => eb.and({ org_id: route.org_id, route_id: route.id }));
  const history = await versions.select(['version', 'created_at']).orderBy('version', 'desc').execute();
  const inForceAt = (instant: Instant) =>
    history.find(({ created_at }) => !isBefore(instant, created_at))?.version ?? 1;

  const inForce = inForceAt(at);
  const shown = route_version ?? inForce;
  const isRecent = shown >= inForceAt(plusMs(at, -STALE_COPY_MS)) && shown <= route.version;
  const version = await versions
    .selectAll()
    .where('version', '=', isRecent ? shown : inForce)
    .$castTo<RouteVersion>()
    .executeTakeFirstOrThrow();
  return { version, isStale: version.version < inForce };
}

/** Whether the route had been archived. That refuses the start, unless it came from a phone's recent copy. */
function checkArchived({ archived_at }: RouteRow, { at, route_version }: Start) {
  if (!archived_at || isBefore(at, archived_at)) return false;
  if (route_version && isBefore(at, plusMs(archived_at, STALE_COPY_MS))) return true;
  throw new Problem('route_archived');
}

/** A guard's starts, and a route's, are taken one at a time. */
async function lockGuardAndRoute({ db, caller }: MemberContext, routeId: string) {
  await db.selectFrom('users').select('id').where('id', '=', caller.id).forNoKeyUpdate().execute();
  return db
    .selectFrom('routes')
    .selectAll()
    .where(inOrganization(caller, 'routes'))
    .where('id', '=', routeId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

async function storeStart(ctx: MemberContext, route: RouteRow, input: Start, closed_at: Instant | null) {
  const { org_id, site_id } = route;
  const site = await getSiteAsOf(ctx, site_id, input.at);
  const { version, isStale } = await versionFor(ctx, route, input);
  const flags: RunFlag[] = timingFlags(ctx, input.at);
  if (checkArchived(route, input) || isStale) flags.push('route_changed');
  if (site.left_at) flags.push('left_site');

  const evidence = { route: version, started_at: input.at, finished_at: null, closed_at, scans: [] };
  const { status, ended_at } = judgeRun(evidence);
  const overrun = overrunAt(evidence);
  const chaseAt = isBefore(overrun, ctx.now) ? plusMs(ctx.now, SYNC_GRACE_MS) : overrun;
  const start = {
    org_id,
    site_id,
    route_id: route.id,
    route_version: version.version,
    client_id: input.client_id,
    guard_id: ctx.caller.id,
    started_at: input.at,
    received_at: ctx.now,
    closed_at,
    status,
    ended_at,
    sweep_at: ended_at ? null : chaseAt,
    flags,
  };
  const slot = await slotFor(ctx, start);
  // Its slot may have been there when it was started.
  const wasRetimedSince = route.retimed_at && isBefore(atTheEarliest(ctx, input.at), route.retimed_at);
  if (!slot && wasRetimedSince && !flags.includes('route_changed')) flags.push('route_changed');
  if (slot && !slot.started_at) {
    await ctx.db
      .updateTable('patrol_runs')
      .set(start)
      .where((eb) => eb.and({ org_id, id: slot.id }))
      .execute();
    return slot.id;
  }
  const place = { scheduled_at: slot?.scheduled_at, date: slot?.date ?? dateAt(input.at, site.timezone) };
  const insert = ctx.db.insertInto('patrol_runs').values({ ...start, ...place, id: input.client_id });
  await (slot ? handOver(ctx, slot, site.timezone, () => insert.execute()) : insert.execute());
  return input.client_id;
}

export async function startRun(ctx: MemberContext, input: Start) {
  const route = await lockGuardAndRoute(ctx, input.route_id);
  // Of a guard's two unfinished runs, the one started later closes the other, whichever arrives first.
  const other = await ownLockedRuns(ctx).where('status', '=', 'in_progress').executeTakeFirst();
  const isOvertaken = other && isBefore(input.at, other.started_at);
  if (other && !isOvertaken) await closeRun(ctx, other, input.at);

  const id = await storeStart(ctx, route, input, isOvertaken ? other.started_at : null);
  await announceRun(ctx, { ...route, id });
  return id;
}
