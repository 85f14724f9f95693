import { spansOf, unitFor } from '@keyround/core/dashboard/spans';
import type { DateRange } from '@keyround/core/values/dateRange';
import { sql } from 'kysely';
import { boardShifts } from '../attendance/board';
import { shiftState } from '../attendance/conditions';
import { countAll, scheduledRuns } from '../dashboard/figures';
import { getDashboard } from '../dashboard/readDashboard';
import { groupedBy, readTogether } from '../dashboard/readTogether';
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

/** A shift that is still to come, or under way, is no shortfall. */
const coverage = (ctx: MemberContext, scope: ReportScope) =>
  boardShifts(ctx, scope)
    .where('ends_at', '<=', ctx.now)
    .where(shiftState(ctx.now), '<>', 'on_leave')
    .select([
      sql<number>`date_part('epoch', sum(ends_at - starts_at)) * 1000`.as('rostered_ms'),
      sql<number>`coalesce(sum((
        select sum(inside_ms) from stay_parts where org_id = roster_entries.org_id and roster_entry_id = roster_entries.id
      )), 0)`.as('covered_ms'),
    ]);

const hoursOf = (spans: ({ covered_ms: number; rostered_ms: number } | undefined)[]) => ({
  covered_min: inMinutes(spans.reduce((sum, span) => sum + (span?.covered_ms ?? 0), 0)),
  rostered_min: inMinutes(spans.reduce((sum, span) => sum + (span?.rostered_ms ?? 0), 0)),
});

async function overTime(ctx: MemberContext, scope: ReportScope, spans: DateRange[]) {
  const span = sql`width_bucket(date, ${spans.map(({ from }) => from)}::date[]) - 1`;
  const { shifts, runs } = await readTogether(ctx, {
    shifts: groupedBy(span, coverage(ctx, scope)),
    runs: groupedBy(span, scheduledRuns(ctx, scope)),
  });
  return {
    hours: hoursOf(Object.values(shifts)),
    spans: spans.map((range, index) => ({
      ...range,
      hours: hoursOf([shifts[index]]),
      patrol_runs: runs[index] ?? { completed: 0, due: 0 },
    })),
  };
}

const responses = (ctx: MemberContext, scope: ReportScope) =>
  filteredRequests(ctx, scope)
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
  const { patrol_completion, pm_compliance, pm_orders } = await getDashboard(ctx, scope);
  const unit = unitFor(scope);
  const work = await ordersDoneIn(ctx, scope)
    .select([countAll.as('rows'), minutesUntil('completed_at').as('minutes_to_complete')])
    .executeTakeFirstOrThrow();
  return {
    ...work,
    ...(await overTime(ctx, scope, spansOf(scope, unit))),
    unit,
    patrol_completion,
    pm_compliance,
    pm_orders,
    patrols: await patrolTotals(ctx, scope),
    incidents: await incidentTotals(ctx, scope),
    requests: await responses(ctx, scope),
    ratings: await ratings(ctx, scope),
  };
}
