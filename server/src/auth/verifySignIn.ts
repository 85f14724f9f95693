import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { redeemInvite } from '../invites/answerInvite';
import type { RequestContext } from '../platform/context';
import { CountedRefusal } from '../platform/database/transact';
import { holdsLiveToken, secretHash } from '../platform/secrets';
import { restoreAllowance, spend } from '../platform/throttle';
import { accountFor } from '../users/accountFor';
import { redeemAddressChange } from '../users/changeAddress';
import { startSession } from './sessions';
import { codeTries, unusedLinks } from './throttles';

const MAX_WRONG_TRIES = 5;
/** Mail can arrive out of order, but each further code that counts makes a guess likelier. */
const NEWEST_CODES = 3;

async function redeemToken(ctx: RequestContext, token: string) {
  const link = await ctx.db
    .deleteFrom('sign_in_links')
    .where(holdsLiveToken(ctx, token))
    .returning('email')
    .executeTakeFirst();
  if (link) return ownerOfMailbox(ctx, link.email);
  return (await redeemInvite(ctx, token)) ?? redeemAddressChange(ctx, token);
}

async function redeemCode(ctx: RequestContext, email: string, code: string) {
  // The try is counted first: that locks its row, so guesses sent together still get only five.
  await spend(ctx, codeTries, email);
  const links = await ctx.db
    .updateTable('sign_in_links')
    .set((eb) => ({ wrong_tries: eb('wrong_tries', '+', 1) }))
    .where('email', '=', email)
    .where('expires_at', '>', ctx.now)
    .where('wrong_tries', '<', MAX_WRONG_TRIES)
    .returning(['token_hash', 'code_hash', 'sent_order'])
    .execute();
  const link = links
    .toSorted((a, b) => b.sent_order - a.sent_order)
    .slice(0, NEWEST_CODES)
    .find(({ code_hash }) => code_hash.equals(secretHash(ctx.settings, email + code)));
  if (!link) throw new CountedRefusal('code_not_valid');
  await ctx.db.deleteFrom('sign_in_links').where('token_hash', '=', link.token_hash).execute();
  return ownerOfMailbox(ctx, email);
}

async function ownerOfMailbox(ctx: RequestContext, email: string) {
  await restoreAllowance(ctx, unusedLinks, email);
  await restoreAllowance(ctx, codeTries, email);
  return accountFor(ctx, email);
}

export async function verifySignIn(
  ctx: RequestContext,
  { token, email = '', code = '' }: Received<'verifySignIn'>,
) {
  const account = token
    ? await redeemToken(ctx, token)
    : await redeemCode(ctx, email, code.replace(/\D/g, ''));
  if (!account) throw new Problem('link_not_valid');
  // Only the mailbox's owner gets this far, so they may be told.
  if (!account.active) throw new Problem('account_deactivated');
  return startSession(ctx, account.id, { byMail: true });
}
