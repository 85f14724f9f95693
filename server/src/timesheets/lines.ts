import { isManager } from '@keyround/core/access/roles';
import { checkRange, type DateRange } from '@keyround/core/values/dateRange';
import type { Instant } from '@keyround/core/values/time';
import { sql, type Expression } from 'kysely';
import { leftEarly, needsSettling, shiftState, stayProblem } from '../attendance/conditions';
import type { MemberContext } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { inOrganization, reachesSite } from '../platform/scope';
import { datedWithin } from '../roster/scope';
import { belongsAt } from '../users/visibleUsers';

export type Period = DateRange & { site_id?: string };

/** Null for every site: an admin's view, or someone's view of their own hours. */
function sitesOf({ caller }: MemberContext, { site_id }: Period) {
  if (site_id) return reachesSite(caller, site_id) ? [site_id] : [];
  return caller.role === 'supervisor' ? caller.siteIds : null;
}

/** The people who may have lines in the period. Someone who has left a site keeps their place in its history. */
export function peopleIn(ctx: MemberContext, period: Period) {
  checkRange(period);
  const { db, caller } = ctx;
  const people = db.selectFrom('users').where(inOrganization(caller, 'users'));
  if (!isManager(caller.role)) return people.where('users.id', '=', caller.id);
  const siteIds = sitesOf(ctx, period);
  if (!siteIds) return people;
  const there = sql`org_id = ${caller.orgId} and ${isAnyOf('site_id', siteIds)}`;
  return people.where(sql<boolean>`(users.role = 'admin' or users.id in (
    select user_id from site_members where ${there}
    union select user_id from stays where ${there} and ${datedWithin('date', period)}
    union select user_id from roster_entries where ${there} and ${datedWithin('date', period)}
  ))`);
}

/** For files, whose rows get added up. At two places, 22 days of 7 h 50 would come to 172.26 and not 172.33. */
export const asHours = (ms: Expression<unknown>) => sql<string>`round((${ms}) / 3600000, 4)`;

/** Of a `stay_parts` row named `part`, joined to its stay. The array has nulls. */
export const flagsOfPart = (now: Instant) => sql`(stays.flags || array[
  ${stayProblem(now)},
  case when in_claimed or out_claimed then 'claimed' end,
  case when part.roster_entry_id is null then 'unscheduled' end,
  case when 'manager' in (in_source, out_source) then 'corrected' end
])`;

/** A day of leave belongs where its shifts were, or with none, at the person's sites. */
const isLeaveAt = (siteIds: string[]) => sql`coalesce(
  (select bool_or(${isAnyOf('site_id', siteIds)}) from roster_entries where user_id = users.id and date = day.date),
  ${belongsAt(siteIds)}
)`;

/**
 * All that counts towards the pay of the enclosing query's `users` row: a line for each part of a stay, each shift and
 * each day of leave. Timesheets and the payroll file are sums of these, so they cannot disagree.
 */
export function linesByKind(ctx: MemberContext, period: Period) {
  const siteIds = sitesOf(ctx, period);
  const counted = (table: string) => sql`${sql.ref(`${table}.user_id`)} = users.id
    and ${datedWithin(`${table}.date`, period)} and ${siteIds ? isAnyOf(`${table}.site_id`, siteIds) : sql`true`}`;
  const parts = sql`
    select part.date, part.site_id, inside_ms, outside_ms, unsettled_ms, 0 as scheduled_ms, 0 as late_ms, 0 as leave_ms,
      null::leave_kind as leave, part.position = 0 and ${needsSettling(ctx.now)} as to_settle,
      ${flagsOfPart(ctx.now)} as flags
    from stay_parts part left join stays on stays.org_id = part.org_id and stays.id = part.stay_id
    where ${counted('part')}`;
  const shifts = sql`
    select date, site_id, 0, 0, 0,
      length_ms - leave_ms, case when state = 'late' then delay_ms else 0 end, leave_ms,
      null, false,
      array[case when state in ('late', 'absent') then state end, case when left_early then 'early_leave' end]
    from (
      select org_id, id, date, site_id, on_leave, ${shiftState(ctx.now)} as state, ${leftEarly} as left_early,
        (date_part('epoch', ends_at - starts_at) * 1000)::bigint as length_ms,
        (date_part('epoch', arrived_at - starts_at) * 1000)::bigint as delay_ms
      from roster_entries where ${counted('roster_entries')}
    ) as shift, lateral (
      select case
        when state = 'on_leave' then length_ms
        when on_leave and (left_early or state = 'late' and left_early is not null) then greatest(0, length_ms - (
          select sum(inside_ms + unsettled_ms)::bigint from stay_parts
          where org_id = shift.org_id and roster_entry_id = shift.id
        ))
        else 0
      end as leave_ms
    ) as away`;
  const leave = sql`
    select day.date, (select site_id from roster_entries where ${counted('roster_entries')} and date = day.date limit 1),
      0, 0, 0, 0, 0, 0, kind, false, '{}'
    from leaves, lateral (select from_date + days as date from generate_series(0, to_date - from_date) as days) as day
    where leaves.user_id = users.id and to_date >= ${period.from} and ${datedWithin('day.date', period)}
      and ${siteIds ? isLeaveAt(siteIds) : sql`true`}`;
  // Few stays need settling, and an index finds them.
  const partsToSettle = sql`${parts} and users.id = any(array(
    select user_id from stays where ${inOrganization(ctx.caller, 'stays')} and ${needsSettling(ctx.now)}
  ))`;
  return { parts, shifts, leave, partsToSettle };
}

const COLUMNS =
  'date, site_id, inside_ms, outside_ms, unsettled_ms, scheduled_ms, late_ms, leave_ms, leave, to_settle, flags';

/** Kinds of line as one table, for a FROM clause. */
export const asLines = (...kinds: Expression<unknown>[]) =>
  sql`(${sql.join(kinds, sql` union all `)}) as line (${sql.raw(COLUMNS)})`;

export function linesOfPerson(ctx: MemberContext, period: Period) {
  const { parts, shifts, leave } = linesByKind(ctx, period);
  return asLines(parts, shifts, leave);
}
