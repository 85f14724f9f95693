import { Problem } from '@keyround/core/problems/problem';
import type { Context } from '../context';
import { lostARace } from './failures';

const MAX_ATTEMPTS = 4;

/** A refusal that keeps what the transaction wrote, such as a count of wrong guesses. */
export class CountedRefusal extends Problem {}

async function attempt<C extends Context, T>(ctx: C, work: (ctx: C) => Promise<T>) {
  const callbacks: (() => void)[] = [];
  const afterCommit = (callback: () => void) => callbacks.push(callback);
  const outcome = await ctx.db.pipelinedTransaction(async (db) => {
    try {
      return await work(Object.assign({}, ctx, { db, afterCommit }));
    } catch (error) {
      if (error instanceof CountedRefusal) return error;
      throw error;
    }
  });
  for (const callback of callbacks) callback();
  if (outcome instanceof CountedRefusal) throw outcome;
  return outcome;
}

/** Runs `work` in a transaction, and again if PostgreSQL ends it to break a deadlock. */
export async function transact<C extends Context, T>(ctx: C, work: (ctx: C) => Promise<T>): Promise<T> {
  if (ctx.db.isTransaction) return work(ctx);
  for (let attempts = 1; ; attempts++) {
    try {
      return await attempt(ctx, work);
    } catch (error) {
      if (!lostARace(error) || attempts === MAX_ATTEMPTS) throw error;
    }
  }
}
