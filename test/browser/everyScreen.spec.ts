import { faultStage } from '@keyround/core/incidents/thread';
import { scratchDatabase } from '@keyround/dev/server/databases';
import { loadSample } from '@keyround/dev/server/sample/load';
import { startStage } from '@keyround/dev/server/stage';
import { expect } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base } from '../support/browser';
import { button, inspect } from '../support/screen';
import { planTour, registeredPaths, sampleActor, visit } from '../support/tour';
import { wordingFaults } from '../support/wording';

/** Just before the guard's shift. The sample keeps this machine's time zone. */
const LOADED_AT = new Date('2027-03-17T13:45').toISOString();
const SPANISH_READERS = ['supervisor', 'technician', 'visitor'];
const WIDTHS = [1440, 390, 320];

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const database = await scratchDatabase(process.env.TEMPLATE_DATABASE);
    const filesDir = await mkdtemp(join(tmpdir(), 'keyround-files-'));
    const environment = { DATABASE_URL: database.url, FILES_DIR: filesDir };
    try {
      await loadSample(environment, LOADED_AT);
      const stage = await startStage(LOADED_AT, environment);
      stage.clock.letRun();
      await use(stage);
      await stage.stop();
    } finally {
      await Promise.all([database.drop(), rm(filesDir, { recursive: true })]);
    }
  },
});

async function expectWaitingFor(guard) {
  expect((await guard.call('getMyIncidents')).items.map(faultStage)).toEqual(
    expect.arrayContaining(['being_fixed', 'to_check', 'not_fixed']),
  );
  const { notes, happenings } = await guard.call('getMyHandover');
  expect(notes).toContainEqual(expect.objectContaining({ kind: 'standing', read: true }));
  expect(notes).toContainEqual(expect.objectContaining({ kind: 'handover', read: false }));
  expect(happenings).not.toEqual([]);
}

test.describe.configure({ timeout: 600_000 });

// One test, so that the sample is loaded once.
test('every screen shows the sample organization without a fault', async ({ server, openApp }) => {
  await expectWaitingFor(await sampleActor(server, 'guard'));
  const tour = await planTour(server);
  const toured = new Set(tour.flatMap(({ stops }) => stops.map(({ name }) => name)));
  expect(toured, 'a new screen needs a stop in planTour').toEqual(new Set(Object.keys(registeredPaths)));

  for (const { role, person, stops } of tour) {
    const locale = SPANISH_READERS.includes(role) ? 'es-ES' : 'en-GB';
    const page = await openApp(person, { locale });
    await page.getByRole('main').waitFor();
    for (const [index, stop] of stops.entries()) {
      const width = WIDTHS[Math.floor((index * WIDTHS.length) / stops.length)];
      const colorScheme = index % 2 === 0 ? 'light' : 'dark';
      const name = `${role}-${stop.name}`;
      await test.step(`${name}, ${width} wide, ${colorScheme}, ${locale}`, async () => {
        await page.setViewportSize({ width, height: 844 });
        await page.emulateMedia({ colorScheme });
        await visit(page, stop);
        expect.soft(await button(page, /^(Try again|Reintentar)$/).count(), `failures on ${name}`).toBe(0);
        expect.soft(await wordingFaults(page, locale), `wording on ${name}`).toEqual([]);
        await inspect(page, name);
      });
    }
    await page.context().close();
  }
});
