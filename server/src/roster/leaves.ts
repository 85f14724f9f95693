import { isManager, staffRoles } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { Leave } from '@keyround/core/roster/records';
import { checkRange, type DateRange } from '@keyround/core/values/dateRange';
import { groupBy } from '@keyround/core/values/groupBy';
import type { CalendarDate } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { emit, type Context, type MemberContext } from '../platform/context';
import { columnsOf, holdsText, isAnyOf, matching, notFound } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import { readPage } from '../platform/database/paging';
import { newRecordId } from '../platform/http/handler';
import { inOrganization } from '../platform/scope';
import { siteIdsOfUser } from '../sites/memberships';
import { getPerson } from '../users/getPerson';
import { visibleUsers } from '../users/visibleUsers';
import { lockPeople } from './lockPeople';
import { datedWithin } from './scope';

/** Whether the person of a row in `table` is on leave on its date. */
export const isOnLeave = (table: string) => sql<boolean>`exists(
  select from leaves
  where leaves.user_id = ${sql.ref(`${table}.user_id`)} and ${sql.ref(`${table}.date`)} between from_date and to_date
)`;

export const coversDate = (leaves: Leave[] | undefined, date: CalendarDate) =>
  leaves?.some(({ from, to }) => from <= date && date <= to) ?? false;

export const leavesTouching = ({ db }: Context, { from, to }: Partial<DateRange>) =>
  db
    .selectFrom('leaves')
    .select(['id', 'user_id', 'kind', 'from_date as from', 'to_date as to', 'note'])
    .where(datedWithin('to_date', { from }))
    .where(datedWithin('from_date', { to }));

/** Each person's leave between the first of these dates and the last. */
export async function leavesAround(ctx: Context, userIds: string[], dates: CalendarDate[]) {
  const inOrder = dates.toSorted();
  const leaves = await leavesTouching(ctx, { from: inOrder[0], to: inOrder.at(-1) })
    .where(isAnyOf('user_id', userIds))
    .execute();
  return groupBy(leaves, (leave) => leave.user_id);
}

function visibleLeaves(ctx: MemberContext, range: Partial<DateRange> = {}) {
  const leaves = leavesTouching(ctx, range).where(inOrganization(ctx.caller, 'leaves'));
  return isManager(ctx.caller.role)
    ? leaves.where('user_id', 'in', visibleUsers(ctx).select('users.id'))
    : leaves.where('user_id', '=', ctx.caller.id);
}

export function listLeaves(ctx: MemberContext, input: Received<'listLeaves'>) {
  let leaves = visibleLeaves(ctx, input)
    .select(lookUp('users', 'name', 'leaves.user_id').$notNull().as('user_name'))
    .where(matching({ user_id: input.user_id }));
  if (input.q) {
    const named = visibleUsers(ctx).select('users.id').where(holdsText('sort_name', input.q));
    leaves = leaves.where('user_id', 'in', named);
  }
  return readPage(leaves, input, { by: ['to_date', 'id'], direction: 'desc' });
}

async function markShifts(ctx: MemberContext, change: 'recorded' | 'removed', leave: Leave) {
  const entries = await ctx.db
    .updateTable('roster_entries')
    .set({ on_leave: isOnLeave('roster_entries') })
    .where('user_id', '=', leave.user_id)
    .where(datedWithin('date', leave))
    .returningAll()
    .execute();
  await emit(ctx, 'leave.changed', {
    orgId: ctx.caller.orgId,
    actorId: ctx.caller.id,
    change,
    leave,
    // An edit gives back only the shifts that its new dates leave out.
    entries: entries.filter(({ on_leave }) => on_leave === (change === 'recorded')),
  });
}

async function announceLeave(ctx: MemberContext, before: Leave | null, after: Leave | null) {
  if (before) await markShifts(ctx, 'removed', before);
  if (after) await markShifts(ctx, 'recorded', after);

  const { orgId, id: actorId } = ctx.caller;
  const { id, user_id } = (before ?? after) as Leave;
  const person = await ctx.db
    .selectFrom('users')
    .select(['name', siteIdsOfUser.as('site_ids')])
    .where('id', '=', user_id)
    .executeTakeFirstOrThrow();
  const record = { type: 'leave', id, orgId } as const;
  for (const siteId of person.site_ids.length > 0 ? person.site_ids : [null]) {
    await emit(ctx, 'record.changed', { ...record, siteId, alsoUsers: [user_id] });
  }
  await emit(ctx, 'record.audited', { ...record, actorId, label: person.name, before, after });
}

async function checkDates(ctx: MemberContext, leave: Leave) {
  checkRange(leave);
  const others = leavesTouching(ctx, leave).where('user_id', '=', leave.user_id).where('id', '<>', leave.id);
  if (await others.executeTakeFirst()) throw new Problem('leave_overlaps');
}

/** Read again under its person's lock, since someone else may have changed it while this waited. */
async function lockLeave(ctx: MemberContext, id: string) {
  const read = () => visibleLeaves(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  await lockPeople(ctx, [(await read()).user_id]);
  return read();
}

const rowOf = ({ from, to, ...leave }: Leave) => ({ ...leave, from_date: from, to_date: to });

export async function recordLeave(ctx: MemberContext, input: Received<'recordLeave'>) {
  const { user_id, kind, from, to, note = '' } = input;
  const leave = { id: newRecordId(input), user_id, kind, from, to, note };
  await getPerson(ctx, user_id, { roles: staffRoles, orDeactivated: true, field: 'user_id' });
  await lockPeople(ctx, [user_id]);
  await checkDates(ctx, leave);
  await ctx.db
    .insertInto('leaves')
    .values({ ...rowOf(leave), org_id: ctx.caller.orgId, recorded_by: ctx.caller.id })
    .execute();
  await announceLeave(ctx, null, leave);
  return leave;
}

export async function editLeave(ctx: MemberContext, input: Received<'editLeave'>) {
  const before = await lockLeave(ctx, input.id);
  const leave = { ...before, ...columnsOf(input) };
  await checkDates(ctx, leave);
  await ctx.db
    .updateTable('leaves')
    .set(rowOf(leave))
    .where(inOrganization(ctx.caller, 'leaves'))
    .where('id', '=', leave.id)
    .execute();
  await announceLeave(ctx, before, leave);
  return leave;
}

export async function removeLeave(ctx: MemberContext, { id }: { id: string }) {
  const leave = await lockLeave(ctx, id);
  await ctx.db
    .deleteFrom('leaves')
    .where(inOrganization(ctx.caller, 'leaves'))
    .where('id', '=', id)
    .execute();
  await announceLeave(ctx, leave, null);
  return leave;
}
