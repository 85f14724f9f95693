import { isManager, staffRoles } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { Leave } from '@keyround/core/roster/records';
import { checkRange, type DateRange } from '@keyround/core/values/dateRange';
import { groupBy } from '@keyround/core/values/groupBy';
import type { CalendarDate } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { emit, type Context, type MemberContext } from '../platform/context';
import { isAnyOf, matching, notFound } from '../platform/database/conditions';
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
  const leaves = visibleLeaves(ctx, input)
    .select(lookUp('users', 'name', 'leaves.user_id').$notNull().as('user_name'))
    .where(matching({ user_id: input.user_id }));
  return readPage(leaves, input, { by: ['to_date', 'id'], direction: 'desc' });
}

async function applyToRoster(ctx: MemberContext, change: 'recorded' | 'removed', leave: Leave) {
  const { orgId, id: actorId } = ctx.caller;
  const entries = await ctx.db
    .updateTable('roster_entries')
    .set({ on_leave: change === 'recorded' })
    .where('user_id', '=', leave.user_id)
    .where(datedWithin('date', leave))
    .returningAll()
    .execute();
  await emit(ctx, 'leave.changed', { orgId, actorId, change, leave, entries });

  const person = await ctx.db
    .selectFrom('users')
    .select(['name', siteIdsOfUser.as('site_ids')])
    .where('id', '=', leave.user_id)
    .executeTakeFirstOrThrow();
  const record = { type: 'leave', id: leave.id, orgId } as const;
  for (const siteId of person.site_ids.length > 0 ? person.site_ids : [null]) {
    await emit(ctx, 'record.changed', { ...record, siteId, alsoUsers: [leave.user_id] });
  }
  const [before, after] = change === 'recorded' ? [null, leave] : [leave, null];
  await emit(ctx, 'record.audited', { ...record, actorId, label: person.name, before, after });
}

export async function recordLeave(ctx: MemberContext, input: Received<'recordLeave'>) {
  const { user_id, kind, from, to, note = '' } = input;
  checkRange(input);
  await getPerson(ctx, user_id, { roles: staffRoles, field: 'user_id' });
  await lockPeople(ctx, [user_id]);
  if (await leavesTouching(ctx, input).where('user_id', '=', user_id).executeTakeFirst()) {
    throw new Problem('leave_overlaps');
  }
  const stored = { id: newRecordId(input), user_id, kind, note };
  await ctx.db
    .insertInto('leaves')
    .values({ ...stored, org_id: ctx.caller.orgId, from_date: from, to_date: to, recorded_by: ctx.caller.id })
    .execute();
  const leave = { ...stored, from, to };
  await applyToRoster(ctx, 'recorded', leave);
  return leave;
}

export async function removeLeave(ctx: MemberContext, { id }: { id: string }) {
  const leave = await visibleLeaves(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  await lockPeople(ctx, [leave.user_id]);
  await ctx.db
    .deleteFrom('leaves')
    .where(inOrganization(ctx.caller, 'leaves'))
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  await applyToRoster(ctx, 'removed', leave);
  return leave;
}
