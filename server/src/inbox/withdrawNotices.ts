import type { NoticeKind } from '@keyround/core/inbox/kinds';
import { sql } from 'kysely';
import { emit, type Context } from '../platform/context';
import { matching } from '../platform/database/conditions';

/** Takes notices that are no longer true out of every inbox. */
export async function withdrawNotices(
  ctx: Context,
  kinds: NoticeKind[],
  { orgId, recordIds }: { orgId: string; recordIds: string[] },
) {
  const [id] = recordIds;
  if (!id) return;
  const withdrawn = await ctx.db
    .deleteFrom('notices')
    .where(matching({ org_id: orgId, record_id: recordIds }))
    // As literals, so that a partial index on these kinds will do.
    .where(sql<boolean>`kind in (${sql.join(kinds.map((kind) => sql.lit(kind)))})`)
    .returning('user_id')
    .execute();
  const userIds = [...new Set(withdrawn.map((notice) => notice.user_id))];
  if (userIds.length > 0) await emit(ctx, 'people.told', { userIds, change: { type: 'notice', id } });
}
