import { spansOf, unitFor } from '@keyround/core/dashboard/spans';
import type { DateRange } from '@keyround/core/values/dateRange';
import { sql } from 'kysely';
import { boardShifts } from '../attendance/board';
import { countAll, recentShifts, scheduledRuns } from '../dashboard/figures';
import { getDashboard } from '../dashboard/readDashboard';
import { groupedBy, readTogether } from '../dashboard/readTogether';
import { talliedAs, talliesOnceSettled } from '../dashboard/tallies';
import type { MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { inOrganization } from '../platform/scope';
import { filteredRequests } from '../requests/visibleRequests';
import { datedWithin } from '../roster/scope';
import { inMinutes } from './attendanceReport';
import { ordersDoneIn } from './costReport';
import { countIn } from './counting';
import { incidentTotals } from './incidentReport';
import { patrolTotals } from './patrolReport';
import type { ReportScope } from './report';

const STARS = [1, 2, 3, 4, 5];

const minutesUntil = (column: string) =>
  sql<number | null>`avg(date_part('epoch', ${sql.ref(column)} - created_at)) / 60`;

// Only shifts that have ended count: one that is still to come, or under way, is no shortfall.

const rosteredTime = (ctx: MemberContext, scope: ReportScope) =>
  talliesOnceSettled(ctx, 'shift', scope, (settled) =>
    recentShifts(ctx, scope, settled).where('ends_at', '<=', ctx.now),
  ).select(talliedAs('scheduled_ms').as('ms'));

function coveredTime(ctx: MemberContext, scope: ReportScope) {
  const unended = boardShifts(ctx, scope)
    .select('id')
    // Implied by the next, and for an index.
    .where('today_until', '>', ctx.now)
    .where('ends_at', '>', ctx.now);
  return talliesOnceSettled(ctx, 'time_on_shift', scope, (settled) =>
    ctx.db
      .selectFrom('stay_parts')
      .select(['site_id', 'date', sql`'covered_ms'`.as('status'), 'inside_ms'])
      .where(inOrganization(ctx.caller, 'stay_parts'))
      .where(matching({ site_id: scope.sites.map(({ id }) => id) }))
      .where(datedWithin('date', scope))
      .where('date', '>', settled)
      .where('roster_entry_id', 'is not', null)
      .where('roster_entry_id', 'not in', unended),
  ).select(talliedAs('covered_ms').as('ms'));
}

const minutesIn = (...spans: ({ ms: number } | undefined)[]) =>
  inMinutes(spans.reduce((sum, span) => sum + (span?.ms ?? 0), 0));

async function overTime(ctx: MemberContext, scope: ReportScope, spans: DateRange[]) {
  const span = sql`width_bucket(date, ${spans.map(({ from }) => from)}::date[]) - 1`;
  const { rostered, covered, runs } = await readTogether(ctx, {
    rostered: groupedBy(span, rosteredTime(ctx, scope)),
    covered: groupedBy(span, coveredTime(ctx, scope)),
    runs: groupedBy(span, scheduledRuns(ctx, scope)),
  });
  return {
    hours: {
      covered_min: minutesIn(...Object.values(covered)),
      rostered_min: minutesIn(...Object.values(rostered)),
    },
    spans: spans.map((range, index) => ({
      ...range,
      hours: { covered_min: minutesIn(covered[index]), rostered_min: minutesIn(rostered[index]) },
      patrol_runs: runs[index] ?? { completed: 0, due: 0 },
    })),
  };
}

const responses = (ctx: MemberContext, scope: ReportScope) =>
  filteredRequests(ctx, scope)
    // A withdrawn request is not one that the team left unanswered.
    .where('status', '<>', 'withdrawn')
    .select([
      countAll.as('received'),
      sql<number>`count(answered_at)`.as('answered'),
      sql<number>`count(resolved_at)`.as('resolved'),
      minutesUntil('answered_at').as('minutes_to_answer'),
      minutesUntil('resolved_at').as('minutes_to_resolve'),
    ])
    .executeTakeFirstOrThrow();

async function ratings(ctx: MemberContext, scope: ReportScope) {
  const rated = await filteredRequests(ctx, scope)
    .where('rating', 'is not', null)
    .select(['rating', countAll.as('count')])
    .groupBy('rating')
    .execute();
  const given = countIn(rated);
  const stars = rated.reduce((sum, { rating, count }) => sum + (rating ?? 0) * count, 0);
  return {
    given,
    mean: given === 0 ? null : stars / given,
    by_stars: STARS.map((each) => countIn(rated, ({ rating }) => rating === each)),
  };
}

export async function serviceFigures(ctx: MemberContext, scope: ReportScope) {
  const unit = unitFor(scope);
  const [dashboard, work, time, patrols, incidents, requests, rated] = await Promise.all([
    getDashboard(ctx, scope),
    ordersDoneIn(ctx, scope)
      .select([countAll.as('rows'), minutesUntil('completed_at').as('minutes_to_complete')])
      .executeTakeFirstOrThrow(),
    overTime(ctx, scope, spansOf(scope, unit)),
    patrolTotals(ctx, scope),
    incidentTotals(ctx, scope),
    responses(ctx, scope),
    ratings(ctx, scope),
  ]);
  const { patrol_completion, pm_compliance, pm_orders } = dashboard;
  return {
    ...work,
    ...time,
    unit,
    patrol_completion,
    pm_compliance,
    pm_orders,
    patrols,
    incidents,
    requests,
    ratings: rated,
  };
}
