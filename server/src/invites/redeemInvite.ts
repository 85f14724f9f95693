import { Problem } from '@keyround/core/problems/problem';
import type { RequestContext } from '../platform/context';
import { secretHash } from '../platform/secrets';
import { joinSites } from '../sites/memberships';
import { accountFor } from '../users/accountFor';

/** Uses up the invite that holds this token, if any, and gives the account that has now joined. */
export async function redeemInvite(ctx: RequestContext, token: string) {
  const invite = await ctx.db
    .deleteFrom('invites')
    .where('token_hash', '=', secretHash(ctx.settings, token))
    .where('expires_at', '>', ctx.now)
    .returningAll()
    .executeTakeFirst();
  if (!invite) return undefined;
  const account = await accountFor(ctx, invite.email);
  if (account.org_id) throw new Problem('already_in_organization');
  await ctx.db
    .updateTable('users')
    .set({ org_id: invite.org_id, role: invite.role })
    .where('id', '=', account.id)
    .execute();
  await joinSites(ctx, { id: account.id, orgId: invite.org_id }, invite.site_ids);
  return account;
}
