import type { NoticeKind } from '@keyround/core/inbox/kinds';
import { sql } from 'kysely';
import { emit, type Context } from '../platform/context';
import { matching } from '../platform/database/conditions';

type Records = { orgId: string; recordIds: string[] };

/** The kinds are literals, so that a partial index on them will do. */
const areAbout = (kinds: NoticeKind[], { orgId, recordIds }: Records) => sql<boolean>`
  ${matching({ org_id: orgId, record_id: recordIds })} and kind in (${sql.join(kinds.map((kind) => sql.lit(kind)))})`;

async function tellTheirReaders(ctx: Context, notices: { user_id: string; record_id: string }[]) {
  const userIds = [...new Set(notices.map((notice) => notice.user_id))];
  if (notices[0])
    await emit(ctx, 'people.told', { userIds, change: { type: 'notice', id: notices[0].record_id } });
}

/** Takes notices that are no longer true out of every inbox. */
export async function withdrawNotices(ctx: Context, kinds: NoticeKind[], records: Records) {
  if (records.recordIds.length === 0) return;
  const withdrawn = ctx.db.deleteFrom('notices').where(areAbout(kinds, records));
  await tellTheirReaders(ctx, await withdrawn.returning(['user_id', 'record_id']).execute());
}

/** Once one manager has done what they ask, they count as read for all. */
export async function settleNotices(ctx: Context, kinds: NoticeKind[], records: Records) {
  if (records.recordIds.length === 0) return;
  const settled = ctx.db
    .updateTable('notices')
    .set({ read_at: ctx.now })
    .where(areAbout(kinds, records))
    .where('read_at', 'is', null);
  await tellTheirReaders(ctx, await settled.returning(['user_id', 'record_id']).execute());
}
