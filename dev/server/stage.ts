import type { Instant } from '@keyround/core/values/time';
import { realAdapters } from '@keyround/server/platform/realAdapters';
import { readSettings } from '@keyround/server/platform/settings';
import { createServer } from '@keyround/server/server';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Actor } from './actor';
import { freePort } from './freePort';
import { startMailbox } from './mailbox';
import { movableClock } from './movableClock';
import { recordingPush } from './recordingPush';
import { sheetReader } from './unbuiltReader';

const JOB_POLL_MS = 15;

/** Nothing played here has to outlive a crash of PostgreSQL. */
const withoutWaitingForDisk = (url: string) =>
  `${url}${url.includes('?') ? '&' : '?'}options=${encodeURIComponent('-c synchronous_commit=off')}`;

/** The real server, with a loopback mailbox and a clock that is moved by hand. Tests and the sample data play on it. */
export async function startStage(
  now: Instant,
  environment: { DATABASE_URL: string; FILES_DIR: string } & NodeJS.ProcessEnv,
) {
  const mailbox = await startMailbox();
  const clock = movableClock(now);
  const push = recordingPush(clock);
  const port = environment.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const settings = readSettings({
    PORT: port,
    PUBLIC_URL: url,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Keyround <keyround@example.com>',
    LOG_LEVEL: 'error',
    // Months of work pass in one real minute here.
    RATE_LIMIT_PER_MINUTE: '0',
    ...environment,
    DATABASE_URL: withoutWaitingForDisk(environment.DATABASE_URL),
  });
  const server = await createServer(settings, { ...realAdapters(settings), clock, push, sheetReader });
  await server.start({ scheduleSweeps: false });
  const { db } = server.newContext();

  return {
    url,
    settings,
    clock,
    mailbox,
    push,
    db,
    newContext: server.newContext,
    /** Has no token. */
    visitor: new Actor(url),
    /** Runs a sweep now, as its schedule would. */
    sweep(name: string) {
      const sweep = server.sweeps[name];
      if (!sweep) throw new Error(`There is no sweep named ${name}.`);
      return sweep.run(server.newContext());
    },
    /** Resolves when every queued job has been tried, so that all mail has arrived. */
    async jobsDone() {
      const waiting = sql`select 1 from graphile_worker.jobs where attempts = 0 or locked_at is not null limit 1`;
      while ((await waiting.execute(db)).rows.length > 0) await sleep(JOB_POLL_MS);
    },
    async stop() {
      await server.stop();
      await mailbox.stop();
    },
  };
}

export type Stage = Awaited<ReturnType<typeof startStage>>;
