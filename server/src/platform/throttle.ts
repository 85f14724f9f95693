import type { ProblemCode } from '@keyround/core/problems/catalogue';
import { Problem } from '@keyround/core/problems/problem';
import { MINUTE_MS, msBetween, plusMs, type Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { Context } from './context';
import { secretHash } from './secrets';

/** An allowance for each subject, such as an address. It is kept in PostgreSQL, so that instances share it. */
export interface Throttle {
  name: string;
  limit: number;
  /** Counted from the first use. */
  windowMs: number;
  /** Its message may name `{limit}`, and the `{minutes}` left to wait. */
  refusal?: ProblemCode;
}

const keyOf = ({ settings }: Context, { name }: Throttle, subject: string) =>
  secretHash(settings, `${name}:${subject}`);

const refuse = ({ now }: Context, { refusal = 'too_many_requests', limit }: Throttle, resetsAt: Instant) =>
  new Problem(refusal, { limit, minutes: Math.ceil(msBetween(now, resetsAt) / MINUTE_MS) });

/** Uses up some of the allowance, and refuses past its end. A transaction that fails gives it back. */
export async function spend(ctx: Context, throttle: Throttle, subject: string, amount = 1) {
  const isRunning = sql`throttles.resets_at > ${ctx.now}`;
  const { used, resets_at } = await ctx.db
    .insertInto('throttles')
    .values({
      key_hash: keyOf(ctx, throttle, subject),
      used: amount,
      resets_at: plusMs(ctx.now, throttle.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        used: sql`excluded.used + case when ${isRunning} then throttles.used else 0 end`,
        resets_at: sql`case when ${isRunning} then throttles.resets_at else excluded.resets_at end`,
      }),
    )
    .returning(['used', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (used > throttle.limit) throw refuse(ctx, throttle, resets_at);
}

/** Refuses if nothing is left, and uses nothing up. */
export async function checkAllowance(ctx: Context, throttle: Throttle, subject: string) {
  const spent = await ctx.db
    .selectFrom('throttles')
    .select('resets_at')
    .where('key_hash', '=', keyOf(ctx, throttle, subject))
    .where('resets_at', '>', ctx.now)
    .where('used', '>=', throttle.limit)
    .executeTakeFirst();
  if (spent) throw refuse(ctx, throttle, spent.resets_at);
}

export const restoreAllowance = (ctx: Context, throttle: Throttle, subject: string) =>
  ctx.db
    .deleteFrom('throttles')
    .where('key_hash', '=', keyOf(ctx, throttle, subject))
    .execute();

export const dropLapsedThrottles = ({ db, now }: Context) =>
  db.deleteFrom('throttles').where('resets_at', '<=', now).execute();
