import { shiftsOverlap } from '@keyround/core/attendance/shiftMatch';
import { randomUUID } from 'node:crypto';
import type { Context } from '../platform/context';
import type { Events } from '../platform/events';
import { coversDate, leavesAround } from './leaves';
import { lockPeople } from './lockPeople';
import { shiftsAround } from './readEntries';
import { deleteEntries, insertEntries } from './storeEntries';

/** Frees a leaver's coming shifts. The successor takes those at their own sites for which they are free. */
export async function handOverShifts(
  ctx: Context,
  { orgId, userId, actorId, successor }: Events['user.deactivated'],
) {
  await lockPeople(ctx, successor ? [userId, successor.id] : [userId]);
  const coming = await ctx.db
    .selectFrom('roster_entries')
    .select('id')
    .where('user_id', '=', userId)
    .where('starts_at', '>', ctx.now)
    .execute();
  const freed = await deleteEntries(
    ctx,
    { orgId, actorId },
    coming.map(({ id }) => id),
  );
  if (!successor || freed.length === 0) return;

  const dates = freed.map((entry) => entry.date);
  const held = (await shiftsAround(ctx, [successor.id], dates)).get(successor.id) ?? [];
  const leaves = (await leavesAround(ctx, [successor.id], dates)).get(successor.id);
  const taken = freed
    .filter((entry) => successor.role === 'admin' || successor.site_ids.includes(entry.site_id))
    .filter((entry) => !coversDate(leaves, entry.date) && !held.some((own) => shiftsOverlap(own, entry)))
    .map((entry) => ({ ...entry, id: randomUUID(), user_id: successor.id }));
  await insertEntries(ctx, { orgId, actorId }, taken);
}
