import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { createPool } from '../database/connect';
import type { Feature } from '../feature';

const JOBS_AT_ONCE = 4;

export const sweepsOf = (features: Feature[]) =>
  features.flatMap(({ sweeps = {} }) => Object.entries(sweeps));

/** Runs queued jobs, and the sweeps on their schedule if asked. Returns the way to stop. */
export async function startWorker(features: Feature[], newContext: () => Context, scheduleSweeps: boolean) {
  const { settings, log } = newContext();
  const sweeps = scheduleSweeps ? sweepsOf(features) : [];
  const taskList: TaskList = {};
  for (const [name, job] of features.flatMap(({ jobs = {} }) => Object.entries(jobs))) {
    taskList[name] = (payload) => job(newContext(), payload as never);
  }
  for (const [name, sweep] of sweeps) taskList[name] = async () => void (await sweep.run(newContext()));

  const pool = createPool(settings.DATABASE_URL, JOBS_AT_ONCE, (err) =>
    log.warn({ err }, 'job queue connection lost'),
  );
  const runner = await run({
    pgPool: pool,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(
      // The next sweep is the retry.
      sweeps.map(([task, { everyMinutes }]) => ({
        task,
        match: `*/${everyMinutes} * * * *`,
        options: { maxAttempts: 1, jobKey: task },
      })),
    ),
    logger: new Logger(
      () => (level: string, message) => (level === 'error' ? log.error(message) : log.debug(message)),
    ),
  });
  return async () => {
    await runner.stop();
    await pool.end();
  };
}
