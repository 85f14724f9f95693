import { Problem } from '@keyround/core/problems/problem';
import type { Account, Context } from '../platform/context';
import { secretHash } from '../platform/secrets';
import { siteIdsOfUser } from '../sites/memberships';

/** Read on every request, so that a sign-out, deactivation or change of role or sites counts at once. */
export const identify = ({ db, settings, now }: Context, accessToken: string): Promise<Account> =>
  db
    .selectFrom('session_tokens as token')
    .innerJoin('users', 'users.id', 'token.user_id')
    .select([
      'users.id',
      'token.session_id as sessionId',
      'email',
      'name',
      'org_id as orgId',
      'role',
      siteIdsOfUser.as('siteIds'),
    ])
    .where('token.access_hash', '=', secretHash(settings, accessToken))
    .where('token.access_expires_at', '>', now)
    .where('users.active', 'is', true)
    .executeTakeFirstOrThrow(() => new Problem('unauthenticated'));
