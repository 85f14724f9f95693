import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { MINUTE_MS, msBetween } from '@keyround/core/values/time';
import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';
import type { AccountContext, Context, RequestContext } from '../platform/context';
import { transact } from '../platform/database/transact';
import { checkAllowance, restoreAllowance, spend, type Throttle } from '../platform/throttle';
import { endSessions, startSession } from './sessions';
import { wrongCurrentPasswords, wrongPasswords, wrongPasswordsFromOneSender } from './throttles';

const RESET_WINDOW_MS = 15 * MINUTE_MS;

// Keyboards differ in how they compose an accented letter.
const hashPassword = (password: string) => hash(password.normalize('NFKC'));

async function isRightPassword(stored: string | null | undefined, password: string) {
  if (stored) return verify(stored, password.normalize('NFKC'));
  // The same work as a real check, so that timing does not tell which addresses have a password.
  await hashPassword(password);
  return false;
}

/** Only wrong guesses count. A right one is checked again, since many wrong ones may have been sent beside it. */
async function throttledGuess(
  ctx: Context,
  throttle: Throttle,
  subject: string,
  guess: () => Promise<boolean>,
) {
  await checkAllowance(ctx, throttle, subject);
  const isRight = await guess();
  await (isRight ? checkAllowance : spend)(ctx, throttle, subject);
  return isRight;
}

export async function signIn(ctx: RequestContext, { email, password }: Received<'signIn'>) {
  await checkAllowance(ctx, wrongPasswordsFromOneSender, ctx.ip);
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .where('active', 'is', true)
    .executeTakeFirst();
  const isRight = await throttledGuess(ctx, wrongPasswords, email, () =>
    isRightPassword(user?.password_hash, password),
  );
  if (user && isRight) return startSession(ctx, user.id, { byMail: false });
  await spend(ctx, wrongPasswordsFromOneSender, ctx.ip);
  throw new Problem('wrong_credentials');
}

export async function getSignInState({ db, caller, now }: AccountContext) {
  const { by_mail, started_at, password_hash, sessions } = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['by_mail', 'started_at', 'password_hash'])
    .select(sql<number>`(select count(*) from sessions where user_id = users.id)`.as('sessions'))
    .where('sessions.id', '=', caller.sessionId)
    .executeTakeFirstOrThrow(() => new Problem('unauthenticated'));
  const isReset = by_mail && msBetween(started_at, now) <= RESET_WINDOW_MS;
  const has_password = password_hash !== null;
  return { password_hash, has_password, needs_current_password: has_password && !isReset, sessions };
}

export async function setPassword(ctx: AccountContext, input: Received<'setPassword'>) {
  const { caller } = ctx;
  const state = await getSignInState(ctx);
  // After a lost reply, the new password is the current one already.
  const guess = async () =>
    (await isRightPassword(state.password_hash, input.current_password ?? '')) ||
    isRightPassword(state.password_hash, input.password);
  if (state.needs_current_password && !(await throttledGuess(ctx, wrongCurrentPasswords, caller.id, guess)))
    throw new Problem('wrong_current_password');
  const password_hash = await hashPassword(input.password);
  await transact(ctx, async (tx) => {
    await tx.db.updateTable('users').set({ password_hash }).where('id', '=', caller.id).execute();
    await restoreAllowance(tx, wrongPasswords, caller.email);
    // Whoever knew the old password must not stay signed in.
    if (state.has_password) await endSessions(tx, caller.id, { except: caller.sessionId });
  });
  return {};
}
