import { isStaff } from '@keyround/core/access/roles';
import { shiftsOverlap } from '@keyround/core/attendance/shiftMatch';
import { randomUUID } from 'node:crypto';
import type { Context } from '../platform/context';
import type { Handover } from '../users/events';
import { coversDate, leavesAround } from './leaves';
import { lockPeople } from './lockPeople';
import { isCover, shiftsAround } from './readEntries';
import { deleteEntries, insertEntries } from './storeEntries';

const canCheckInAt = ({ role, site_ids }: Required<Handover>['post'], siteId: string) =>
  role === 'admin' || (isStaff(role) && site_ids.includes(siteId));

/**
 * Frees the coming shifts that a person can no longer check in for, since each would become an absence.
 * The successor takes those at their own sites for which they are free. One that is covered needs nobody, and cover
 * is for a manager to choose again.
 */
export async function handOverShifts(ctx: Context, { orgId, userId, actorId, successor, post }: Handover) {
  await lockPeople(ctx, successor ? [userId, successor.id] : [userId]);
  const coming = await ctx.db
    .selectFrom('roster_entries')
    .select(['id', 'site_id', 'cover_entry_id', isCover('roster_entries').as('is_cover')])
    .where('user_id', '=', userId)
    .where('starts_at', '>', ctx.now)
    .execute();
  const lost = coming.filter(({ site_id }) => !post || !canCheckInAt(post, site_id)).map(({ id }) => id);
  const freed = await deleteEntries(ctx, { orgId, actorId }, lost);
  if (!successor || freed.length === 0) return;

  const dates = freed.map((entry) => entry.date);
  const held = (await shiftsAround(ctx, [successor.id], dates)).get(successor.id) ?? [];
  const leaves = (await leavesAround(ctx, [successor.id], dates)).get(successor.id);
  const regular = new Set(
    coming.filter((each) => !each.cover_entry_id && !each.is_cover).map(({ id }) => id),
  );
  const taken = freed
    .filter(({ id }) => regular.has(id))
    .filter((entry) => canCheckInAt(successor, entry.site_id))
    .filter((entry) => !coversDate(leaves, entry.date) && !held.some((own) => shiftsOverlap(own, entry)))
    .map((entry) => ({ ...entry, id: randomUUID(), user_id: successor.id }));
  await insertEntries(ctx, { orgId, actorId }, taken);
}
