import type { Received } from '@keyround/core/api/contract';
import { isSerious } from '@keyround/core/incidents/rules';
import { emit, type MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { inOrganization, reachesSite } from '../platform/scope';
import { timingFlags } from '../platform/timingFlags';
import { dateAt } from '../platform/wallClock';
import { getSiteAsOf } from '../sites/readSites';
import { announceIncident } from './events';

/** The run's own id, for a phone that may know only the `client_id` of its start. */
async function runIdAt({ db, caller }: MemberContext, siteId: string, id: string) {
  const run = await db
    .selectFrom('patrol_runs')
    .select('id')
    .where(inOrganization(caller, 'patrol_runs'))
    .where('site_id', '=', siteId)
    .where((eb) => eb('id', '=', id).or('client_id', '=', id))
    .executeTakeFirstOrThrow(notFound);
  return run.id;
}

/** The incident's site counts even if the reporter has left it since. */
async function checkInReach(
  { db, caller }: MemberContext,
  table: 'assets' | 'checkpoints',
  siteId: string,
  id: string,
) {
  const { site_id } = await db
    .selectFrom(table)
    .select('site_id')
    .where(inOrganization(caller, table))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (site_id !== siteId && !reachesSite(caller, site_id)) throw notFound();
}

export async function reportIncident(ctx: MemberContext, input: Received<'reportIncident'>) {
  const { caller } = ctx;
  const { client_id, mocked, run_id, ...report } = input;
  const site = await getSiteAsOf(ctx, report.site_id, report.at);
  if (report.asset_id) await checkInReach(ctx, 'assets', site.id, report.asset_id);
  if (report.checkpoint_id) await checkInReach(ctx, 'checkpoints', site.id, report.checkpoint_id);

  const incident = {
    ...report,
    org_id: caller.orgId,
    id: client_id,
    reporter_id: caller.id,
    run_id: run_id && (await runIdAt(ctx, site.id, run_id)),
    date: dateAt(report.at, site.timezone),
    received_at: ctx.now,
    flags: [
      ...timingFlags(ctx, report.at),
      ...(mocked ? ['mock_location'] : []),
      ...(site.leftSince ? ['left_site'] : []),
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
