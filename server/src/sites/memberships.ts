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

/** An admin belongs everywhere without a row. One who steps down has left, as of now, each site that is not theirs. */
export async function endAdminReach({ db, now }: Context, user: { id: string; orgId: string }) {
  await sql`
    insert into site_members (org_id, user_id, site_id, left_at)
    select org_id, ${user.id}, id, ${now} from sites where org_id = ${user.orgId} order by created_at
    on conflict (user_id, site_id) do update set left_at = excluded.left_at
    where site_members.left_at is not null`.execute(db);
}
