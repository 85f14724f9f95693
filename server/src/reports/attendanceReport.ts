import { boardStates, type BoardState } from '@keyround/core/attendance/records';
import { MINUTE_MS } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { urgencyOf } from '../attendance/board';
import { leftEarly, shiftState } from '../attendance/conditions';
import { groupedBy, readTogether } from '../dashboard/readTogether';
import { talliesInPeriod } from '../dashboard/tallies';
import type { MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import { byKeys, byNameOf, idsOf, isAmong } from '../platform/database/orders';
import { rowsAfter } from '../platform/database/paging';
import { atOwnSites } from '../platform/scope';
import { datedWithin } from '../roster/scope';
import { asHours, flagsOfPart } from '../timesheets/lines';
import { countIn, countsBy } from './counting';
import { defineReport, inOrder, type ReportScope } from './report';

type Line = Record<'id' | 'site_id' | 'user_id' | 'date' | 'starts_at', string> &
  Record<'name' | 'ends_at', string | null> & { listed: boolean };

// With no WHERE of their own, the two halves are merged straight from their indexes.
const shiftsAndUnscheduledStays = sql<Line>`(
  select org_id, id, site_id, user_id, date, true as rostered, true as listed,
    name, starts_at, ends_at, grace_min, on_leave, arrived_at, left_at
  from roster_entries
  union all
  select org_id, id, site_id, user_id, date, false, roster_entry_id is null and not cancelled,
    null::text, in_at, null::timestamptz, null::integer, false, null::timestamptz, null::timestamptz
  from stays
)`;

type Worked = Record<'in_at' | 'out_at', string | null> &
  Record<'worked_hours' | 'unsettled_hours', string> & { stays: number };

const inScope = ({ caller }: MemberContext, scope: ReportScope, table: string) =>
  sql<boolean>`${atOwnSites(caller, table)} and ${matching({ site_id: scope.site_id })} and ${datedWithin('date', scope)}`;

const byTime = [sql.ref('date'), sql.ref('roster_entries.starts_at'), sql.ref('roster_entries.id')];

function rows(ctx: MemberContext, scope: ReportScope) {
  const { db, now } = ctx;
  const worked = sql<Worked>`(
    select count(*) as stays, min(in_at) as in_at, case when count(out_at) = count(*) then max(out_at) end as out_at,
      ${asHours(sql`coalesce(sum(inside_ms + outside_ms), 0)`)} as worked_hours,
      ${asHours(sql`coalesce(sum(unsettled_ms), 0)`)} as unsettled_hours,
      string_agg(array_to_string(${flagsOfPart(now)}, ' '), ' ') as flags
    from (
      select * from stay_parts where rostered and org_id = roster_entries.org_id and roster_entry_id = roster_entries.id
      union all
      select * from stay_parts where not rostered and org_id = roster_entries.org_id and stay_id = roster_entries.id
    ) as part join stays on stays.org_id = part.org_id and stays.id = part.stay_id
  )`;
  const status = sql<BoardState>`(case when rostered then ${shiftState(now)} else 'unscheduled' end)`;
  const scheduledMs = sql`case when ${status} in ('unscheduled', 'on_leave') then 0
    else extract(epoch from ends_at - starts_at) * 1000 end`;
  const flags = sql<string[]>`array(
    select distinct flag
    from unnest(string_to_array(worked.flags, ' ') || case when ${leftEarly} then 'early_leave' end) as flag
    where flag not in ('', 'unscheduled') order by flag
  )`;
  const bareLines = db
    // Under this name, the conditions on shifts apply to it.
    .selectFrom(shiftsAndUnscheduledStays.as('roster_entries'))
    .where(sql<boolean>`listed`)
    .where(inScope(ctx, scope, 'roster_entries'));
  const lines = bareLines
    .crossJoinLateral(worked.as('worked'))
    .select(['id', 'site_id', 'user_id', 'date', 'name as shift_name', 'ends_at'])
    .select(['in_at', 'out_at', 'stays', 'worked_hours', 'unsettled_hours'])
    .select([
      lookUp('users', 'name', 'roster_entries.user_id').$notNull().as('user_name'),
      lookUp('users', 'staff_number', 'roster_entries.user_id').$notNull().as('staff_number'),
      status.as('status'),
      sql<string | null>`case when rostered then starts_at end`.as('starts_at'),
      sql<number | null>`trunc(date_part('epoch', arrived_at - starts_at) / 60)::integer`.as('arrival_min'),
      asHours(scheduledMs).as('scheduled_hours'),
      flags.as('flags'),
    ]);
  const byStatus = [urgencyOf(status), ...byTime];
  return inOrder(ctx, lines, {
    time: byKeys(byTime),
    name: byNameOf('users', 'roster_entries.user_id', byTime),
    site: byNameOf('sites', 'roster_entries.site_id', byTime),
    status: (_ctx, { direction }) => ({
      by: byStatus,
      direction,
      // So that hours are added up for one page, and not for the whole period.
      shortlist: (_lines, wanted) =>
        isAmong('roster_entries', rowsAfter(idsOf(bareLines, 'roster_entries'), byStatus, wanted)),
    }),
  });
}

export const inMinutes = (ms: number) => Math.round(ms / MINUTE_MS);

async function totals(ctx: MemberContext, scope: ReportScope) {
  const sums = talliesInPeriod(ctx, ['shift', 'time_on_site'], scope).select(
    sql<number>`sum(count)`.as('count'),
  );
  const { tallied, unscheduled } = await readTogether(ctx, {
    tallied: groupedBy(sql`status`, sums),
    unscheduled: sql<number>`(
      select count(*) from stays where ${inScope(ctx, scope, 'stays')} and roster_entry_id is null and not cancelled
    )`,
  });
  const total = (status: string) => tallied[status]?.count ?? 0;
  const states = boardStates.map((state) => ({
    state,
    count: state === 'unscheduled' ? unscheduled : total(state),
  }));
  return {
    rows: countIn(states),
    by_status: countsBy(states, 'state', boardStates),
    early_leaves: total('left_early'),
    scheduled_min: inMinutes(total('scheduled_ms')),
    worked_min: inMinutes(total('worked_ms')),
    unsettled_min: inMinutes(total('unsettled_ms')),
  };
}

export const attendanceReport = defineReport({
  type: 'attendance',
  rows,
  totals,
  columns: (site) => [
    { header: 'Date', text: (row) => row.date },
    { header: 'Site', text: site.name },
    { header: 'Name', text: (row) => row.user_name },
    { header: 'Staff number', text: (row) => row.staff_number },
    { header: 'Status', text: (row) => row.status },
    { header: 'Shift', text: (row) => row.shift_name },
    { header: 'Shift start', text: (row) => site.time(row, row.starts_at) },
    { header: 'Shift end', text: (row) => site.time(row, row.ends_at) },
    { header: 'Check-in', text: (row) => site.time(row, row.in_at) },
    { header: 'Check-out', text: (row) => site.time(row, row.out_at) },
    { header: 'Stays', number: (row) => row.stays },
    { header: 'Minutes after start', number: (row) => row.arrival_min },
    { header: 'Scheduled hours', number: (row) => row.scheduled_hours },
    { header: 'Worked hours', number: (row) => row.worked_hours },
    { header: 'Unsettled hours', number: (row) => row.unsettled_hours },
    { header: 'Flags', text: (row) => row.flags.join(' ') },
    { header: 'Time zone', text: site.zone },
  ],
});
