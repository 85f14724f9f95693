import { test as base, expect } from '@playwright/test';
import { findChromium, HEADLESS_SHELL, LAUNCH_ARGS, SHORT_VISIT_ARGS } from './chromium';
import { createFakeCamera } from './fakeCamera';
import { putOffInstalling } from './installation';
import { watchTraffic } from './signal';
import { storeSession } from './storedSession';
import { SITE_CENTRE, startTestServer } from './testServer';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1440, height: 900 };

/** The built app in Chromium, with a server and database of its own for each test. */
export const test = base.extend({
  camera: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const camera = createFakeCamera();
      await use(camera);
      camera.dispose();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ camera }, use) =>
      use({
        executablePath: findChromium(HEADLESS_SHELL),
        args: [...LAUNCH_ARGS, ...SHORT_VISIT_ARGS, ...camera.launchArgs],
      }),
    { scope: 'worker' },
  ],

  server: async ({ browser }, use) => {
    // Each new connection costs PostgreSQL more than a short test gains from it.
    const server = await startTestServer({ DATABASE_POOL_SIZE: '4' });
    server.clock.letRun();
    await use({
      ...server,
      /** Moves the server's clock and every open browser's together. */
      async moveClocks(instant) {
        server.clock.set(instant);
        await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(instant)));
      },
    });
    await server.stop();
  },

  /** Opens the app on a device of its own: signed in as `person`, or signed out without one. */
  openApp: async ({ browser, server, camera }, use) => {
    const faults = [];
    await use(async (person = null, { path = '/', ...device } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: PHONE,
        locale: 'en-GB',
        // Far from the sites' own zone, which is the only one that may matter.
        timezoneId: 'Asia/Tokyo',
        reducedMotion: 'reduce',
        permissions: ['geolocation', 'camera'],
        geolocation: { latitude: SITE_CENTRE.lat, longitude: SITE_CENTRE.lng, accuracy: 10 },
        ...device,
      });
      watchTraffic(context);
      context.on('weberror', (failure) => faults.push(failure.error().stack));
      context.on('console', (message) => {
        // The browser itself logs each failed request, and Playwright's own script in a printout's sandbox.
        if (
          message.type() === 'error' &&
          !/^(Failed to load resource|WebSocket connection|Blocked script execution in 'about:srcdoc')/.test(
            message.text(),
          )
        )
          faults.push(message.text());
      });
      context.on('request', (request) => {
        if (request.url().startsWith('http') && !request.url().startsWith(server.url))
          faults.push(`Contacted ${request.url()}`);
      });
      await context.clock.setSystemTime(server.clock.now());
      await putOffInstalling(context);
      if (person) await storeSession(context, server, person);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    camera.clear();
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
