import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Database } from './connect';

/**
 * Requests that arrive together share one statement, and each gets all of its rows. It starts only after the last of
 * them has asked, and nothing is kept, so it is as fresh as one of their own.
 */
export function gathered<Key, Row>(run: (db: Database, keys: [Key, ...Key[]]) => Promise<Row[]>) {
  const gathering = new Map<Database, { keys: Key[]; rows: Promise<Row[]> }>();

  return (db: Database, key: Key) => {
    const begun = gathering.get(db);
    if (begun) {
      begun.keys.push(key);
      return begun.rows;
    }
    const keys: [Key, ...Key[]] = [key];
    const close = () => gathering.get(db)?.keys === keys && gathering.delete(db);
    // Under load the wait for a connection is the longer one, and whoever comes during it joins in too.
    const rows = endOfTurn()
      .then(() =>
        db.onOneConnection((held) => {
          close();
          return run(held, keys);
        }),
      )
      .finally(close);
    gathering.set(db, { keys, rows });
    return rows;
  };
}
