import type { Received } from '@keyround/core/api/contract';
import type { MemberContext } from '../platform/context';

/** A phone that is handed on keeps its token, which then belongs to whoever signed in last. */
export async function registerPushToken(
  { db, caller }: MemberContext,
  { platform, token }: Received<'registerPushToken'>,
) {
  const owner = { platform, session_id: caller.sessionId };
  await db.deleteFrom('push_tokens').where('session_id', '=', caller.sessionId).execute();
  await db
    .insertInto('push_tokens')
    .values({ ...owner, token })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
    .execute();
  return {};
}
