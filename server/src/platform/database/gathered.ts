import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Database } from './connect';

/**
 * Requests that arrive together share one read, and each gets all of its rows. The read starts only after the last
 * of them has asked, and nothing is kept, so it is as fresh as a read of their own.
 */
export function gathered<Key, Row>(read: (db: Database, keys: Key[]) => Promise<Row[]>) {
  const gathering = new Map<Database, { keys: Key[]; rows: Promise<Row[]> }>();

  function begin(db: Database) {
    const keys: Key[] = [];
    const rows = endOfTurn().then(() => {
      gathering.delete(db);
      return read(db, keys);
    });
    gathering.set(db, { keys, rows });
    return { keys, rows };
  }

  return (db: Database, key: Key) => {
    const { keys, rows } = gathering.get(db) ?? begin(db);
    keys.push(key);
    return rows;
  };
}
