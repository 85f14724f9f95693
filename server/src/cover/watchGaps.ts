import { isBefore } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { withdrawNotices } from '../inbox/withdrawNotices';
import type { Context } from '../platform/context';
import { compiledOnce, type Blanks } from '../platform/database/compiledOnce';
import { idList, isAnyOf, matching } from '../platform/database/conditions';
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

const forgetAsking = compiledOnce((db, { orgId, entryIds }: Blanks<Events['shifts.held']>) =>
  db
    .updateTable('roster_entries')
    .set({
      cover_asked: false,
      // A dismissal was of this absence, and says nothing of the next.
      cover_settled_by: sql`case when cover_entry_id is not null then cover_settled_by end`,
      cover_settled_at: sql`case when cover_entry_id is not null then cover_settled_at end`,
    })
    .where(matching({ org_id: orgId, cover_asked: true }))
    .where(isAnyOf('id', idList(entryIds)))
    .returningAll(),
);

/** Whoever was rostered as cover stays so: they may be on their way, and a manager decides. */
export async function stopAsking(ctx: Context, { orgId, entryIds }: Events['shifts.held']) {
  const entries = await forgetAsking(ctx, { orgId, entryIds });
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

export async function followLeave(ctx: Context, { orgId, change, leave, entries }: Events['leave.changed']) {
  if (change === 'recorded') return askForCover(ctx, { org_id: orgId, user_id: leave.user_id });
  const held = await ctx.db
    .selectFrom('roster_entries')
    .select('id')
    .where(matching({ org_id: orgId, id: idsOf(entries) }))
    .where(({ not }) => not(lacksItsPerson(ctx.now)))
    .execute();
  await stopAsking(ctx, { orgId, entryIds: idsOf(held) });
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
