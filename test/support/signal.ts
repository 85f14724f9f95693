import { expect } from '@playwright/test';
import { isThorough } from './depth';
import { installApp } from './installation';
import { button } from './screen';

const QUIET_MS = 500;
const traffic = new WeakMap();

export const connectionBanner = (page) => button(page, /Open sync$/);

export function watchTraffic(context) {
  const seen = { inTheAir: new Set(), lastMs: performance.now() };
  const note = (change) => (request) => {
    if (!/\/api\/|\.(js|wasm)$/.test(request.url()) || request.serviceWorker()) return;
    seen.inTheAir[change](request);
    seen.lastMs = performance.now();
  };
  context
    .on('request', note('add'))
    .on('requestfinished', note('delete'))
    .on('requestfailed', note('delete'));
  // The requests of a page that is left are never reported as ended.
  context.on('request', (request) => request.isNavigationRequest() && seen.inTheAir.clear());
  traffic.set(context, seen);
}

/** Waits until the app has asked the server nothing for so long. */
export async function whenQuiet(page, quietMs = QUIET_MS) {
  const seen = traffic.get(page.context());
  seen.lastMs = performance.now();
  await expect
    .poll(() => seen.inTheAir.size === 0 && performance.now() - seen.lastMs > quietMs, { intervals: [30] })
    .toBe(true);
}

/** Cuts the device off, once it has what it keeps for a shift. */
export async function loseSignal(page) {
  await page.getByRole('main').or(page.getByRole('dialog')).first().waitFor();
  await whenQuiet(page);
  await page.context().setOffline(true);
}

/** Cuts the device off, and opens the app afresh from what is stored on it. */
export async function restartWithNoSignal(page, meanwhile = () => {}) {
  await installApp(page);
  await loseSignal(page);
  await meanwhile();
  await page.reload();
}

/** For a journey that is not about restarting: only a thorough run also opens the app afresh. */
export async function goOffline(page, meanwhile = () => {}) {
  if (isThorough) return restartWithNoSignal(page, meanwhile);
  await loseSignal(page);
  await meanwhile();
}

export const regainSignal = (page) => page.context().setOffline(false);

/** The next request to this address reaches the server, and its reply never comes back. */
export const loseReplyTo = (page, address) =>
  page.route(address, (route) => route.fetch().then(() => route.abort()), { times: 1 });
