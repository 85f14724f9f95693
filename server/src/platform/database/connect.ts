import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { promisify } from 'node:util';
import pg from 'pg';
import { columnParsers } from './columnParsers';
import { DatabaseAway, isConnectionFailure, isOutdatedStatement } from './failures';
import type { DB } from './schema.generated';

export type Database = Kysely<DB>;

const CONNECT_TIMEOUT_MS = 10_000;
const CONNECTION_LIFETIME_S = 3600;
const MAX_PREPARED_PER_CONNECTION = 500;

/** In a statement's text, keeps it from being prepared: for one whose best plan depends on its values. */
export const PLAN_EACH_TIME = '/* plan each time */';

const SESSION_OPTIONS = [
  // `columnParsers` reads instants in this form.
  '-c TimeZone=UTC -c DateStyle=ISO',
  // Compiling a short query takes far longer than running it.
  '-c jit=off',
  // Frees the rows that an instance had locked when its machine vanished.
  '-c idle_in_transaction_session_timeout=2min',
].join(' ');

/** pg lets an `options` parameter in the address replace ours. Both apply instead, and ours have the last word. */
function connectionOf(url: string) {
  const [address = '', ...query] = url.split('?');
  const parameters = new URLSearchParams(query.join('?'));
  const options = `${parameters.get('options') ?? ''} ${SESSION_OPTIONS}`.trim();
  parameters.delete('options');
  return { connectionString: parameters.size > 0 ? `${address}?${parameters.toString()}` : address, options };
}

export function createPool(url: string, size: number, onError: (error: Error) => void) {
  const pool = new pg.Pool({
    ...connectionOf(url),
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    maxLifetimeSeconds: CONNECTION_LIFETIME_S,
    min: 1,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    types: columnParsers,
  });
  // The pool listens only to idle connections, and an unheard error on a busy one ends the process.
  pool.on('error', onError).on('connect', (client) => client.on('error', onError));
  return pool;
}

function markIfAway(error: unknown): never {
  throw isConnectionFailure(error)
    ? new DatabaseAway('The database did not answer.', { cause: error })
    : error;
}

/** Names each statement, so that PostgreSQL parses and plans it once per connection. */
function preparing(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>();
  let namesGiven = 0;
  // With pg's own promises, every result stays in memory until the next full collection.
  const send = promisify<pg.QueryConfig, pg.QueryResult>((statement, done) => client.query(statement, done));

  function onFailure(error: unknown) {
    if (!isOutdatedStatement(error)) return markIfAway(error);
    names.clear();
    throw new DatabaseAway('A newer instance has changed a table.', { cause: error });
  }

  function query(text: string, values: unknown[] = []) {
    const isNew = values.length > 0 && !names.has(text);
    if (isNew && names.size < MAX_PREPARED_PER_CONNECTION && !text.includes(PLAN_EACH_TIME)) {
      names.set(text, `keyround_${namesGiven++}`);
    }
    return send({ name: names.get(text), text, values }).catch(onFailure);
  }
  // Kysely asks for a cursor only to stream, which nothing here does.
  return { query: query as never, release: (discard) => client.release(discard) };
}

export function createDatabase(pool: pg.Pool): Database {
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  async function connect() {
    const client = await pool.connect().catch(markIfAway);
    const prepared = clients.get(client) ?? preparing(client);
    clients.set(client, prepared);
    return prepared;
  }
  return new Kysely({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
  });
}
