import { Problem } from '@keyround/core/problems/problem';
import { DAY_MS, plusMs } from '@keyround/core/values/time';
import { createHash } from 'node:crypto';
import type { Account, Context } from '../context';
import { DAILY, type Feature } from '../feature';
import { AlreadyStored } from './handler';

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

/** Runs a write unless its receipt is there already. A twin that arrives meanwhile waits on the receipt's key. */
export async function runOnce({ db, now }: Context, receipt: Receipt | null, run: () => Promise<unknown>) {
  const key = receipt && { user_id: receipt.user_id, client_id: receipt.client_id };
  if (key) {
    const claim = await db
      .insertInto('receipts')
      .values({ ...receipt, received_at: now })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    if (!claim.numInsertedOrUpdatedRows) {
      const first = await db
        .selectFrom('receipts')
        .select(['content_hash', 'result'])
        .where((eb) => eb.and(key))
        .executeTakeFirstOrThrow();
      if (!first.content_hash.equals(receipt.content_hash)) throw new Problem('client_id_reused');
      return { result: first.result ?? key.client_id, isNew: false };
    }
  }
  const outcome = await run();
  const result: unknown = outcome instanceof AlreadyStored ? outcome.result : outcome;
  if (key && result !== key.client_id) {
    await db
      .updateTable('receipts')
      .set({ result: JSON.stringify(result) })
      .where((eb) => eb.and(key))
      .execute();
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
