import type pg from 'pg';
import { DatabaseAway, isConnectionFailure, isOutdatedStatement } from './failures';

const MAX_PREPARED_PER_CONNECTION = 500;

/** In a statement's text, keeps it from being prepared: for one whose best plan depends on its values. */
export const PLAN_EACH_TIME = '/* plan each time */';

export interface Connection {
  query: (text: string, values?: unknown[]) => Promise<pg.QueryResult>;
  release: (discard?: boolean) => void;
}

const asAway = (error: Error) =>
  isConnectionFailure(error) ? new DatabaseAway('The database did not answer.', { cause: error }) : error;

/** Names each statement, so that PostgreSQL parses and plans it once per connection. */
function preparing(client: pg.PoolClient): Connection {
  const names = new Map<string, string>();
  let namesGiven = 0;

  function nameOf(text: string) {
    let name = names.get(text);
    if (!name && names.size < MAX_PREPARED_PER_CONNECTION && !text.includes(PLAN_EACH_TIME))
      names.set(text, (name = `keyround_${namesGiven++}`));
    return name;
  }

  function explain(error: Error) {
    if (!isOutdatedStatement(error)) return asAway(error);
    names.clear();
    return new DatabaseAway('A newer instance has changed a table.', { cause: error });
  }

  /** Statements that are started together leave in one packet. */
  function holdUntilNextTick() {
    const { stream } = client.connection;
    if (stream.writableCorked) return;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }

  return {
    // With pg's own promises, every result stays in memory until the next full collection.
    query: (text, values = []) =>
      new Promise((resolve, reject) => {
        holdUntilNextTick();
        const name = values.length > 0 ? nameOf(text) : undefined;
        client.query({ name, text, values }, (error: Error | null, result) =>
          error ? reject(explain(error)) : resolve(result),
        );
      }),
    // The pool hears of a broken connection only later, and would lend it to whoever waits.
    release: (discard = false) => client.release(discard || client.connection.stream.destroyed),
  };
}

/** Gives the function that takes a connection from the pool. */
export function connectionsOf(pool: pg.Pool) {
  const known = new WeakMap<pg.PoolClient, Connection>();
  return async () => {
    const client = await pool.connect().catch((error: Error) => Promise.reject(asAway(error)));
    if (!known.has(client)) known.set(client, preparing(client));
    return known.get(client) as Connection;
  };
}
