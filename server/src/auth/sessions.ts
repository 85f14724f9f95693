import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { DAY_MS, MINUTE_MS, plusMs } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import { emit, type Context } from '../platform/context';
import { randomToken, secretHash } from '../platform/secrets';

const ACCESS_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_LIFETIME_MS = 90 * DAY_MS;

async function issueTokens(
  { db, settings, now }: Context,
  session: { id: string; user_id: string },
  parentHash: Buffer | null,
) {
  const tokens = { access_token: randomToken(), refresh_token: randomToken() };
  await db
    .insertInto('session_tokens')
    .values({
      session_id: session.id,
      user_id: session.user_id,
      parent_hash: parentHash,
      access_hash: secretHash(settings, tokens.access_token),
      refresh_hash: secretHash(settings, tokens.refresh_token),
      access_expires_at: plusMs(now, ACCESS_LIFETIME_MS),
      refresh_expires_at: plusMs(now, REFRESH_LIFETIME_MS),
    })
    .execute();
  return tokens;
}

export async function startSession(ctx: Context, userId: string, { byMail }: { byMail: boolean }) {
  const session = { id: randomUUID(), user_id: userId, by_mail: byMail, started_at: ctx.now };
  await ctx.db.insertInto('sessions').values(session).execute();
  return issueTokens(ctx, session, null);
}

/** A refresh token works until a successor is first used, so a reply that is lost signs nobody out. */
export async function refreshTokens(ctx: Context, input: Received<'refreshTokens'>) {
  const hash = secretHash(ctx.settings, input.refresh_token);
  const session = await ctx.db
    .selectFrom('session_tokens as token')
    .innerJoin('users', 'users.id', 'token.user_id')
    .select(['token.session_id as id', 'token.user_id'])
    .where('token.refresh_hash', '=', hash)
    .where('token.refresh_expires_at', '>', ctx.now)
    .where('users.active', 'is', true)
    .forUpdate('token')
    .executeTakeFirstOrThrow(() => new Problem('unauthenticated'));
  await ctx.db
    .deleteFrom('session_tokens')
    .where('session_id', '=', session.id)
    .where('refresh_hash', '!=', hash)
    .where('parent_hash', 'is distinct from', hash)
    .execute();
  return issueTokens(ctx, session, hash);
}

export async function signOut(ctx: Context, input: Received<'signOut'>) {
  const { db, settings } = ctx;
  const session = db
    .selectFrom('session_tokens')
    .select('session_id')
    .where('refresh_hash', '=', secretHash(settings, input.refresh_token));
  const ended = await db
    .deleteFrom('sessions')
    .where('id', 'in', session)
    .returning('user_id')
    .executeTakeFirst();
  if (ended) await emit(ctx, 'user.access_changed', { userId: ended.user_id });
  return {};
}

/** Ends a person's sessions, and spends the mailed links that could start another. */
export async function endSessions(ctx: Context, userId: string, { except }: { except?: string } = {}) {
  const { db } = ctx;
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('id', 'is distinct from', except ?? null)
    .execute();
  const address = db.selectFrom('users').select('email').where('id', '=', userId);
  await db.deleteFrom('sign_in_links').where('email', '=', address).execute();
  await emit(ctx, 'user.access_changed', { userId });
}

export async function dropExpiredSessions({ db, now }: Context) {
  const liveTokens = db
    .selectFrom('session_tokens')
    .select('session_id')
    .where('refresh_expires_at', '>', now);
  await db
    .deleteFrom('sessions')
    .where('started_at', '<', plusMs(now, -REFRESH_LIFETIME_MS))
    .where(({ not, exists, ref }) => not(exists(liveTokens.where('session_id', '=', ref('sessions.id')))))
    .execute();
  await db.deleteFrom('sign_in_links').where('expires_at', '<=', now).execute();
  await db.deleteFrom('address_changes').where('expires_at', '<=', now).execute();
}
