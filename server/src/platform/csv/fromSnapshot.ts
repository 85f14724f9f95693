import { sql } from 'kysely';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { Download } from '../http/download';
import { openSpool } from './spool';

/** Each holds a connection. */
const inTurn = pLimit(2);

/** Does the work on the database as it stands at one moment. */
export const inSnapshot = <C extends Context>(ctx: C, work: (snapshot: C) => Promise<void>) =>
  inTurn(() =>
    ctx.db.pipelinedTransaction(async (db) => {
      await sql`set transaction isolation level repeatable read, read only`.execute(db);
      await work({ ...ctx, db });
    }),
  );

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
    async function write(snapshot: C) {
      const { content, headers } = await make(snapshot);
      resolve(new Download(spool, headers));
      await pipeline(content as Readable, spool);
    }

    spool.on('error', reject);
    inSnapshot(ctx, write).catch((error: Error) => spool.destroy(error));
  });
}
