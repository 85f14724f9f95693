import { expect } from '@playwright/test';
import { button } from './screen';

const QUIET_MS = 500;
const traffic = new WeakMap();

export const connectionBanner = (page) => button(page, /Open sync$/);

export function watchTraffic(context) {
  const seen = { inTheAir: new Set(), lastMs: performance.now() };
  const note = (change) => (request) => {
    if (!request.url().includes('/api/')) return;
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

/** Cuts the device off, once the app and what it keeps for a shift are stored on it. */
export async function loseSignal(page) {
  const seen = traffic.get(page.context());
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.getByRole('main').or(page.getByRole('dialog')).first().waitFor();
  seen.lastMs = performance.now();
  await expect
    .poll(() => seen.inTheAir.size === 0 && performance.now() - seen.lastMs > QUIET_MS, { intervals: [100] })
    .toBe(true);
  await page.context().setOffline(true);
}

export const regainSignal = (page) => page.context().setOffline(false);
