import { SECOND_MS } from '@keyround/core/values/time';
import { parseCronItems, type Task, type TaskList } from 'graphile-worker';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { createPool } from '../database/pool';
import { DAILY, type Feature, type Sweep } from '../feature';
import { keepRunning } from './runner';
import { tendQueue } from './tendQueue';

const JOBS_AT_ONCE = 4;
const TEND_EVERY_MS = 3 * SECOND_MS;
/** A pile of mail for a server that hangs must not hold up the news of a missed patrol. */
const AHEAD_OF_JOBS = -10;

export const sweepsOf = (features: Feature[]) =>
  features.flatMap(({ sweeps = {} }) => Object.entries(sweeps));

const cronItemOf = ([task, { everyMinutes }]: [string, Sweep]) => ({
  task,
  match: everyMinutes === DAILY ? '17 3 * * *' : `*/${everyMinutes} * * * *`,
  // The next sweep is the retry.
  options: { maxAttempts: 1, jobKey: task, priority: AHEAD_OF_JOBS },
});

/** Runs queued jobs, and the sweeps on their schedule if asked. Returns the way to stop. */
export async function startWorker(features: Feature[], newContext: () => Context, scheduleSweeps: boolean) {
  const { settings, log, db } = newContext();
  const sweeps = scheduleSweeps ? sweepsOf(features) : [];

  const asTask =
    (work: (ctx: Context, payload: never) => Promise<unknown>): Task =>
    async (payload, { job }) => {
      try {
        await work(newContext(), payload as never);
      } catch (err) {
        log.error({ err, job: job.task_identifier, jobId: job.id, attempt: job.attempts }, 'a job failed');
        // The queue stores and logs the message, and the real one may quote a value.
        throw new Error('See the log.', { cause: err });
      }
    };
  const taskList: TaskList = {};
  for (const [name, job] of features.flatMap(({ jobs = {} }) => Object.entries(jobs)))
    taskList[name] = asTask(job);
  for (const [name, sweep] of sweeps) taskList[name] = asTask((ctx) => sweep.run(ctx));

  const pgPool = createPool(settings.DATABASE_URL, JOBS_AT_ONCE, (err) =>
    log.warn({ err }, 'job queue connection lost'),
  );
  const stopping = new AbortController();
  const { signal } = stopping;
  const parsedCronItems = parseCronItems(sweeps.map(cronItemOf));
  const runner = await keepRunning(
    { pgPool, concurrency: JOBS_AT_ONCE, taskList, parsedCronItems },
    log,
    signal,
  );

  async function keepTending() {
    while (!signal.aborted) {
      await tendQueue(db, runner.currentId()).catch((err: unknown) =>
        log.warn({ err }, 'the job queue could not be tended'),
      );
      await sleep(TEND_EVERY_MS, undefined, { signal }).catch(() => {});
    }
  }
  const tending = keepTending();

  return async () => {
    stopping.abort();
    await Promise.all([runner.stopped, tending]);
    await pgPool.end();
  };
}
