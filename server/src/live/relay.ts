import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Context } from '../platform/context';

const CHANNEL = 'keyround_live';
const BATCH_MS = 10;
const RETRY_MS = 1000;
const HEARTBEAT_MS = 10_000;
/** A payload holds under 8000 bytes, and a character takes up to four. */
const PART = /.{1,1900}/gsu;
/** Kept while the database is away. Beyond it the oldest go: sockets are told to refetch when it is back. */
const MAX_WAITING = 10_000;

interface Hearing<Message> {
  onMessage: (message: Message) => void;
  /** Listening was interrupted, so messages may have been missed. */
  onGap: () => void;
}

/**
 * Carries messages to every instance: to this one at once, and to the others by NOTIFY. That is sent in batches and
 * outside the writes' transactions, which would otherwise queue for PostgreSQL's one notification lock.
 */
export function createRelay<Message>({ db, settings, log }: Context, { onMessage, onGap }: Hearing<Message>) {
  const self = randomUUID();
  const stopping = new AbortController();
  const { signal } = stopping;
  const pause = (ms: number) => sleep(ms, undefined, { signal }).catch(() => {});
  let waiting: Message[] = [];
  let sending: Promise<void> | undefined;
  let listening: Promise<void> | undefined;

  /** One transaction's notifications arrive together and in order. Numbering stops equal ones being folded. */
  function notify(batch: Message[]) {
    const parts = JSON.stringify(batch).match(PART) ?? [];
    const payloads = parts.map((part, index) => `${self} ${parts.length - index - 1} ${part}`);
    return sql`select pg_notify(${CHANNEL}, part) from unnest(${payloads}::text[]) as part`.execute(db);
  }

  async function sendWaiting() {
    while (waiting.length > 0) {
      await pause(BATCH_MS);
      const batch = waiting;
      waiting = [];
      try {
        await notify(batch);
      } catch (err) {
        log.warn({ err }, 'live events could not be passed on');
        if (!signal.aborted) waiting = [...batch, ...waiting].slice(-MAX_WAITING);
        await pause(RETRY_MS);
      }
    }
    sending = undefined;
  }

  function reader() {
    let text = '';
    return ({ payload = '' }: pg.Notification) => {
      const [, sender = self, partsToCome, part] = /^(\S+) (\d+) (.*)$/s.exec(payload) ?? [];
      if (sender === self) return;
      text += part;
      if (partsToCome !== '0') return;
      const batch = JSON.parse(text) as Message[];
      text = '';
      for (const message of batch) onMessage(message);
    };
  }

  async function listenUntilLost(onListening: () => void) {
    const client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      application_name: CHANNEL,
      connectionTimeoutMillis: HEARTBEAT_MS,
      query_timeout: HEARTBEAT_MS,
    });
    const lost = new AbortController();
    const giveUp = () => lost.abort();
    signal.addEventListener('abort', giveUp);
    client.on('error', giveUp).on('notification', reader());
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      onListening();
      // A connection that only listens never learns that the network has dropped it.
      for (;;) {
        await sleep(HEARTBEAT_MS, undefined, { signal: lost.signal });
        await client.query('select 1');
      }
    } catch (err) {
      if (!signal.aborted) log.warn({ err }, 'live events connection lost');
    }
    signal.removeEventListener('abort', giveUp);
    await client.end();
  }

  async function keepListening(onTried: () => void) {
    while (!signal.aborted) {
      await listenUntilLost(() => {
        onTried();
        onGap();
      });
      onTried();
      await pause(RETRY_MS);
    }
  }

  return {
    start: () => new Promise<void>((resolve) => void (listening = keepListening(resolve))),
    publish(message: Message) {
      onMessage(message);
      waiting.push(message);
      sending ??= sendWaiting();
    },
    async stop() {
      stopping.abort();
      await Promise.all([sending, listening]);
    },
  };
}
