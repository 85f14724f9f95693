import type { SelectQueryBuilder } from 'kysely';
import pLimit from 'p-limit';
import { readPage, type Order } from './paging';

const BATCH_ROWS = 1000;

/** Bulk reads take turns, so that any number of downloads takes at most two connections from other requests. */
export const inTurn = pLimit(2);

/**
 * All of a query's rows, for a download. Each batch is a statement of its own, so no connection waits for a slow
 * reader, as it would with a cursor. An index should give the order.
 */
export async function* everyRow<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: Order<DB, Table>,
) {
  const batchAfter = (cursor?: string) => inTurn(() => readPage(query, { limit: BATCH_ROWS, cursor }, order));
  let batch = await batchAfter();
  while (batch.next_cursor) {
    // PostgreSQL works on the next batch while this one is written out.
    const next = batchAfter(batch.next_cursor);
    // If the reader leaves, nobody awaits it.
    next.catch(() => undefined);
    yield* batch.items;
    batch = await next;
  }
  yield* batch.items;
}
