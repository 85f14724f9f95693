import pg from 'pg';
import { columnParsers } from './columnParsers';

const CONNECT_TIMEOUT_MS = 10_000;
const CONNECTION_LIFETIME_S = 3600;

/** A link that dies without a word would otherwise hold its connection until TCP gives up, a quarter of an hour later. */
const ANSWER_WITHIN_MS = 120_000;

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

/** With an `answerWithinMs` of 0, a statement may take any time. */
export function createPool(
  url: string,
  size: number,
  onError: (error: Error) => void,
  { answerWithinMs = ANSWER_WITHIN_MS } = {},
) {
  const pool = new pg.Pool({
    ...connectionOf(url),
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: answerWithinMs,
    maxLifetimeSeconds: CONNECTION_LIFETIME_S,
    min: 1,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    types: columnParsers,
    pipeline: true,
  });
  // The pool listens only to idle connections, and an unheard error on a busy one ends the process.
  pool.on('error', onError).on('connect', (client) => client.on('error', onError));
  return pool;
}
