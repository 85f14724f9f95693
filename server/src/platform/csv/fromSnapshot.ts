import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { Download } from '../http/download';
import { openSpool } from './spool';

/** Each holds a connection. */
const inTurn = pLimit(2);

/**
 * Makes a streamed file from the database as it stands at one moment. The file is written at PostgreSQL's pace and sent
 * at the reader's, so a slow reader keeps no transaction open.
 */
export async function fromSnapshot<C extends Context>(
  ctx: C,
  make: (snapshot: C) => Download | Promise<Download>,
) {
  const spool = await openSpool();
  return new Promise<Download>((resolve, reject) => {
    async function write(db: C['db']) {
      const { content, headers } = await make({ ...ctx, db });
      const rows = content as Readable;
      // If the reader leaves, a query may still be under way on this connection.
      const stopped = new Promise((done) => rows.once('close', done));
      resolve(new Download(spool, headers));
      await pipeline(rows, spool).finally(() => stopped);
    }

    spool.on('error', reject);
    inTurn(() => ctx.db.transaction().setIsolationLevel('repeatable read').execute(write)).catch(
      (error: Error) => spool.destroy(error),
    );
  });
}
