import type { Received, Reply } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { offers } from '../invites/readInvites';
import type { Context } from '../platform/context';
import { holdsLiveToken } from '../platform/secrets';

/** Lets a person see whose account a link opens before they use it. */
export async function describeLink(
  ctx: Context,
  { token }: Received<'describeLink'>,
): Promise<Reply<'describeLink'>> {
  const isThisLink = holdsLiveToken(ctx, token);
  const addressIn = (table: 'sign_in_links' | 'address_changes') =>
    ctx.db.selectFrom(table).select('email').where(isThisLink).executeTakeFirst();

  const link = await addressIn('sign_in_links');
  if (link) return { purpose: 'sign_in', ...link };
  const invite = await offers(ctx).where(isThisLink).executeTakeFirst();
  if (invite) return { purpose: 'invite', email: invite.email, invite };
  const change = await addressIn('address_changes');
  if (change) return { purpose: 'address_change', ...change };
  throw new Problem('link_not_valid');
}
