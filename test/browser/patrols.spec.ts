import { expect } from '@playwright/test';
import { siteTime } from '../support/attendance';
import { DESKTOP, test } from '../support/browser';
import { addRoute, northOf, startWalk } from '../support/patrols';
import { button, field, heading, inspect, screen, sheet, slideToStart, tab } from '../support/screen';
import { loseReplyTo, regainSignal, restartWithNoSignal } from '../support/signal';

/** New York time on the day that tests start, at 09:00. */
const at = (time) => siteTime(`01-12 ${time}`);

async function guardedSite(server, fields = {}) {
  const place = await server.organization();
  const names = ['Main lobby', 'Loading dock', 'Pump room, B2'];
  const [guard, made] = await Promise.all([
    place.add('guard', { name: 'Nadia Greene' }),
    addRoute(place, { names, apartM: 30, ...fields }),
  ]);
  return { ...place, ...made, guard };
}

const scanning = (server, camera, page) => async (checkpoint, time, answer) => {
  await server.moveClocks(at(time));
  await camera.show(checkpoint.qr_value);
  await expect(screen(page).getByText(answer, { exact: true })).toBeVisible();
};

test('Acceptance check 8: a strict route scanned A, C, B is out of order. Acceptance check 9: 40 minutes is late', async ({
  server,
  openApp,
  camera,
}) => {
  const { admin, guard, checkpoints } = await guardedSite(server, { times: ['09:08', '10:00'] });
  const [A, B, C] = checkpoints;
  await admin.call('editCheckpoint', { id: B.id, instruction: 'Check that the shutter is down and locked.' });
  const page = await openApp(guard);
  const scan = scanning(server, camera, page);
  await expect(screen(page)).toContainText('09:08 · 3 checkpoints · 30 min');
  await inspect(page, 'next-patrol');

  await slideToStart(page, 'Perimeter round');
  await expect(heading(page, 'Main lobby')).toBeVisible();
  await scan(A, '09:02', 'Main lobby scanned');
  await expect(heading(page, 'Loading dock')).toBeVisible();
  await inspect(page, 'patrol-run');
  await scan({ qr_value: 'a poster' }, '09:05', 'That code is not on this route');
  await scan(C, '09:08', 'Pump room, B2 scanned out of order');
  await scan(A, '09:12', 'Main lobby was already scanned');
  await scan(B, '09:19', 'Loading dock scanned');
  camera.clear();
  await button(page, 'Finish patrol').click();
  await expect(screen(page).getByText('Out of order', { exact: true })).toBeVisible();
  await expect(screen(page)).toContainText(/Pump room, B2\s*09:08 · QR[^A-Z]*(GPS · )?out of order/);
  await inspect(page, 'patrol-result');
  await button(page, 'Done').click();

  await server.moveClocks(at('10:00'));
  await tab(page, 'Patrols').click();
  await expect(screen(page)).toContainText('Due now');
  await slideToStart(page, 'Perimeter round');
  await expect(heading(page, 'Main lobby')).toBeVisible();
  await scan(A, '10:05', 'Main lobby scanned');
  await scan(B, '10:20', 'Loading dock scanned');
  await scan(C, '10:40', 'Pump room, B2 scanned');
  await button(page, 'Finish patrol').click();
  await expect(screen(page).getByText('Late', { exact: true })).toBeVisible();

  const walked = async () => (await admin.call('listRuns', { guard_id: guard.id, direction: 'asc' })).items;
  await expect.poll(walked).toMatchObject([
    { scheduled_at: at('09:08'), status: 'out_of_order', suspect: false },
    { scheduled_at: at('10:00'), status: 'late', suspect: false },
  ]);
  const { scans } = await admin.call('getRun', { id: (await walked())[0].id });
  expect(scans.filter((each) => !each.in_order)).toMatchObject([{ checkpoint_id: C.id }]);
});

test('Acceptance check 10: scans made with no signal outlive a restart, and sync once', async ({
  server,
  openApp,
  camera,
}) => {
  const { admin, guard, checkpoints } = await guardedSite(server, { times: ['09:05'], apartM: 0 });
  const [A, B] = checkpoints;
  const page = await openApp(guard);
  await expect(button(page, 'Start Perimeter round')).toBeVisible();
  await restartWithNoSignal(page);

  await slideToStart(page, 'Perimeter round');
  await camera.show(A.qr_value);
  await expect(heading(page, 'Loading dock')).toBeVisible();
  camera.clear();
  await page.goto('/');
  await button(page, 'Continue patrol').click();
  await camera.show(B.qr_value);
  await expect(screen(page).getByText(/QR.* saved on this phone/)).toHaveCount(2);
  await button(page, 'Close camera').click();
  await inspect(page, 'patrol-offline');

  await button(page, 'Finish patrol').click();
  await expect(sheet(page)).toContainText('Not scanned: Pump room, B2.');
  await button(page, 'Keep walking').click();
  await button(page, 'Can’t reach it').click();
  await field(page, 'Reason').fill('Stairwell flooded');
  await button(page, 'Take photo').click();
  await button(sheet(page), 'Take photo').click();
  await expect(sheet(page).getByRole('button', { name: /^Photo 1/ })).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Finish patrol').click();
  await button(page, 'Finish anyway').click();
  await expect(screen(page)).toContainText('1 checkpoint was not scanned.');

  await server.moveClocks(at('09:45'));
  await server.sweep('sweepRuns');
  const [missed] = (await admin.call('listRuns', { status: 'missed' })).items;
  await loseReplyTo(page.context(), '**/scans');
  await regainSignal(page);
  await expect
    .poll(() => admin.call('getRun', { id: missed.id }))
    .toMatchObject({
      status: 'incomplete',
      scans: [{ checkpoint_id: A.id, lat: 40 }, { checkpoint_id: B.id }],
      skips: [{ reason: 'Stairwell flooded', photos: [{}] }],
    });
  await expect(screen(page)).not.toContainText(/saved on this phone/i);
  expect(await server.db.selectFrom('patrol_scans').select('id').execute()).toHaveLength(2);
});

test('a patrol cannot be started with location refused', async ({ server, openApp }) => {
  const { admin, guard } = await guardedSite(server);
  const page = await openApp(guard, { permissions: ['camera'] });
  await button(page, 'Start Perimeter round').press('Enter');
  await button(page, 'Start patrol').click();
  await expect(screen(page).getByRole('alert')).toContainText('Allow location to go on');
  expect((await admin.call('listRuns')).items).toEqual([]);
});

test('an admin builds a route, and reads why a round on it is suspect', async ({
  server,
  openApp,
  camera,
}) => {
  const { admin, site, add } = await server.organization();
  const gate = await admin.call('createCheckpoint', {
    site_id: site.id,
    name: 'North gate',
    ...northOf(site, 90),
  });
  const page = await openApp(admin, { viewport: DESKTOP, path: '/routes' });
  await button(page, 'Create first route').click();
  await field(page, 'Name').fill('Night round');
  await button(page, 'Save route').click();
  await expect(screen(page)).toContainText('Choose at least 1.');

  await button(page, 'New checkpoint').click();
  await field(page, 'Name').fill('Main lobby');
  await field(page, 'Instruction for the guard').fill('Try both street doors.');
  await button(page, 'Use my position').click();
  await expect(field(page, 'Coordinates')).toHaveValue('40.000000, -74.000000');
  await field(page, 'NFC tag').fill('04:0a:1b');
  await camera.show('OLD-SYSTEM-7');
  await button(page, 'Scan a tag or code').click();
  await expect(field(page, 'Other QR code or barcode')).toHaveValue('OLD-SYSTEM-7');
  await inspect(page, 'checkpoint-labels');
  await button(page, 'Save checkpoint').click();

  await button(page, 'Choose checkpoints').click();
  for (const name of ['North gate', 'Main lobby']) await sheet(page).getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  await button(page, 'Move Main lobby earlier').click();
  await button(page, 'Add times').click();
  await page.getByRole('radio', { name: 'Every 3 h' }).click();
  await page.getByLabel('First round').fill('22:00');
  await page.getByLabel('Until').fill('04:00');
  await button(page, 'Add').click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await button(page, 'Save route').click();
  await expect(screen(page)).toContainText('01:00, 04:00, 22:00');
  await button(page, /^1\. Main lobby/).click();
  await expect(button(page, 'Bind NFC tag')).toBeVisible();

  const [route] = (await admin.call('listRoutes')).items;
  expect(route.weekdays).toEqual([1, 2, 3, 4, 5, 6]);
  const lobby = await admin.call('getCheckpoint', { id: route.checkpoint_ids[0] });
  expect(lobby).toMatchObject({ nfc_uid: '040A1B', barcode: 'OLD-SYSTEM-7' });
  const guard = await add('guard', { name: 'Marcus Bell' });
  await server.moveClocks(at('22:10'));
  const { scan, finish } = await startWalk(guard, route, at('22:01'));
  await scan(lobby, at('22:02'), { ...northOf(site, 3000), accuracy_m: 12 });
  await scan(gate, at('22:02:02'));
  await finish(at('22:09'));
  await tab(page, 'Patrols').click();
  await expect(screen(page).getByRole('row', { name: /Night round.*Marcus Bell.*Suspect/ })).toBeVisible();
  await button(page, /^Night round/).click();
  await expect(screen(page)).toContainText('Main lobby was scanned from 3 km away.');
  await expect(screen(page)).toContainText(
    'North gate was scanned 2 s after Main lobby, which is 90 m from it.',
  );
});
