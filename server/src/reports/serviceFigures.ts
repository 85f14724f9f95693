import { spansOf, unitFor } from '@keyround/core/dashboard/spans';
import type { DateRange } from '@keyround/core/values/dateRange';
import { sql } from 'kysely';
import { boardShifts } from '../attendance/board';
import { countAll, scheduledRuns } from '../dashboard/figures';
import { getDashboard } from '../dashboard/readDashboard';
import { groupedBy, readTogether } from '../dashboard/readTogether';
import { talliedAs, talliesInPeriod } from '../dashboard/tallies';
import type { MemberContext } from '../platform/context';
import { filteredRequests } from '../requests/visibleRequests';
import { inMinutes } from './attendanceReport';
import { ordersDoneIn } from './costReport';
import { countIn } from './counting';
import { incidentTotals } from './incidentReport';
import { patrolTotals } from './patrolReport';
import type { ReportScope } from './report';

const STARS = [1, 2, 3, 4, 5];

const minutesUntil = (column: string) =>
  sql<number | null>`avg(date_part('epoch', ${sql.ref(column)} - created_at)) / 60`;

const timeInUnendedShifts = (ctx: MemberContext, scope: ReportScope) =>
  boardShifts(ctx, scope)
    // Implied by the next, and for an index.
    .where('today_until', '>', ctx.now)
    .where('ends_at', '>', ctx.now)
    .select(
      sql<
        number | null
      >`sum((select sum(inside_ms) from stay_parts where roster_entry_id = roster_entries.id and org_id = roster_entries.org_id))`.as(
        'ms',
      ),
    );

async function overTime(ctx: MemberContext, scope: ReportScope, spans: DateRange[]) {
  const span = sql`width_bucket(date, ${spans.map(({ from }) => from)}::date[]) - 1`;
  const tallied = talliesInPeriod(ctx, ['shift', 'time_on_site'], scope);
  const { time, unended, runs } = await readTogether(ctx, {
    time: groupedBy(
      span,
      tallied.select([talliedAs('ended_ms').as('rostered'), talliedAs('covered_ms').as('covered')]),
    ),
    unended: groupedBy(span, timeInUnendedShifts(ctx, scope)),
    runs: groupedBy(span, scheduledRuns(ctx, scope)),
  });

  /** Only shifts that have ended count: one that is still to come, or under way, is no shortfall. */
  function hoursIn(...indexes: number[]) {
    const minutes = (msIn: (index: number) => number) =>
      inMinutes(indexes.reduce((sum, index) => sum + msIn(index), 0));
    return {
      covered_min: minutes((index) => (time[index]?.covered ?? 0) - (unended[index]?.ms ?? 0)),
      rostered_min: minutes((index) => time[index]?.rostered ?? 0),
    };
  }

  return {
    hours: hoursIn(...spans.keys()),
    spans: spans.map((range, index) => ({
      ...range,
      hours: hoursIn(index),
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
