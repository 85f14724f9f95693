import { SECOND_MS } from '@keyround/core/values/time';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const RESTART_PAUSE_MS = SECOND_MS;
const LAST_OUTCOMES_MS = 3 * SECOND_MS;

// Unbatched, the statement that records a job's outcome is never awaited, so a lost connection ends the process.
// Batched, it ends only the runner.
const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

const loggerFor = (log: FastifyBaseLogger) =>
  new Logger(() => (level: string, message, meta) => {
    // Jobs log their own failures.
    if (level !== 'error' || meta?.failure) log.debug(message);
    else log.warn({ err: meta?.error ?? meta?.fatalError ?? message }, 'the job queue met an error');
  });

/** A pool that has failed twice to record outcomes waits for them for ever, and so is never released (0.17.3). */
const whenEnded = (events: WorkerEvents) =>
  new Promise<void>((resolve) => {
    const resolveSoon = () => void setTimeout(resolve, LAST_OUTCOMES_MS).unref();
    events.once('pool:release', () => resolve());
    events.once('pool:gracefulShutdown:complete', resolveSoon);
    events.once('pool:gracefulShutdown:error', resolveSoon);
  });

async function startRunner(options: RunnerOptions, log: FastifyBaseLogger) {
  const events: WorkerEvents = new EventEmitter();
  const id = new Promise<string>((resolve) =>
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id)),
  );
  const ended = whenEnded(events);
  const runner = await run({ ...options, preset, events, noHandleSignals: true, logger: loggerFor(log) });
  // It rejects if it has stopped already.
  const stop = () => void runner.stop().catch(() => {});
  // A runner whose very first query fails keeps that failure, and would never take a job.
  events.once('worker:getJob:error', stop);
  events.once('worker:getJob:empty', () => events.off('worker:getJob:error', stop));
  // Its schedule of sweeps would otherwise outlive it.
  return { id: await id, ended: ended.then(stop), stop };
}

/** A graphile-worker runner that is replaced whenever it gives up. */
export async function keepRunning(options: RunnerOptions, log: FastifyBaseLogger, stopping: AbortSignal) {
  let runner = await startRunner(options, log);
  stopping.addEventListener('abort', () => runner.stop());

  async function replaceUntilStopped() {
    for (await runner.ended; !stopping.aborted; await runner.ended) {
      try {
        await sleep(RESTART_PAUSE_MS);
        runner = await startRunner(options, log);
        if (stopping.aborted) runner.stop();
      } catch (err) {
        log.warn({ err }, 'the job queue could not start again');
      }
    }
  }

  return { currentId: () => runner.id, stopped: replaceUntilStopped() };
}
