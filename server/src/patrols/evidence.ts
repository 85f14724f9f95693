import type { RouteVersion } from '@keyround/core/patrolRoutes/contract';
import type { RunFlag } from '@keyround/core/patrols/contract';
import { judgeRun } from '@keyround/core/patrols/judgeRun';
import { Problem } from '@keyround/core/problems/problem';
import { isBefore, MINUTE_MS, msBetween, type Instant } from '@keyround/core/values/time';
import { sql, type Selectable } from 'kysely';
import { emit, type Context, type MemberContext } from '../platform/context';
import { compiledOnce, compiledPerRole, type Blanks } from '../platform/database/compiledOnce';
import { found, idList, isAnyOf, type Given } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import type { PatrolRuns } from '../platform/database/schema.generated';
import type { Viewing } from '../platform/scope';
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
export const isNamed = (id: Given<string>) =>
  sql<boolean>`(patrol_runs.id = ${id} or patrol_runs.client_id = ${id})`;

/** Evidence is added to a run, and the run judged, under this lock. */
export const lockedRuns = ({ db }: Pick<Context, 'db'>) =>
  db.selectFrom('patrol_runs').selectAll().select([routeOfRun, guardOfRun]).forNoKeyUpdate();

export const ownLockedRuns = (ctx: Viewing) =>
  lockedRuns(ctx)
    .where((eb) => eb.and({ org_id: ctx.caller.orgId, guard_id: ctx.caller.id }))
    .$castTo<WalkedRun>();

const lockNamedRun = compiledPerRole((ctx, { id }: Blanks<{ id: string }>) =>
  ownLockedRuns(ctx).where(isNamed(id)),
);

/** The caller's own run, for something that they recorded at `at`. Leaving the site since doesn't take it from them. */
export async function lockOwnRun(ctx: MemberContext, { id, at }: { id: string; at: Instant }) {
  const run = found(await lockNamedRun(ctx, { id }));
  if (msBetween(at, run.started_at) > CLOCK_SLACK_MS) throw new Problem('before_run_start');
  return run;
}

export function refuseIfFinishedBefore(run: WalkedRun, at: Instant) {
  if (run.finished_at && isBefore(run.finished_at, at)) throw new Problem('run_finished');
}

export const readScans = compiledOnce((db, { orgId, runIds }: Blanks<{ orgId: string; runIds: string[] }>) =>
  db
    .selectFrom('patrol_scans')
    .selectAll()
    .select('id as client_id')
    .where('org_id', '=', orgId)
    .where(isAnyOf('run_id', idList(runIds)))
    .$narrowType<{ flags: RunFlag[] }>(),
);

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

type Verdict = Omit<ReturnType<typeof judgeRun>, 'scans'> &
  Pick<RunRow, 'org_id' | 'id' | 'finished_at' | 'closed_at' | 'flags' | 'sweep_at'>;

const storeVerdict = compiledOnce((db, { org_id, id, ...verdict }: Blanks<Verdict>) =>
  db
    .updateTable('patrol_runs')
    .set(verdict)
    .where((eb) => eb.and({ org_id, id })),
);

/** Judges a locked run afresh, and stores the verdict. */
export async function rejudge(ctx: Context, run: WalkedRun, evidence: NewEvidence) {
  const { org_id, id, route, started_at } = run;
  const { finished_at = run.finished_at, closed_at = run.closed_at, flags = [] } = evidence;
  const scans = await readScans(ctx, { orgId: org_id, runIds: [id] });
  const { scans: counted, ...verdict } = judgeRun({ route, started_at, finished_at, closed_at, scans });
  await storeVerdict(ctx, {
    org_id,
    id,
    finished_at,
    closed_at,
    flags: [...new Set([...run.flags, ...flags])],
    sweep_at: verdict.ended_at ? null : run.sweep_at,
    ...verdict,
  });
  await (verdict.ended_at ? announceRun(ctx, run) : announceProgress(ctx, run));
  if (verdict.suspect && !run.suspect) {
    await emit(ctx, 'patrol.suspect', { ...newsOf(run), guardId: run.guard_id, guardName: run.guard_name });
  }
  return counted;
}
