import type { Received } from '@keyround/core/api/contract';
import type { Timesheet } from '@keyround/core/timesheets/contract';
import { sql, type NotNull } from 'kysely';
import type { MemberContext } from '../platform/context';
import { holdsText, matching, notFound } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { asLines, linesByKind, linesOfPerson, peopleIn, type Period } from './lines';

type Totals = Omit<Timesheet, 'user_id' | 'name' | 'role' | 'staff_number'> & { line_count: number };

const minutes = (ms: string) => sql.raw(`round(coalesce(sum(${ms}), 0) / 60000)::integer`);

const countWhere = (condition: string) => sql.raw(`count(*) filter (where ${condition})`);

/** The figures that a table sorts by, each with the only kind of line that adds to it. */
const sortable = {
  scheduled_min: [minutes('scheduled_ms'), 'shifts'],
  worked_min: [minutes('inside_ms + outside_ms'), 'parts'],
  outside_min: [minutes('outside_ms'), 'parts'],
  unsettled_min: [minutes('unsettled_ms'), 'parts'],
  late_min: [minutes('late_ms'), 'shifts'],
  absences: [countWhere(`'absent' = any(flags)`), 'shifts'],
  leave_days: [sql`count(leave)`, 'leave'],
  to_settle: [countWhere('to_settle'), 'partsToSettle'],
} as const;

function timesheets(ctx: MemberContext, period: Period, people = peopleIn(ctx, period)) {
  const totals = sql<Totals>`(
    select count(*) as line_count,
      ${sql.join(Object.entries(sortable).map(([name, [figure]]) => sql`${figure} as ${sql.id(name)}`))},
      round(coalesce(sum(inside_ms + outside_ms), 0) / 3600000, 2) as worked_hours,
      ${minutes('inside_ms')} as inside_min,
      count(*) filter (where late_ms > 0) as late_count,
      count(*) filter (where 'early_leave' = any(flags)) as early_leave_count,
      coalesce(array_agg(date order by date) filter (where 'absent' = any(flags)), '{}') as absent_on
    from ${linesOfPerson(ctx, period)}
  )`;
  return people
    .crossJoinLateral(totals.as('totals'))
    .select(['users.id as user_id', 'name', 'role', 'staff_number'])
    .selectAll('totals')
    .$narrowType<{ role: NotNull }>();
}

/** Works out one figure for everybody, so that the others are worked out only for a page. */
function rankedPeople(ctx: MemberContext, input: Received<'listTimesheets'>, sort: keyof typeof sortable) {
  const [figure, kind] = sortable[sort];
  const way = sql.raw(input.direction);
  const rank = sql`(select ${figure} from ${asLines(linesByKind(ctx, input)[kind])})`;
  const ranked = peopleIn(ctx, input)
    .selectAll()
    .select(rank.as('rank'))
    .orderBy(sql`rank ${way}, sort_name ${way}, id ${way}`)
    .offset(sql.lit(0));
  return ctx.db.selectFrom(ranked.as('users')) as unknown as ReturnType<typeof peopleIn>;
}

export function listTimesheets(ctx: MemberContext, input: Received<'listTimesheets'>) {
  const ranked = input.sort === 'name' ? undefined : rankedPeople(ctx, input, input.sort);
  let sheets = timesheets(ctx, input, ranked)
    .where('line_count', '>', sql.lit(0))
    .where(matching({ 'users.id': input.user_id }));
  if (input.q) sheets = sheets.where(holdsText('sort_name', input.q));
  return readPage(sheets, input, {
    by: [...(ranked ? [sql.ref('rank')] : []), 'sort_name', 'users.id'],
    direction: input.direction,
  });
}

export const getTimesheet = (ctx: MemberContext, input: Received<'getTimesheet'>) =>
  timesheets(ctx, input).where('users.id', '=', input.user_id).executeTakeFirstOrThrow(notFound);
