import type { LeaveKind } from '@keyround/core/roster/records';
import { inGroupsOf } from '@keyround/core/values/inGroupsOf';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { csvDownload } from '../platform/csv/csvDownload';
import { fromSnapshot } from '../platform/csv/fromSnapshot';
import { inTurn } from '../platform/database/batches';
import { isAnyOf } from '../platform/database/conditions';
import { asHours, linesOfPerson, peopleIn, type Period } from './lines';

type PayrollDay = Record<`${'scheduled' | 'inside' | 'outside' | 'unsettled' | 'leave'}_hours`, string> & {
  date: string;
  site_id: string | null;
  leave: LeaveKind | null;
  /** Separated by spaces. One may stand twice. */
  flags: string;
};

const hours = (kind: string) => sql`${asHours(sql.raw(`sum(${kind}_ms)`))} as ${sql.raw(kind)}_hours`;

/** A row for each person, date and site. */
function payrollDays(ctx: MemberContext, period: Period, userIds: string[]) {
  const days = sql<PayrollDay>`(
    select date, site_id, ${sql.join(['scheduled', 'inside', 'outside', 'unsettled', 'leave'].map(hours))},
      max(max(leave)) over (partition by date) as leave, string_agg(array_to_string(flags, ' '), ' ') as flags
    from ${linesOfPerson(ctx, period)} group by date, site_id
  )`;
  return ctx.db
    .selectFrom('users')
    .where(isAnyOf('users.id', userIds))
    .crossJoinLateral(days.as('day'))
    .leftJoin('sites', (join) =>
      join.onRef('sites.org_id', '=', 'users.org_id').onRef('sites.id', '=', 'day.site_id'),
    )
    .select(['staff_number', 'users.name', 'email', 'sites.name as site_name'])
    .selectAll('day')
    .orderBy(sql`users.sort_name, users.id, day.date, sites.sort_name`);
}

const PEOPLE_PER_BATCH = 10;

async function* everyDay(ctx: MemberContext, period: Period, userIds: string[]) {
  for (const people of inGroupsOf(PEOPLE_PER_BATCH, userIds))
    yield* await inTurn(() => payrollDays(ctx, period, people).execute());
}

const flagList = (flags: string) => [...new Set(flags.split(' ').filter(Boolean))].sort().join(' ');

// Headings and codes are the same in every language, because payroll programs are set up to import by them.
async function payrollFile(ctx: MemberContext, period: Period) {
  const people = await peopleIn(ctx, period)
    .select('id')
    .orderBy(sql`sort_name, id`)
    .execute();
  const userIds = people.map(({ id }) => id);
  return csvDownload(
    `payroll-${period.from}-${period.to}.csv`,
    [
      { header: 'Staff number', text: (day) => day.staff_number },
      { header: 'Name', text: (day) => day.name || day.email },
      { header: 'Date', text: (day) => day.date },
      { header: 'Site', text: (day) => day.site_name },
      { header: 'Scheduled hours', number: (day) => day.scheduled_hours },
      { header: 'Hours inside shift', number: (day) => day.inside_hours },
      { header: 'Hours outside shift', number: (day) => day.outside_hours },
      { header: 'Unsettled hours', number: (day) => day.unsettled_hours },
      { header: 'Leave', text: (day) => day.leave },
      { header: 'Leave hours', number: (day) => day.leave_hours },
      { header: 'Flags', text: (day) => flagList(day.flags) },
    ],
    everyDay(ctx, period, userIds),
  );
}

export const downloadPayroll = (ctx: MemberContext, period: Period) =>
  fromSnapshot(ctx, (snapshot) => payrollFile(snapshot, period));
