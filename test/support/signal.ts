import { button } from './screen';

export const connectionBanner = (page) => button(page, /Open sync$/);

/** Cuts the device off, once the app and what it keeps for a shift are stored on it. */
export async function loseSignal(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
}

export const regainSignal = (page) => page.context().setOffline(false);
