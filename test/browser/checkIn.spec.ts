import { expect } from '@playwright/test';
import { addShift, putOnShift, siteTime } from '../support/attendance';
import { DESKTOP, test } from '../support/browser';
import { button, field, goTo, heading, inspect, screen, sheet } from '../support/screen';
import { regainSignal, goOffline } from '../support/signal';

const standAt = (page, latitude, accuracy = 12) =>
  page.context().setGeolocation({ latitude, longitude: -74, accuracy });

async function guardOnShift(server, siteFields = {}) {
  const organization = await server.organization(siteFields);
  const { admin, site, add } = organization;
  const guard = await add('guard');
  await putOnShift(admin, await addShift(admin, site), guard, '01-13');
  await server.moveClocks(siteTime('01-13 08:15'));
  return { ...organization, guard };
}

test('Acceptance checks 1 and 2: the geofence blocks a check-in, and one at 08:15 is late', async ({
  server,
  openApp,
}) => {
  const { admin, guard } = await guardOnShift(server);
  const page = await openApp(guard);
  await standAt(page, 40.0003, 80);
  await button(page, 'Check in').click();
  await expect(screen(page)).toContainText('Waiting for accurate location');
  await inspect(page, 'check-in-waiting');
  await server.moveClocks(siteTime('01-13 08:17'));
  await expect(screen(page)).toContainText('Location is not accurate enough');
  await expect(button(page, 'Try again')).toBeVisible();

  await standAt(page, 40.002698);
  await expect(screen(page)).toContainText('Outside site area (300 m)');
  await expect(button(page, 'Check in')).toBeDisabled();
  await inspect(page, 'check-in-outside');

  await standAt(page, 40.0003);
  await server.moveClocks(siteTime('01-13 08:15'));
  await button(page, 'Check in').click();
  await expect(screen(page)).toContainText(/Checked in\s*Confirmed\s*08:15.*Late/);
  await inspect(page, 'checked-in');
  await button(page, 'Done').click();
  await expect(screen(page)).toContainText('08:00–16:00 · in since 08:15');
  await inspect(page, 'today-checked-in');

  const desk = await openApp(admin, { viewport: DESKTOP });
  await button(desk, '1 late').click();
  await expect(desk.getByRole('checkbox', { name: 'Late: 1' })).toBeChecked();
  await expect(screen(desk).getByRole('row', { name: /Test guard.*08:15.*Late/ })).toBeVisible();
});

test('Acceptance check 3: with the camera denied, a site that needs a selfie blocks the check-in', async ({
  server,
  openApp,
}) => {
  const { admin, guard } = await guardOnShift(server, { selfie_required: true });
  const page = await openApp(guard, { permissions: ['geolocation'], path: '/check-in' });
  await expect(screen(page)).toContainText('This site needs a selfie');
  await expect(screen(page)).toContainText('Allow the camera in the browser’s settings');
  await expect(button(page, 'Check in')).toHaveCount(0);
  await inspect(page, 'check-in-no-camera');

  await page.context().grantPermissions(['geolocation', 'camera']);
  await button(page, 'Try again').click();
  await button(page, 'Check in').click();
  await sheet(page).getByRole('button', { name: /^Take/ }).click();
  await expect(screen(page)).toContainText('Confirmed');
  expect((await admin.call('listAttendance')).items).toMatchObject([
    { selfie_path: expect.stringMatching(/1\.jpg$/), flags: ['browser'] },
  ]);
  await goTo(page, '/my-shifts');
  await button(page, /^Today.*Late/).click();
  await expect(screen(page)).toContainText('From a browser');
  await expect(screen(page).locator('img')).toHaveCount(1);
  await inspect(page, 'stay-with-selfie');
});

test('with no signal the verdict comes at once, and a refused check-in goes on as a claim', async ({
  server,
  openApp,
}) => {
  const { admin, guard, site } = await guardOnShift(server);
  const page = await openApp(guard);
  await expect(heading(page, 'Day shift')).toBeVisible();
  await goOffline(page, () => server.moveClocks(siteTime('01-13 08:20')));
  await admin.call('editSite', { id: site.id, selfie_required: true });

  await button(page, 'Check in').click();
  await expect(screen(page)).toContainText('Inside site area');
  await button(page, 'Check in').click();
  await expect(screen(page)).toContainText(/Saved on this phone.*08:20.*Late/);
  await inspect(page, 'checked-in-offline');
  await button(page, 'Done').click();
  await server.moveClocks(siteTime('01-13 15:00'));
  await button(page, 'Check out').click();
  await expect(screen(page)).toContainText('Inside site area');
  await button(page, 'Check out').click();
  await expect(screen(page)).toContainText('Left early');
  await button(page, 'Done').click();

  await regainSignal(page);
  await button(page, 'Send as a claim').click();
  await expect(screen(page).getByLabel('Time in')).toHaveValue('08:20');
  await field(page, 'Reason').fill('No signal, so I did not know about the selfie');
  await button(page, 'Send claim').click();
  await expect
    .poll(async () => (await admin.call('listStays')).items)
    .toMatchObject([{ in_source: 'claim', out_source: 'device', out_status: 'early_leave' }]);

  await server.moveClocks(siteTime('01-13 15:30'));
  await page.clock.setSystemTime(siteTime('01-13 15:45'));
  await goTo(page, '/today');
  await button(page, /^Check in/).click();
  await expect(screen(page)).toContainText('Inside site area');
  await button(page, 'Check in').click();
  await button(sheet(page), /^Take/).click();
  await button(page, 'Send as a claim').click();
  await screen(page).getByLabel('Time in').fill('15:30');
  await field(page, 'Reason').fill('My phone’s clock is fast');
  await button(page, 'Send claim').click();
  await expect(screen(page)).toContainText('Claim waiting');
  await expect(screen(page)).not.toContainText('Confirmed');
});
