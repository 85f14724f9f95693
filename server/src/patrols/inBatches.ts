import type { Context } from '../platform/context';
import { transact } from '../platform/database/transact';

/** Claims rows and handles them, a transaction at a time, until there is none to claim. */
export async function inBatches<Row>(
  ctx: Context,
  claim: (tx: Context) => Promise<Row[]>,
  handle: (tx: Context, row: Row) => Promise<unknown>,
) {
  let handled: number;
  do {
    handled = await transact(ctx, async (tx) => {
      const rows = await claim(tx);
      for (const row of rows) await handle(tx, row);
      return rows.length;
    });
  } while (handled > 0);
}
