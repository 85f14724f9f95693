import { identify } from './auth/identify';
import { createFeatures } from './features';
import type { Adapters, Context } from './platform/context';
import { createDatabase } from './platform/database/connect';
import { createPool } from './platform/database/pool';
import { prepareToDrain } from './platform/http/drain';
import { createHttpServer, serveApi } from './platform/http/httpServer';
import { startWorker, sweepsOf } from './platform/jobs/worker';
import type { Settings } from './platform/settings';

/** One instance of Keyround on a migrated database. It serves nothing until `start`. */
export async function createServer(settings: Settings, adapters: Adapters) {
  const features = createFeatures();
  const http = createHttpServer(settings);
  const drain = prepareToDrain(http);
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, (err) =>
    http.log.warn({ err }, 'database connection lost'),
  );
  const shared = { ...adapters, settings, log: http.log, db: createDatabase(pool) };

  const dispatch: Context['dispatch'] = async (ctx, name, event) => {
    for (const { on } of features) if (on?.[name]) await on[name](ctx, event);
  };
  const newContext = (): Context => ({
    now: adapters.clock.now(),
    dispatch,
    afterCommit: (callback) => callback(),
    // Last, because Node 20 gives an object that starts with a spread a shape of its own, which slows every use of it.
    ...shared,
  });

  await serveApi(http, settings, { features, newContext, identify });
  for (const feature of features) await feature.attach?.(http, newContext);

  let stopWorker: (() => Promise<void>) | undefined;
  return {
    http,
    newContext,
    sweeps: Object.fromEntries(sweepsOf(features)),
    /** Whoever moves the clock by hand runs the sweeps by hand too. */
    async start({ scheduleSweeps = true } = {}) {
      stopWorker = await startWorker(features, newContext, scheduleSweeps);
      await http.listen({ host: settings.HOST, port: settings.PORT });
    },
    /** Finishes the requests and jobs under way. */
    async stop() {
      await drain();
      await stopWorker?.();
      await pool.end();
    },
  };
}
