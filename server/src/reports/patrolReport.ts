import { settledStatuses } from '@keyround/core/patrols/contract';
import { sql } from 'kysely';
import { talliesInPeriod } from '../dashboard/tallies';
import { runsBetween } from '../patrols/completion';
import { runOrders } from '../patrols/readRuns';
import type { MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import { atOwnSites } from '../platform/scope';
import { countIn, countsBy } from './counting';
import { defineReport, inOrder, type ReportScope } from './report';

/** Rounds that are still to come are no history yet. */
const runsIn = ({ db, caller }: MemberContext, scope: ReportScope) =>
  db
    .selectFrom('patrol_runs')
    .where(atOwnSites(caller, 'patrol_runs'))
    .where(matching({ site_id: scope.site_id }))
    .where(runsBetween(scope))
    .where('status', '<>', sql.lit('scheduled'));

function rows(ctx: MemberContext, scope: ReportScope) {
  // The offset keeps this a look-up for each row of the page. As a plain join it may sort the whole period first.
  const asWalked = sql<{ route_name: string; checkpoint_count: number }>`(
    select name as route_name, checkpoint_count from route_versions
    where (org_id, route_id, version) = (patrol_runs.org_id, patrol_runs.route_id, route_version) offset 0
  )`;
  const runs = runsIn(ctx, scope)
    .crossJoinLateral(asWalked.as('route'))
    .select(['id', 'site_id', 'date', 'route_name', 'status', 'scheduled_at', 'started_at', 'ended_at'])
    .select(['scanned_count', 'checkpoint_count', 'suspect', 'unverified'])
    .select(lookUp('users', 'name', 'patrol_runs.guard_id').as('guard_name'));
  return inOrder(ctx, runs, runOrders);
}

export async function patrolTotals(ctx: MemberContext, scope: ReportScope) {
  const tallied = await talliesInPeriod(ctx, ['scheduled_run', 'extra_run', 'doubted_run'], scope)
    .select(['subject', 'status', sql<number>`sum(count)::bigint`.as('count')])
    .where('status', '<>', 'scheduled')
    .groupBy(['subject', 'status'])
    .execute();
  const due = tallied.filter(
    ({ subject, status }) => subject === 'scheduled_run' && status !== 'in_progress',
  );
  return {
    rows: countIn(tallied, ({ subject }) => subject !== 'doubted_run'),
    due: countIn(due),
    by_status: countsBy(due, 'status', settledStatuses),
    extra: countIn(tallied, ({ subject }) => subject === 'extra_run'),
    ...countsBy(tallied, 'status', ['suspect', 'unverified']),
  };
}

const yesOrNo = (value: boolean) => (value ? 'yes' : 'no');

export const patrolReport = defineReport({
  type: 'patrol',
  rows,
  totals: patrolTotals,
  columns: (site) => [
    { header: 'Date', text: (run) => run.date },
    { header: 'Site', text: site.name },
    { header: 'Route', text: (run) => run.route_name },
    { header: 'Guard', text: (run) => run.guard_name },
    { header: 'Status', text: (run) => run.status },
    { header: 'Scheduled', text: (run) => site.time(run, run.scheduled_at) },
    { header: 'Started', text: (run) => site.time(run, run.started_at) },
    { header: 'Ended', text: (run) => site.time(run, run.ended_at) },
    { header: 'Scanned', number: (run) => run.scanned_count },
    { header: 'Checkpoints', number: (run) => run.checkpoint_count },
    { header: 'Extra round', text: (run) => yesOrNo(run.scheduled_at === null) },
    { header: 'Suspect', text: (run) => yesOrNo(run.suspect) },
    { header: 'No position or NFC', text: (run) => yesOrNo(run.unverified) },
    { header: 'Time zone', text: site.zone },
  ],
});
