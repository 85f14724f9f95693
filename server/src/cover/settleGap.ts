import type { Received } from '@keyround/core/api/contract';
import { isPastGrace } from '@keyround/core/attendance/shiftMatch';
import { Problem } from '@keyround/core/problems/problem';
import { isBefore, plusDays, type WallTime } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import { settleNotices } from '../inbox/withdrawNotices';
import type { MemberContext } from '../platform/context';
import { isAnyOf, notFound } from '../platform/database/conditions';
import { atOwnSites } from '../platform/scope';
import { instantAt } from '../platform/wallClock';
import { addShifts } from '../roster/addShifts';
import { lockPeople } from '../roster/lockPeople';
import { getSite } from '../sites/readSites';
import { getPerson } from '../users/getPerson';
import { assignWorkOrders } from '../workOrders/assign';
import { announceGaps, askingForCover } from './announceGaps';
import { isOnSite } from './candidates';
import { awaitsCover } from './conditions';
import { findGap, ordersAtRisk } from './readGaps';
import type { Entry } from './risks';

const settle = ({ db, caller, now }: MemberContext, ids: string[], coverEntryId: string | null) =>
  db
    .updateTable('roster_entries')
    .set({
      cover_asked: true,
      cover_settled_by: caller.id,
      cover_settled_at: now,
      cover_entry_id: coverEntryId,
    })
    .where(atOwnSites(caller, 'roster_entries'))
    .where(isAnyOf('id', ids))
    .returningAll();

async function announceSettled(ctx: MemberContext, gaps: Entry[]) {
  await settleNotices(ctx, askingForCover, { orgId: ctx.caller.orgId, recordIds: gaps.map(({ id }) => id) });
  await announceGaps(ctx, gaps);
}

/** The rest of the absent person's own shift, whatever has become of its template. */
async function restOfShift(ctx: MemberContext, gap: Entry, userId: string, from: WallTime) {
  const { timezone } = await getSite(ctx, { id: gap.site_id });
  const starts_at = [gap.date, plusDays(gap.date, 1)]
    .map((date) => instantAt(date, from, timezone))
    .find((start) => !isBefore(start, gap.starts_at) && isBefore(start, gap.ends_at));
  if (!starts_at) throw new Problem('start_outside_shift');
  const agreed_start = gap.agreed_start || isBefore(gap.starts_at, starts_at);
  const entry = { ...gap, id: randomUUID(), user_id: userId, starts_at, agreed_start };
  const there = ctx.db.selectFrom('users').select('id').where('id', '=', userId).where(isOnSite(gap.site_id));
  if (isPastGrace(entry, ctx.now) && !(await there.executeTakeFirst())) throw new Problem('start_passed');
  return entry;
}

/** The roster and the orders tell the person themselves. */
export async function coverShift(ctx: MemberContext, input: Received<'coverShift'>) {
  const absent = await findGap(ctx, input.id);
  const person = await getPerson(ctx, input.user_id, { roles: [absent.role], field: 'user_id' });
  await lockPeople(ctx, [absent.user_id, person.id]);
  const gap = await findGap(ctx, input.id);
  if (gap.status === 'filled') throw new Problem('already_covered');
  if (gap.status === 'withdrawn') throw new Problem('cover_not_needed', { name: gap.user_name });
  if (!isBefore(ctx.now, gap.ends_at)) throw new Problem('shift_over');

  const entry = await restOfShift(ctx, gap, person.id, input.start_time);
  const { created, overlaps, on_leave } = await addShifts(ctx, gap.site_id, [entry]);
  if (created === 0 || overlaps.length > 0 || on_leave.length > 0)
    throw new Problem('not_free_to_cover', { name: person.name });
  const ids = input.move_orders ? (await ordersAtRisk(ctx, gap)).map(({ id }) => id) : [];
  if (ids.length > 0) await assignWorkOrders(ctx, { ids, assignee_id: person.id });
  await announceSettled(ctx, await settle(ctx, [gap.id], entry.id).execute());
  return gap.id;
}

export async function dismissShiftGaps(ctx: MemberContext, { ids }: Received<'dismissShiftGaps'>) {
  const found = await ctx.db
    .selectFrom('roster_entries')
    .select('id')
    .where(atOwnSites(ctx.caller, 'roster_entries'))
    .where(isAnyOf('id', ids))
    .execute();
  if (found.length < ids.length) throw notFound();
  const dismissed = await settle(ctx, ids, null).where(awaitsCover(ctx.now)).execute();
  await announceSettled(ctx, dismissed);
  return { dismissed: dismissed.length };
}
