import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { redeemInvite } from '../invites/redeemInvite';
import type { RequestContext } from '../platform/context';
import { CountedRefusal } from '../platform/database/transact';
import { secretHash } from '../platform/secrets';
import { accountFor } from '../users/accountFor';
import { startSession } from './sessions';

const MAX_WRONG_TRIES = 5;

async function redeemToken(ctx: RequestContext, token: string) {
  const link = await ctx.db
    .deleteFrom('sign_in_links')
    .where('token_hash', '=', secretHash(ctx.settings, token))
    .where('expires_at', '>', ctx.now)
    .returning('email')
    .executeTakeFirst();
  return link ? accountFor(ctx, link.email) : redeemInvite(ctx, token);
}

async function redeemCode(ctx: RequestContext, email: string, code: string) {
  // The try is counted first: that locks the rows, so guesses sent together still get only five.
  const links = await ctx.db
    .updateTable('sign_in_links')
    .set((eb) => ({ wrong_tries: eb('wrong_tries', '+', 1) }))
    .where('email', '=', email)
    .where('expires_at', '>', ctx.now)
    .where('wrong_tries', '<', MAX_WRONG_TRIES)
    .returning(['token_hash', 'code_hash'])
    .execute();
  const link = links.find(({ code_hash }) => code_hash.equals(secretHash(ctx.settings, email + code)));
  if (!link) throw new CountedRefusal('code_not_valid');
  await ctx.db.deleteFrom('sign_in_links').where('token_hash', '=', link.token_hash).execute();
  return accountFor(ctx, email);
}

export async function verifySignIn(
  ctx: RequestContext,
  { token, email = '', code = '' }: Received<'verifySignIn'>,
) {
  const account = token
    ? await redeemToken(ctx, token)
    : await redeemCode(ctx, email, code.replace(/\D/g, ''));
  if (!account?.active) throw new Problem('link_not_valid');
  return startSession(ctx, account.id, { byMail: true });
}
