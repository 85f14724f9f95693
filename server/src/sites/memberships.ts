import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';

/** The sites of the `users` row in the enclosing query, in the order joined. */
export const siteIdsOfUser = sql<string[]>`array(
  select site_id from site_members where user_id = users.id and left_at is null order by joined_order
)`;

export async function joinSites({ db }: Context, user: { id: string; orgId: string }, siteIds: string[]) {
  if (siteIds.length === 0) return;
  await db
    .insertInto('site_members')
    .values(siteIds.map((site_id) => ({ org_id: user.orgId, user_id: user.id, site_id })))
    .onConflict((conflict) => conflict.columns(['user_id', 'site_id']).doUpdateSet({ left_at: null }))
    .execute();
}

export async function setSites(ctx: Context, user: { id: string; orgId: string }, siteIds: string[]) {
  await ctx.db
    .updateTable('site_members')
    .set({ left_at: ctx.now })
    .where('user_id', '=', user.id)
    .where('left_at', 'is', null)
    .where(({ not }) => not(isAnyOf('site_id', siteIds)))
    .execute();
  await joinSites(ctx, user, siteIds);
}
