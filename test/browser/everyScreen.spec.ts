import { faultStage } from '@keyround/core/incidents/thread';
import { linkIn } from '@keyround/dev/server/mailbox';
import { loadSample } from '@keyround/dev/server/sample/load';
import { sampleLogin } from '@keyround/dev/server/sample/organization';
import { startStage } from '@keyround/dev/server/stage';
import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { control, expectFinished, visit, whenSettled } from '../support/finishedScreen';
import { devicesIn, looks } from '../support/looks';
import { prepareOutage } from '../support/outage';
import { field } from '../support/screen';
import { loseSignal, regainSignal, whenQuiet } from '../support/signal';
import { newEmail, scratchStores } from '../support/testServer';
import { planTour, registeredPaths, sampleActor, sampleRecords } from '../support/tour';
import { sheetOpeners } from '../support/tourSheets';
import { wordsOf } from '../support/wording';

/** Just before the guard's shift. The sample keeps this machine's time zone. */
const LOADED_AT = new Date('2027-03-17T13:45').toISOString();
/** When their reads fail, these go without a suggestion or a count, and rightly say nothing. */
const ONLY_LOSE_HINTS = ['NewAsset', 'AssetEditor', 'NewPmPlan', 'CopyPmPlan', 'Account'];

/** Clocks tick between two readings of a screen. */
const withoutDigits = (text) => text.replace(/\d/g, '');

const onSample = ({ routineDays }) =>
  test.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    server: async ({}, use) => {
      const stores = await scratchStores();
      try {
        await loadSample(stores.settings, LOADED_AT, routineDays);
        const stage = await startStage(LOADED_AT, stores.settings);
        stage.clock.letRun();
        await use(stage);
        await stage.stop();
      } finally {
        await stores.drop();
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

async function showEach(device, stops, state) {
  for (const stop of stops) {
    await device.nextLook();
    await visit(device.page, stop);
    await expectFinished(device, `${stop.name}-${state}`);
  }
}

async function showOffline(device, stops) {
  await loseSignal(device.page);
  await showEach(device, stops, 'offline');
  await regainSignal(device.page);
  await whenQuiet(device.page);
}

async function showFailingThenFull(device, stop, outage) {
  const { page } = device;
  const retry = control(device, 'common:retry');
  await device.nextLook();
  outage.begin();
  const whileFailing = await visit(page, stop);
  const saysSo = (await retry.count()) > 0;
  if (outage.unanswered.size > 0) await expectFinished(device, `${stop.name}-failing`);
  outage.end();

  // One press may mend several parts of the screen, and so take the other buttons away.
  await expect
    .poll(() => retry.evaluateAll((buttons) => buttons.map((each) => each.click())), { intervals: [150] })
    .toEqual([]);
  // Lesser reads, such as a chip's count, wait for the person's return to the app.
  if (outage.unanswered.size > 0)
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const full = await whenSettled(page, stop.name);
  if (!saysSo && !ONLY_LOSE_HINTS.includes(stop.name))
    expect.soft(withoutDigits(whileFailing), `${stop.name} hides a failure`).toBe(withoutDigits(full));
  await expectFinished(device, `${stop.name}-full`);
}

async function showSheets(device, { name }) {
  const { page, role } = device;
  const dialog = page.getByRole('dialog');
  for (const opener of sheetOpeners[role]?.[name] ?? []) {
    await control(device, opener).first().click();
    await dialog.waitFor();
    await whenSettled(page, opener);
    await expectFinished(device, `${name}-sheet-${opener.replace(/^\w+:|\W/g, '')}`);
    await page.keyboard.press('Escape');
    await dialog.waitFor({ state: 'detached' });
  }
}

test.describe.configure({ timeout: 1_200_000 });

for (const look of looks) {
  // One test, so that the sample is loaded once.
  onSample(look)(`every screen of the sample organization, in ${look.name}`, async ({ server, openApp }) => {
    await expectWaitingFor(await sampleActor(server, 'guard'));
    const tour = planTour(await sampleRecords(server));
    const toured = new Set(tour.flatMap(({ stops }) => stops.map(({ name }) => name)));
    expect(toured, 'a new screen needs a stop in planTour').toEqual(new Set(Object.keys(registeredPaths)));

    const openDevice = devicesIn(look, openApp);
    for (const { role, stops } of tour) {
      const device = await openDevice(role, role === 'visitor' ? null : { email: sampleLogin(role) });
      const { page } = device;
      const inEveryState = stops.filter((stop) => look.showsEveryState(role, stop));
      // First, while the device holds only what it keeps for a shift.
      if (inEveryState.length > 0) await showOffline(device, inEveryState);

      const outage = inEveryState.length > 0 && (await prepareOutage(page, device.language));
      for (const stop of stops) {
        if (inEveryState.includes(stop)) await showFailingThenFull(device, stop, outage);
        else await showEach(device, [stop], 'full');
        expect.soft(page.url()).toContain(stop.endsAt);
        if (inEveryState.includes(stop)) await showSheets(device, stop);
      }
      await page.context().close();
    }
  });

  test(`the screens of an empty organization, in ${look.name}`, async ({ server, openApp }) => {
    const { admin, add } = await server.organization();
    const openDevice = devicesIn(look, openApp);
    for (const { role, stops } of planTour()) {
      const shown = stops.filter((stop) => look.showsEveryState(role, stop));
      if (shown.length === 0) continue;
      const device = await openDevice(role, role === 'admin' ? admin : await add(role));
      await showEach(device, shown, 'empty');
      await device.page.context().close();
    }
  });

  test(`every screen on the way in, in ${look.name}`, async ({ server, openApp }) => {
    const device = await devicesIn(look, openApp)('visitor');
    const { page, language } = device;
    const fill = (label, text) => field(page, wordsOf(label, language)).fill(text);
    async function show(name, action) {
      await control(device, action).waitFor();
      await device.nextLook();
      await whenSettled(page, name);
      await expectFinished(device, name);
      return control(device, action);
    }

    const founder = newEmail();
    await (await show('SignIn', 'auth:signIn')).click();
    await show('SignIn-refused', 'auth:signIn');
    await fill('common:email', founder);
    await control(device, 'auth:mailLink').click();
    await show('Code', 'auth:code.again');
    await page.goto(linkIn(await server.mailbox.take(founder)));
    await (await show('Link', 'auth:link.confirm')).click();
    const create = await show('OrganizationSetup', 'organizations:setup.create');

    const { admin, site } = await server.organization();
    const invite = (email) => admin.call('createInvite', { email, role: 'guard', site_ids: [site.id] });
    await invite(founder);
    await page.reload();
    await (await show('Offers', 'organizations:invited.own')).click();
    await fill('organizations:name', 'Quay Estates');
    await create.click();
    const start = await show('Welcome', 'profile:welcome.start');
    await page.getByRole('textbox').first().fill('Ada Quay');
    await page.getByRole('textbox').last().fill('+1 212 555 0142');
    await start.click();
    await show('FirstSite', 'sites:save');

    const guard = newEmail();
    await invite(guard);
    await page.goto(linkIn(await server.mailbox.take(guard)));
    await show('Invite', 'auth:link.decline');
    await page.goto('/link#token=spent');
    await show('Link-spent', 'auth:link.toApp');
  });
}
