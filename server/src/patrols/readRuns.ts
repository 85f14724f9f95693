import type { Received } from '@keyround/core/api/contract';
import type { RunFlag, StartedRun } from '@keyround/core/patrols/contract';
import { judgeRun } from '@keyround/core/patrols/judgeRun';
import { sql } from 'kysely';
import { photosOf } from '../photos/readPhotos';
import type { Context, MemberContext } from '../platform/context';
import { isAnyOf, matching, notFound } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { byKeys, byNameOf } from '../platform/database/orders';
import { atOwnSites, inOrganization } from '../platform/scope';
import { runsInPeriod } from './completion';
import { guardOfRun, isNamed, readScans, routeOfRun } from './evidence';

const runs = ({ db }: Context) =>
  db
    .selectFrom('patrol_runs')
    .innerJoin('route_versions as copy', (join) =>
      join
        .onRef('copy.org_id', '=', 'patrol_runs.org_id')
        .onRef('copy.route_id', '=', 'patrol_runs.route_id')
        .onRef('copy.version', '=', 'patrol_runs.route_version'),
    )
    .select(['id', 'client_id', 'site_id', 'patrol_runs.route_id', 'copy.name as route_name'])
    .select(['guard_id', guardOfRun, 'scheduled_at', 'started_at', 'ended_at', 'finished_at', 'closed_at'])
    .select(['status', 'suspect', 'unverified', 'scanned_count', 'checkpoint_count', 'flags'])
    .$narrowType<{ flags: RunFlag[] }>();

const visibleRuns = (ctx: MemberContext) => runs(ctx).where(atOwnSites(ctx.caller, 'patrol_runs'));

const ownRuns = (ctx: MemberContext) =>
  runs(ctx).where(inOrganization(ctx.caller, 'patrol_runs')).where('guard_id', '=', ctx.caller.id);

export const skips = ({ db }: Context) =>
  db.selectFrom('patrol_skips').selectAll().select(photosOf('patrol_skip', 'patrol_skips').as('photos'));

async function withEvidence(ctx: MemberContext, query: ReturnType<typeof runs>) {
  const found = await query.select(routeOfRun).execute();
  const ids = found.map(({ id }) => id);
  if (ids.length === 0) return [];
  const scans = await readScans(ctx, { orgId: ctx.caller.orgId, runIds: ids });
  const skipped = await skips(ctx)
    .where(inOrganization(ctx.caller, 'patrol_skips'))
    .where(isAnyOf('run_id', ids))
    .orderBy('at')
    .execute();
  return found.map((run) => {
    const { started_at } = run;
    const isIts = ({ run_id }: { run_id: string }) => run_id === run.id;
    return {
      ...run,
      scans: started_at ? judgeRun({ ...run, started_at, scans: scans.filter(isIts) }).scans : [],
      skips: skipped.filter(isIts),
    };
  });
}

async function readOne(ctx: MemberContext, query: ReturnType<typeof runs>, id: string) {
  const [run] = await withEvidence(ctx, query.where(isNamed(id)));
  if (!run) throw notFound();
  return run;
}

export const getRun = (ctx: MemberContext, { id }: { id: string }) => readOne(ctx, visibleRuns(ctx), id);

/** The reply to a guard's own write, which may arrive after they have left the site. */
export const getOwnRun = (ctx: MemberContext, { id }: { id: string }) =>
  readOne(ctx, ownRuns(ctx), id) as Promise<StartedRun>;

export const latestOwnRuns = (ctx: MemberContext, count: number) =>
  withEvidence(
    ctx,
    ownRuns(ctx)
      .where(atOwnSites(ctx.caller, 'patrol_runs'))
      .orderBy('listed_at', 'desc')
      .limit(sql.lit(count)),
  ) as Promise<StartedRun[]>;

/** How other features check a `run_id` that they were handed. It must have been started. */
export const findRun = (ctx: MemberContext, id: string) =>
  visibleRuns(ctx).where(isNamed(id)).where('started_at', 'is not', null).executeTakeFirstOrThrow(notFound);

const byTime = [sql.ref('listed_at'), sql.ref('patrol_runs.id')];
export const runOrders = {
  time: byKeys(byTime),
  route: byNameOf('routes', 'patrol_runs.route_id', byTime),
  site: byNameOf('sites', 'patrol_runs.site_id', byTime),
  guard: byNameOf('users', 'patrol_runs.guard_id', byTime),
  status: byKeys([sql.ref('status'), ...byTime]),
};

export async function listRuns(ctx: MemberContext, input: Received<'listRuns'>) {
  const { site_id, route_id, guard_id, status, suspect, extra } = input;
  let listed = visibleRuns(ctx)
    .where(matching({ site_id, guard_id, status, 'patrol_runs.route_id': route_id }))
    .where(await runsInPeriod(ctx, input));
  // As a literal, so that a prepared plan can use the index of suspect runs.
  if (suspect !== undefined) listed = listed.where('suspect', '=', sql.lit(suspect));
  if (extra !== undefined) listed = listed.where('scheduled_at', extra ? 'is' : 'is not', null);
  return readPage(listed, input, runOrders[input.sort](ctx, input));
}
