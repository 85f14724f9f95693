import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** It has no windows of its own to draw, which makes the tests quicker where it is installed. */
export const HEADLESS_SHELL = 'chromium-headless-shell';

export function findChromium(...preferred: string[]) {
  const onPath = [...preferred, ...PROGRAM_NAMES].flatMap((name) =>
    (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH || onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.');
  return found;
}

// Each new window would otherwise spend a second or two drawing address-bar pop-ups, and start a spare process.
// Chromium reads only the last list, so the rest repeat those of Playwright's own that affect a page.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const LAUNCH_ARGS = ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join()}`];

/**
 * A test's page lives for seconds, so optimizing its code, tidying its heap, giving each service a process and drawing
 * a toolbar cost more than they save. Not for the benchmark, which measures the browser that people have.
 */
export const SHORT_VISIT_ARGS = [
  '--js-flags=--no-maglev --no-turbofan --single-threaded-gc --no-memory-reducer --min-semi-space-size=16 --initial-old-space-size=256',
  '--disable-site-isolation-trials',
  '--in-process-gpu',
  '--kiosk',
  '--enable-features=NetworkServiceInProcess2,CDPScreenshotNewSurface,SkipListAccountsWithoutGaiaCookies',
];
