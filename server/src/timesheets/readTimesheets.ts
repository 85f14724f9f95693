import type { Received } from '@keyround/core/api/contract';
import type { Timesheet } from '@keyround/core/timesheets/contract';
import { sql, type NotNull } from 'kysely';
import type { MemberContext } from '../platform/context';
import { holdsText, matching, notFound } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { linesOfPerson, peopleIn, type Period } from './lines';

type Totals = Omit<Timesheet, 'user_id' | 'name' | 'role' | 'staff_number'> & { line_count: number };

const minutes = (ms: string) => sql.raw(`round(coalesce(sum(${ms}), 0) / 60000)::integer`);

function timesheets(ctx: MemberContext, period: Period) {
  const totals = sql<Totals>`(
    select count(*) as line_count,
      ${minutes('scheduled_ms')} as scheduled_min,
      ${minutes('inside_ms + outside_ms')} as worked_min,
      round(coalesce(sum(inside_ms + outside_ms), 0) / 3600000, 2) as worked_hours,
      ${minutes('inside_ms')} as inside_min,
      ${minutes('outside_ms')} as outside_min,
      ${minutes('unsettled_ms')} as unsettled_min,
      ${minutes('late_ms')} as late_min,
      count(*) filter (where late_ms > 0) as late_count,
      count(*) filter (where 'early_leave' = any(flags)) as early_leave_count,
      count(*) filter (where 'absent' = any(flags)) as absences,
      coalesce(array_agg(date order by date) filter (where 'absent' = any(flags)), '{}') as absent_on,
      count(leave) as leave_days,
      count(*) filter (where to_settle) as to_settle
    from ${linesOfPerson(ctx, period)} as line
  )`;
  return peopleIn(ctx, period)
    .crossJoinLateral(totals.as('totals'))
    .select(['users.id as user_id', 'name', 'role', 'staff_number'])
    .selectAll('totals')
    .$narrowType<{ role: NotNull }>();
}

export function listTimesheets(ctx: MemberContext, input: Received<'listTimesheets'>) {
  let sheets = timesheets(ctx, input)
    .where('line_count', '>', sql.lit(0))
    .where(matching({ 'users.id': input.user_id }));
  if (input.q) sheets = sheets.where(holdsText('sort_name', input.q));
  return readPage(sheets, input, {
    by: [...(input.sort === 'name' ? [] : [input.sort]), 'sort_name', 'users.id'],
    direction: input.direction,
  });
}

export const getTimesheet = (ctx: MemberContext, input: Received<'getTimesheet'>) =>
  timesheets(ctx, input).where('users.id', '=', input.user_id).executeTakeFirstOrThrow(notFound);
