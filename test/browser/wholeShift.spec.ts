import { expect } from '@playwright/test';
import { addAsset } from '../support/assets';
import { addShift, putOnShift, siteTime } from '../support/attendance';
import { test } from '../support/browser';
import { addOrder, addPart } from '../support/maintenance';
import { addRoute } from '../support/patrols';
import {
  button,
  field,
  goTo,
  heading,
  radio,
  record,
  screen,
  sheet,
  tab,
  takePhoto,
} from '../support/screen';
import { connectionBanner, regainSignal, restartWithNoSignal } from '../support/signal';

const onTheDay = (time) => siteTime(`01-12 ${time}`);
/** Clocks run on during a step, so a record falls somewhere in its minute. */
const within = (time) => expect.stringContaining(onTheDay(time).slice(0, 16));

/** A 10:00–18:00 shift at a site that asks for a selfie. The phone's only signal is at 09:00, on the first screen. */
async function shiftFor(server, role) {
  const place = await server.organization({ selfie_required: true, duty_phone: '+1 212 555 0110' });
  const person = await place.add(role);
  await putOnShift(place.admin, await addShift(place.admin, place.site, '10:00-18:00'), person);
  const pump = await addAsset(place, { code: 'PUMP-01' });
  return { ...place, person, pump, itIs: (time) => server.moveClocks(onTheDay(time)) };
}

async function punch(page, label) {
  await tab(page, 'Today').click();
  await button(page, label).click();
  await expect(screen(page)).toContainText('Inside site area');
  await button(page, label).click();
  if (label === 'Check in') await button(sheet(page), /^Take/).click();
  await expect(screen(page)).toContainText(/Saved on this phone.*On time/);
  await button(page, 'Done').click();
}

async function reportHazard(page, description) {
  await button(page, /^Report/).click();
  await radio(page, 'Hazard').click();
  await field(page, 'What did you find?').fill(description);
  await takePhoto(page);
  await button(page, 'Send report').click();
  await expect(page).not.toHaveURL(/incidents\/new/);
}

async function scanAsset(page, camera, asset) {
  await camera.show(asset.label_url);
  await button(page, 'Scan').click();
  await expect(heading(page, asset.name).first()).toBeVisible();
  camera.clear();
}

async function raiseSos(page) {
  await button(page, /^SOS: hold/).hover();
  await page.mouse.down();
  await expect(heading(page, 'Not sent')).toBeVisible();
  await page.mouse.up();
  await expect(button(page, /^Call supervisor/)).toContainText('+1 212 555 0110');
}

/** The signal comes back badly: the first reply to each of these kinds of record is lost. */
async function reconnect(page) {
  const lost = new Set();
  await page.route(/\/(attendance|scans|parts|alerts)$/, async (route, request) => {
    const kind = request.url().split('/').at(-1);
    if (request.method() !== 'POST' || lost.has(kind) || !request.postData()?.startsWith('{'))
      return route.fallback();
    const response = await route.fetch();
    if (!response.ok()) return route.fulfill({ response });
    lost.add(kind);
    await route.abort();
  });
  await regainSignal(page);
}

/** Each upload of a check-in hangs until the function that this gives is called. */
async function stallSelfies(page) {
  let letThrough;
  const stall = new Promise((resolve) => (letThrough = resolve));
  await page.route(/\/attendance$/, async (route, request) => {
    if (request.headers()['content-type']?.startsWith('multipart/')) await stall;
    await route.fallback();
  });
  return letThrough;
}

async function expectCommonRecords({ admin }) {
  const itemsOf = (list) => async () => (await admin.call(list)).items;
  await expect.poll(itemsOf('listAttendance'), { timeout: 60_000 }).toMatchObject([
    { type: 'out', at: within('18:00'), status: 'on_time' },
    { type: 'in', at: within('09:58'), status: 'on_time', selfie_path: expect.stringMatching(/1\.jpg$/) },
  ]);
  await expect
    .poll(itemsOf('listIncidents'))
    .toMatchObject([{ at: within('11:15'), photo_paths: [expect.any(String)] }]);
  await expect.poll(itemsOf('listAlerts')).toMatchObject([{ at: within('18:05'), status: 'active' }]);
}

async function expectNothingLeft(page) {
  await expect(heading(page, /^Sent$/)).toBeVisible();
  await goTo(page, '/sync');
  await expect(page.getByText('Everything is sent')).toBeAttached();
}

test('a guard works a whole shift with no signal, and the missed run becomes completed', async ({
  server,
  openApp,
  camera,
}) => {
  const shift = await shiftFor(server, 'guard');
  const { admin, itIs } = shift;
  const { checkpoints } = await addRoute(shift, { names: ['Main lobby', 'Pump room'], times: ['11:00'] });
  const page = await openApp(shift.person);
  async function scan({ qr_value, name }, time) {
    await itIs(time);
    await camera.show(qr_value);
    await expect(screen(page)).toContainText(`${name} scanned`);
    camera.clear();
  }

  await restartWithNoSignal(page, () => itIs('09:58'));
  await punch(page, 'Check in');

  await itIs('11:05');
  await button(page, 'Start Perimeter round').press('Enter');
  await button(page, 'Start patrol').click();
  await expect(heading(page, 'Main lobby')).toBeVisible();
  await scan(checkpoints[0], '11:10');
  await itIs('11:15');
  await reportHazard(page, 'Oil on the stairs');
  await page.reload();
  await scan(checkpoints[1], '11:20');
  await itIs('11:31');
  await button(page, 'Finish patrol').click();
  await expect(screen(page)).toContainText(/Completed.*Saved on this phone/);
  await button(page, 'Done').click();

  await tab(page, 'Today').click();
  await scanAsset(page, camera, shift.pump);
  await itIs('18:00');
  await goTo(page, '/');
  await punch(page, 'Check out');
  await expect(connectionBanner(page)).toContainText('8 records saved on this phone');
  await itIs('18:05');
  await raiseSos(page);

  await itIs('18:30');
  await server.sweep('sweepRuns');
  const { items: missed } = await admin.call('listRuns', { status: 'missed' });
  expect(missed).toMatchObject([{ scheduled_at: onTheDay('11:00') }]);
  const letSelfieThrough = await stallSelfies(page);
  await reconnect(page);
  await expect
    .poll(() => admin.call('getRun', { id: missed[0].id }), { timeout: 60_000 })
    .toMatchObject({
      status: 'completed',
      started_at: within('11:05'),
      ended_at: within('11:31'),
      scans: [{ at: within('11:10') }, { at: within('11:20') }],
    });
  expect((await admin.call('listIncidents')).items).toHaveLength(1);
  expect((await admin.call('listAttendance')).items).toEqual([]);
  letSelfieThrough();
  await expectCommonRecords(shift);
  expect(await server.db.selectFrom('patrol_scans').select('id').execute()).toHaveLength(2);
  await expectNothingLeft(page);
});

test('a technician works a whole shift with no signal', async ({ server, openApp, camera }) => {
  const shift = await shiftFor(server, 'technician');
  const { admin, person, pump, itIs } = shift;
  await admin.call('editUser', { id: person.id, labour_rate: 20 });
  const part = await addPart(shift);
  const checklist = [{ kind: 'tick', label: 'Isolate the pump', required: true }];
  const { id } = await addOrder(shift, {
    title: 'Pump leaks',
    asset_id: pump.id,
    assignee_id: person.id,
    checklist,
  });
  const page = await openApp(person);

  await restartWithNoSignal(page, () => itIs('09:58'));
  await punch(page, 'Check in');
  await itIs('11:15');
  await reportHazard(page, 'Oil on the stairs');
  await scanAsset(page, camera, pump);
  await expect(screen(page)).toContainText('PUMP-01');

  await itIs('12:00');
  await goTo(page, '/');
  await record(page, 'Pump leaks').click();
  await button(page, 'Start work').click();
  await expect(button(page, 'Mark done')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Isolate the pump' }).click();
  await button(page, 'Add part').click();
  await button(page, /^Part:/).click();
  await sheet(page).getByRole('radio', { name: 'Roller bearing' }).click();
  await field(page, 'Quantity').fill('2');
  await button(sheet(page), 'Save').click();
  await expect(screen(page)).toContainText(/Cost\D*20\.00/);
  await itIs('14:00');
  await page.reload();
  await button(page, 'Mark done').click();
  await field(page, 'What was done').fill('New bearings');
  await field(page, 'Hours spent').fill('2');
  await button(sheet(page), 'Take photo').click();
  await button(sheet(page), 'Take photo').click();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(sheet(page), 'Mark done').click();
  await expect(screen(page)).toContainText(/Done · Saved on this phone.*Cost\D*60\.00/);
  await button(page, 'Back').click();

  await itIs('18:00');
  await punch(page, 'Check out');
  await itIs('18:05');
  await raiseSos(page);

  await itIs('18:30');
  await reconnect(page);
  await expectCommonRecords(shift);
  await expectNothingLeft(page);
  const order = await admin.call('getWorkOrder', { id });
  expect(order).toMatchObject({ status: 'done', cost: '60.00', completed_at: within('14:00') });
  expect(order.events.flatMap(({ photos }) => photos)).toHaveLength(1);
  expect(Number((await admin.call('getPart', { id: part.id })).qty)).toBe(3);
});
