import type { Received } from '@keyround/core/api/contract';
import { KEPT_DAYS_BACK } from '@keyround/core/attendance/ledger';
import type { AttendanceFlag } from '@keyround/core/attendance/records';
import { DAY_MS, plusDays, plusMs } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { holdsText, matching, notFound } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import { readPage } from '../platform/database/paging';
import { atOwnSites } from '../platform/scope';
import { leavesTouching } from '../roster/leaves';
import { datedWithin, listedFor, readableBy } from '../roster/scope';
import { needsSettling, stayProblem } from './conditions';
import { mayDecide } from './mayDecide';
import { namedCorrections } from './readCorrections';
import { deviceRecords } from './readRecords';
import { stayOrders } from './stayOrders';
import { lastMoment, storedStays } from './storedStays';

const KEPT_DAYS_AHEAD = 92;

const namedStays = ({ db, caller, now }: MemberContext, scope = readableBy) =>
  db
    .selectFrom('stays')
    .innerJoin('users', 'users.id', 'stays.user_id')
    .selectAll('stays')
    .select([
      'users.name as user_name',
      stayProblem(now).as('problem'),
      lookUp('roster_entries', 'name', 'stays.roster_entry_id').as('shift_name'),
    ])
    .$narrowType<{ flags: AttendanceFlag[] }>()
    .where(scope(caller, 'stays'));

export const findStay = (ctx: MemberContext, id: string) =>
  namedStays(ctx).where('stays.id', '=', id).executeTakeFirstOrThrow(notFound);

export function listStays(ctx: MemberContext, input: Received<'listStays'>) {
  const { user_id, site_id, open, to_settle, q } = input;
  let stays = namedStays(ctx, listedFor)
    .where(matching({ user_id, site_id }))
    .where(datedWithin('stays.date', input));
  // As literals, so that the planner can see that the small index of unfinished stays will do.
  if (open !== undefined) stays = stays.where('open', '=', sql.lit(open));
  if (to_settle !== undefined) stays = stays.where(needsSettling(ctx.now), '=', sql.lit(to_settle));
  if (q) stays = stays.where(holdsText('users.sort_name', q));
  return readPage(stays, input, stayOrders[input.sort](ctx, input));
}

export async function getStay(ctx: MemberContext, { id }: { id: string }) {
  const stay = await findStay(ctx, id);
  const covered = ctx.db
    .selectFrom('stay_parts')
    .select('roster_entry_id')
    .where(matching({ org_id: stay.org_id, stay_id: id }));
  return {
    ...stay,
    shifts: await ctx.db
      .selectFrom('roster_entries')
      .selectAll()
      .where('org_id', '=', stay.org_id)
      .where('id', 'in', covered)
      .orderBy('starts_at')
      .execute(),
    records: await deviceRecords(ctx).where('stay_id', '=', id).orderBy('type').execute(),
    corrections: await namedCorrections(ctx).where('stay_id', '=', id).orderBy('arrival_order').execute(),
    may_decide: await mayDecide(ctx, stay),
  };
}

export async function getMyAttendance(ctx: MemberContext) {
  const { db, caller, now } = ctx;
  const range = { from: plusDays(now, -KEPT_DAYS_BACK - 2), to: plusDays(now, KEPT_DAYS_AHEAD) };
  return {
    shifts: await db
      .selectFrom('roster_entries')
      .selectAll()
      .where('user_id', '=', caller.id)
      .where((eb) => eb.or([atOwnSites(caller, 'roster_entries'), eb('arrived_at', 'is not', null)]))
      .where(datedWithin('date', range))
      .orderBy('starts_at')
      .orderBy('id')
      .execute(),
    leaves: await leavesTouching(ctx, { from: range.from })
      .where('user_id', '=', caller.id)
      .orderBy('from_date')
      .execute(),
    stays: await storedStays(ctx)
      .where('user_id', '=', caller.id)
      .where(lastMoment, '>=', plusMs(now, -KEPT_DAYS_BACK * DAY_MS))
      .execute(),
  };
}
