import { Problem } from '@keyround/core/problems/problem';
import { DAY_MS, plusMs } from '@keyround/core/values/time';
import { createHash } from 'node:crypto';
import type { Account, Context } from '../context';
import { compiledOnce, type Blanks } from '../database/compiledOnce';
import { DAILY, type Feature } from '../feature';
import { AlreadyStored, JustStored } from './handler';

export interface Receipt {
  user_id: string;
  client_id: string;
  content_hash: Buffer;
}

export function receiptFor(
  { caller, upload }: { caller: Account | null; upload: Buffer | null },
  name: string,
  input: { client_id?: string },
): Receipt | null {
  if (!caller || !input.client_id) return null;
  const content = createHash('sha256')
    .update(name)
    .update(JSON.stringify(input))
    .update(upload ?? '');
  return { user_id: caller.id, client_id: input.client_id, content_hash: content.digest() };
}

type Key = Pick<Receipt, 'user_id' | 'client_id'>;

const claim = compiledOnce((db, receipt: Blanks<Receipt & { received_at: string }>) =>
  db
    .insertInto('receipts')
    .values(receipt)
    .onConflict((conflict) => conflict.doNothing())
    .returning('client_id'),
);

const keepResult = compiledOnce((db, { result, ...key }: Blanks<Key & { result: string }>) =>
  db
    .updateTable('receipts')
    .set({ result })
    .where((eb) => eb.and(key)),
);

async function firstResult({ db }: Context, { content_hash, ...key }: Receipt) {
  const first = await db
    .selectFrom('receipts')
    .select(['content_hash', 'result'])
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
  if (!first.content_hash.equals(content_hash)) throw new Problem('client_id_reused');
  return first.result ?? key.client_id;
}

/** Runs a write unless its receipt is there already. A twin that arrives meanwhile waits on the receipt's key. */
export async function runOnce(ctx: Context, receipt: Receipt | null, run: () => Promise<unknown>) {
  if (receipt) {
    const [claimed] = await claim(ctx, { received_at: ctx.now, ...receipt });
    if (!claimed) return { result: await firstResult(ctx, receipt), isNew: false };
  }
  const outcome = await run();
  const result: unknown = outcome instanceof AlreadyStored ? outcome.result : outcome;
  const kept = result instanceof JustStored ? (result as JustStored<object>).record.id : result;
  if (receipt && kept !== receipt.client_id) {
    const { user_id, client_id } = receipt;
    await keepResult(ctx, { user_id, client_id, result: JSON.stringify(kept) });
  }
  return { result, isNew: !(outcome instanceof AlreadyStored) };
}

/** Twice as long as a phone can stay away and still be signed in. */
const KEPT_FOR_MS = 180 * DAY_MS;

const dropOldReceipts = ({ db, now }: Context) =>
  db.deleteFrom('receipts').where('received_at', '<', plusMs(now, -KEPT_FOR_MS)).execute();

export const receiptKeeping: Feature = {
  sweeps: { dropOldReceipts: { everyMinutes: DAILY, run: dropOldReceipts } },
};
