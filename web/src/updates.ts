import type { Updates } from '@keyround/app/src/domain/updates';
import { afterFirstScreen } from '@keyround/app/src/utils/afterFirstScreen';
import { createSignal } from '@keyround/app/src/utils/signal';

/** A control room's tab stays open for weeks, and browsers look for a new worker only on a load. */
const CHECK_EVERY_MS = 30 * 60_000;

/** Starts the service worker that keeps the app for use with no signal. Plain HTTP and some private windows have none. */
export function keepAppOffline(): Updates | undefined {
  if (!('serviceWorker' in navigator)) return undefined;
  const workers = navigator.serviceWorker;
  const isReady = createSignal(false);

  let hadWorker = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (hadWorker) isReady.set(true);
    hadWorker = true;
  });

  // Registering again also mends a first installation that lost its signal half-way.
  const check = () =>
    void workers
      .register('/service-worker.js')
      .then((worker) => worker.update())
      .catch(() => {});
  void afterFirstScreen.then(check);
  setInterval(check, CHECK_EVERY_MS);
  window.addEventListener('online', check);
  document.addEventListener('visibilitychange', () => document.hidden || check());

  return { isReady, restart: () => window.location.reload() };
}
