import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { MINUTE_MS, msBetween } from '@keyround/core/values/time';
import { hash, verify } from '@node-rs/argon2';
import type { AccountContext, Context } from '../platform/context';
import { startSession } from './sessions';

const RESET_WINDOW_MS = 15 * MINUTE_MS;

// Keyboards differ in how they compose an accented letter.
const hashPassword = (password: string) => hash(password.normalize('NFKC'));

async function isRightPassword(stored: string | null | undefined, password: string) {
  if (stored) return verify(stored, password.normalize('NFKC'));
  // The same work as a real check, so that timing does not tell which addresses have a password.
  await hashPassword(password);
  return false;
}

export async function signIn(ctx: Context, { email, password }: Received<'signIn'>) {
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'password_hash', 'active'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await isRightPassword(user?.password_hash, password)) || !user?.active)
    throw new Problem('wrong_credentials');
  return startSession(ctx, user.id, { byMail: false });
}

export async function setPassword({ db, caller, now }: AccountContext, input: Received<'setPassword'>) {
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['by_mail', 'started_at', 'password_hash'])
    .where('sessions.id', '=', caller.sessionId)
    .executeTakeFirstOrThrow(() => new Problem('unauthenticated'));
  const isReset = session.by_mail && msBetween(session.started_at, now) <= RESET_WINDOW_MS;
  if (
    session.password_hash &&
    !isReset &&
    !(await isRightPassword(session.password_hash, input.current_password ?? ''))
  ) {
    throw new Problem('wrong_current_password');
  }
  await db
    .updateTable('users')
    .set({ password_hash: await hashPassword(input.password) })
    .where('id', '=', caller.id)
    .execute();
  return {};
}
