import type { Received } from '@keyround/core/api/contract';
import { isSerious } from '@keyround/core/incidents/rules';
import { isBefore } from '@keyround/core/values/time';
import { emit, type MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { inOrganization, reachesSite } from '../platform/scope';
import { timingFlags } from '../platform/timingFlags';
import { dateAt } from '../platform/wallClock';
import { getSiteAsOf } from '../sites/readSites';
import { announceIncident } from './events';

type Report = Received<'reportIncident'>;

/** The run's own id, for a phone that may know only the `client_id` of its start. */
async function runIdAt({ db, caller }: MemberContext, siteId: string, id: string) {
  const run = await db
    .selectFrom('patrol_runs')
    .select(['id', 'started_at'])
    .where(inOrganization(caller, 'patrol_runs'))
    .where('site_id', '=', siteId)
    .where((eb) => eb('id', '=', id).or('client_id', '=', id))
    .executeTakeFirstOrThrow(notFound);
  // Nothing is reported during a run that nobody has started, and replanning must be free to delete it.
  return run.started_at ? run.id : null;
}

/** An asset or checkpoint that may have been moved out of reach since the report was made is left out, not refused. */
async function idInReach(
  { db, caller }: MemberContext,
  table: 'assets' | 'checkpoints',
  id: string,
  report: Report,
) {
  const {
    site_id,
    created_at,
    labelled_at: editedAt,
  } = await db
    .selectFrom(table)
    .select(['site_id', 'created_at', 'labelled_at'])
    .where(inOrganization(caller, table))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (site_id === report.site_id || reachesSite(caller, site_id)) return id;
  if (isBefore(created_at, editedAt) && isBefore(report.at, editedAt)) return null;
  throw notFound();
}

export async function reportIncident(ctx: MemberContext, input: Report) {
  const { caller } = ctx;
  const { client_id, mocked, run_id, asset_id, checkpoint_id, ...report } = input;
  const site = await getSiteAsOf(ctx, report.site_id, report.at);

  const incident = {
    ...report,
    org_id: caller.orgId,
    id: client_id,
    reporter_id: caller.id,
    run_id: run_id && (await runIdAt(ctx, site.id, run_id)),
    asset_id: asset_id && (await idInReach(ctx, 'assets', asset_id, input)),
    checkpoint_id: checkpoint_id && (await idInReach(ctx, 'checkpoints', checkpoint_id, input)),
    date: dateAt(report.at, site.timezone),
    received_at: ctx.now,
    flags: [
      ...timingFlags(ctx, report.at),
      ...(mocked ? ['mock_location'] : []),
      ...(site.left_at ? ['left_site'] : []),
    ],
    status: 'open' as const,
  };
  await ctx.db.insertInto('incidents').values(incident).execute();
  await announceIncident(ctx, incident);
  if (isSerious(report.severity)) {
    await emit(ctx, 'incident.serious', {
      orgId: caller.orgId,
      siteId: site.id,
      incidentId: incident.id,
      reporterId: caller.id,
      reporterName: caller.name,
      severity: report.severity,
      description: report.description,
    });
  }
  return incident.id;
}
