import { isBefore } from '@keyround/core/values/time';
import { sql, type Expression } from 'kysely';
import { withdrawNotices } from '../inbox/withdrawNotices';
import type { Context } from '../platform/context';
import { isAnyOf, matching } from '../platform/database/conditions';
import { transact } from '../platform/database/transact';
import type { Events } from '../platform/events';
import { announceGaps, askingForCover } from './announceGaps';
import { isUntoldGap, lacksItsPerson } from './conditions';
import { tellOfGaps, tellOfSpareCover } from './tellManagers';

const idsOf = (entries: { id: string }[]) => entries.map(({ id }) => id);

const withdrawAsking = (ctx: Context, orgId: string, entries: { id: string }[]) =>
  withdrawNotices(ctx, askingForCover, { orgId, recordIds: idsOf(entries) });

async function askForCover(ctx: Context, person: { org_id: string; user_id: string }) {
  const gaps = await ctx.db
    .updateTable('roster_entries')
    .set({ cover_asked: true })
    .where(matching(person))
    .where(isUntoldGap(ctx.now))
    .returningAll()
    .execute();
  await tellOfGaps(ctx, gaps);
  await announceGaps(ctx, gaps);
}

/** Whoever was rostered as cover stays so: they may be on their way, and a manager decides. */
async function stopAsking(ctx: Context, orgId: string, held: Expression<boolean>) {
  const entries = await ctx.db
    .updateTable('roster_entries')
    .set({
      cover_asked: false,
      // A dismissal was of this absence, and says nothing of the next.
      cover_settled_by: sql`case when cover_entry_id is not null then cover_settled_by end`,
      cover_settled_at: sql`case when cover_entry_id is not null then cover_settled_at end`,
    })
    .where(matching({ org_id: orgId, cover_asked: true }))
    .where(held)
    .returningAll()
    .execute();
  await withdrawAsking(ctx, orgId, entries);
  await tellOfSpareCover(
    ctx,
    entries.filter((entry) => entry.cover_entry_id && isBefore(ctx.now, entry.ends_at)),
  );
  await announceGaps(ctx, entries);
}

export async function noticeGaps(ctx: Context) {
  const absent = await ctx.db
    .selectFrom('roster_entries')
    .select(['org_id', 'user_id'])
    .distinct()
    // Every index of shifts starts with the organization.
    .where(sql<boolean>`org_id = any(array(select id from organizations))`)
    .where(isUntoldGap(ctx.now))
    .execute();
  for (const person of absent) await transact(ctx, (tx) => askForCover(tx, person));
}

export const followStays = (ctx: Context, { orgId, entries }: Events['shifts.held']) =>
  entries.some((entry) => entry.cover_asked) && stopAsking(ctx, orgId, isAnyOf('id', idsOf(entries)));

export function followLeave(ctx: Context, { orgId, change, leave, entries }: Events['leave.changed']) {
  if (change === 'recorded') return askForCover(ctx, { org_id: orgId, user_id: leave.user_id });
  return stopAsking(ctx, orgId, sql`${isAnyOf('id', idsOf(entries))} and not ${lacksItsPerson(ctx.now)}`);
}

/** A removed shift needs no cover. If it was cover itself, its gap is open again and the next sweep tells of it. */
export async function followRemovedShifts(
  ctx: Context,
  { orgId, change, entries }: Events['roster.changed'],
) {
  if (change !== 'removed') return;
  const reopened = await ctx.db
    .updateTable('roster_entries')
    .set({ cover_asked: false, cover_entry_id: null, cover_settled_by: null, cover_settled_at: null })
    .where(matching({ org_id: orgId, cover_entry_id: idsOf(entries) }))
    .returning('id')
    .execute();
  await withdrawAsking(ctx, orgId, [...entries, ...reopened]);
}
