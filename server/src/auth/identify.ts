import { Problem } from '@keyround/core/problems/problem';
import { MINUTE_MS, msBetween } from '@keyround/core/values/time';
import type { Account, Context } from '../platform/context';
import { secretHash } from '../platform/secrets';
import { siteIdsOfUser } from '../sites/memberships';

const LAST_SEEN_STEP_MS = 5 * MINUTE_MS;

/** A row that is being edited is passed over, so that no request waits for this. */
function noteSeen({ db, now }: Context, userId: string) {
  const unlessBusy = db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .skipLocked();
  return db.updateTable('users').set({ last_seen_at: now }).where('id', '=', unlessBusy).execute();
}

/** Read on every request, so that a sign-out, deactivation or change of role or sites counts at once. */
export async function identify(ctx: Context, accessToken: string): Promise<Account> {
  const { db, settings, now } = ctx;
  const account = await db
    .selectFrom('session_tokens as token')
    .innerJoin('users', 'users.id', 'token.user_id')
    .select([
      'users.id',
      'token.session_id as sessionId',
      'email',
      'name',
      'org_id as orgId',
      'role',
      'last_seen_at',
      siteIdsOfUser.as('siteIds'),
    ])
    .where('token.access_hash', '=', secretHash(settings, accessToken))
    .where('token.access_expires_at', '>', now)
    .where('users.active', 'is', true)
    .executeTakeFirstOrThrow(() => new Problem('unauthenticated'));
  if (!account.last_seen_at || msBetween(account.last_seen_at, now) >= LAST_SEEN_STEP_MS)
    await noteSeen(ctx, account.id);
  return account;
}
