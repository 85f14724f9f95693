import type { RouteVersion } from '@keyround/core/patrolRoutes/contract';
import type { RunFlag } from '@keyround/core/patrols/contract';
import { judgeRun } from '@keyround/core/patrols/judgeRun';
import { Problem } from '@keyround/core/problems/problem';
import { isBefore, MINUTE_MS, msBetween, type Instant } from '@keyround/core/values/time';
import { sql, type Selectable } from 'kysely';
import { emit, type Context, type MemberContext } from '../platform/context';
import { isAnyOf, notFound } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import type { PatrolRuns } from '../platform/database/schema.generated';
import { announceProgress, announceRun, type RunNews } from './events';

/** A phone may set its clock back a little when it finds a network. */
const CLOCK_SLACK_MS = 2 * MINUTE_MS;

export type RunRow = Selectable<PatrolRuns> & { route: RouteVersion };
export type WalkedRun = RunRow & { guard_id: string; guard_name: string; started_at: Instant };

export const routeOfRun = sql<RouteVersion>`(
  select to_json(route_versions) from route_versions
  where (org_id, route_id, version) = (patrol_runs.org_id, patrol_runs.route_id, patrol_runs.route_version)
)`.as('route');

export const guardOfRun = lookUp('users', 'name', 'patrol_runs.guard_id').as('guard_name');

/** A phone with no signal knows a run only by the `client_id` of its start. */
export const isNamed = (id: string) =>
  sql<boolean>`(patrol_runs.id = ${id} or patrol_runs.client_id = ${id})`;

/** Evidence is added to a run, and the run judged, under this lock. */
export const lockedRuns = ({ db }: Context) =>
  db.selectFrom('patrol_runs').selectAll().select([routeOfRun, guardOfRun]).forNoKeyUpdate();

export const ownLockedRuns = (ctx: MemberContext) =>
  lockedRuns(ctx)
    .where((eb) => eb.and({ org_id: ctx.caller.orgId, guard_id: ctx.caller.id }))
    .$castTo<WalkedRun>();

/** The caller's own run, for something that they recorded at `at`. Leaving the site since doesn't take it from them. */
export async function lockOwnRun(ctx: MemberContext, { id, at }: { id: string; at: Instant }) {
  const run = await ownLockedRuns(ctx).where(isNamed(id)).executeTakeFirstOrThrow(notFound);
  if (msBetween(at, run.started_at) > CLOCK_SLACK_MS) throw new Problem('before_run_start');
  return run;
}

export function refuseIfFinishedBefore(run: WalkedRun, at: Instant) {
  if (run.finished_at && isBefore(run.finished_at, at)) throw new Problem('run_finished');
}

export const readScans = ({ db }: Context, orgId: string, runIds: string[]) =>
  db
    .selectFrom('patrol_scans')
    .selectAll()
    .select('id as client_id')
    .where('org_id', '=', orgId)
    .where(isAnyOf('run_id', runIds))
    .$narrowType<{ flags: RunFlag[] }>()
    .execute();

export const newsOf = (run: RunRow): RunNews => ({
  orgId: run.org_id,
  siteId: run.site_id,
  runId: run.id,
  routeName: run.route.name,
});

interface NewEvidence {
  finished_at?: Instant;
  closed_at?: Instant;
  flags?: RunFlag[];
}

/** Judges a locked run afresh, and stores the verdict. */
export async function rejudge(ctx: Context, run: WalkedRun, { flags = [], ...ends }: NewEvidence) {
  const { scans: counted, ...verdict } = judgeRun({
    ...run,
    ...ends,
    scans: await readScans(ctx, run.org_id, [run.id]),
  });
  await ctx.db
    .updateTable('patrol_runs')
    .set({
      ...ends,
      ...verdict,
      flags: [...new Set([...run.flags, ...flags])],
      sweep_at: verdict.ended_at ? null : run.sweep_at,
    })
    .where((eb) => eb.and({ org_id: run.org_id, id: run.id }))
    .execute();
  await (verdict.ended_at ? announceRun(ctx, run) : announceProgress(ctx, run));
  if (verdict.suspect && !run.suspect) {
    await emit(ctx, 'patrol.suspect', { ...newsOf(run), guardId: run.guard_id, guardName: run.guard_name });
  }
  return counted;
}
