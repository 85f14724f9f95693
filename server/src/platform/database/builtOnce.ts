import type { Database } from './connect';

/** For a long start that all of a busy query's calls have in common. Kysely's builders never change, so they can share it. */
export function builtOnce<Query>(build: (db: Database) => Query) {
  const built = new WeakMap<Database, Query>();
  return (db: Database) => {
    const query = built.get(db) ?? build(db);
    if (!db.isTransaction) built.set(db, query);
    return query;
  };
}
