import { MINUTE_MS, plusMs, SECOND_MS } from '@keyround/core/values/time';
import { expect } from '@playwright/test';
import { checkIn } from '../support/attendance';
import { DESKTOP, test } from '../support/browser';
import { installApp } from '../support/installation';
import { addRoute, startWalk } from '../support/patrols';
import { button, field, heading, inspect, screen, sheet, tab } from '../support/screen';
import { loseSignal, regainSignal } from '../support/signal';
import { recordSignals } from '../support/systemSignals';

const sosButton = (within) => button(within, 'SOS: hold for 3 seconds');
const NEAR_THE_DOCK = { latitude: 39.9998, longitude: -73.9996, accuracy: 15 };

async function nightShift(server) {
  const place = await server.organization({ duty_phone: '+1 212 555 0110' });
  const [guard, supervisor] = await Promise.all([
    place.add('guard', { name: 'Nadia Greene' }),
    place.add('supervisor', { name: 'Sofía Ortega' }),
    place.admin.call('editOrganization', { id: place.id, emergency_phone: '911' }),
  ]);
  return { ...place, guard, supervisor };
}

test('Acceptance check 11: a held SOS reaches the supervisor, and acknowledging stops the re-sends', async ({
  server,
  openApp,
}) => {
  const place = await nightShift(server);
  const { guard, supervisor, site } = place;
  const { route, checkpoints } = await addRoute(place, { names: ['Car park, B1', 'Roof'] });
  await (await startWalk(guard, route, server.clock.now())).scan(checkpoints[0], server.clock.now());
  await checkIn(await place.add('technician', { name: 'Tomasz Wren' }), site, server.clock.now());
  const [phone, desk] = await Promise.all([
    openApp(guard, { geolocation: NEAR_THE_DOCK }),
    openApp(supervisor),
  ]);
  const [onPhone, onDesk] = await Promise.all([phone, desk].map(recordSignals));
  async function pushesAfter(ms) {
    await server.moveClocks(plusMs(server.clock.now(), ms));
    await server.sweep('sendDueAlerts');
    return server.push.sends.filter(({ userIds }) => userIds.includes(supervisor.id));
  }

  // A screen reader's click has no pointer behind it.
  await sosButton(phone).dispatchEvent('click');
  await expect(button(sheet(phone), 'Send SOS')).toBeVisible();
  await button(phone, 'Cancel').click();

  await sosButton(phone).hover();
  await phone.clock.pauseAt(plusMs(server.clock.now(), 3 * SECOND_MS));
  await phone.mouse.down();
  await phone.clock.runFor(2900);
  await expect(phone.getByText('Keep holding… 1')).toBeVisible();
  await phone.mouse.up();
  await phone.clock.runFor(500);
  await expect(phone.getByText('Not sent. Hold for 3 s.')).toBeVisible();
  expect((await supervisor.call('listAlerts')).items).toEqual([]);
  await phone.mouse.down();
  await phone.clock.runFor(3000);
  await phone.mouse.up();
  await phone.clock.resume();

  await expect(heading(phone, /^Sent$/)).toBeVisible();
  await expect(button(phone, /^Call supervisor/)).toContainText('+1 212 555 0110');
  await expect(heading(desk, 'Nadia Greene needs help')).toBeVisible();
  for (const fact of ['last scan Car park, B1', 'Position: just now · ±15 m', '1 other on site now'])
    await expect(sheet(desk)).toContainText(fact);
  await expect.poll(onDesk).toEqual({ ringing: true, notices: ['SOS: Nadia Greene needs help'] });
  await inspect(desk, 'sos-takeover');

  expect(await pushesAfter(2 * MINUTE_MS)).toHaveLength(2);
  await button(desk, 'Acknowledge').click();
  await expect(heading(phone, 'Acknowledged by Sofía Ortega')).toBeVisible();
  expect((await supervisor.call('listAlerts')).items).toMatchObject([{ status: 'acknowledged' }]);
  expect(await pushesAfter(4 * MINUTE_MS)).toHaveLength(2);
  await expect.poll(onDesk).toMatchObject({ ringing: false });
  expect(await onPhone()).toEqual({ ringing: false, notices: [] });
  await inspect(phone, 'sos-acknowledged');

  await button(phone, 'I’m safe').click();
  await expect(sheet(desk)).toContainText('Nadia Greene says “I’m safe”');
  await button(desk, 'Back to the app').click();
  await button(desk, 'SOS from Nadia Greene · Acknowledged by Sofía Ortega').click();
  await button(desk, 'Resolve').click();
  await field(desk, 'What happened').fill('Walked her back to the lobby');
  await button(desk, 'Resolve alert').click();
  await expect(screen(desk).getByRole('listitem').last()).toContainText('Walked her back to the lobby');
  await expect(heading(phone, 'Resolved by Sofía Ortega')).toBeVisible();
});

test('with no signal an SOS says so, offers calls, and keeps them through a forced sign-out', async ({
  server,
  openApp,
}) => {
  const { guard, admin } = await nightShift(server);
  const page = await openApp(guard, { permissions: [] });
  await installApp(page);
  await loseSignal(page);
  await button(page, 'Profile').click();
  await button(page, /^Language/).click();
  await sosButton(sheet(page)).focus();
  // A key that is held down repeats, here until after the screen has changed under it.
  await expect(async () => {
    await page.keyboard.down('Enter');
    await expect(heading(page, 'Not sent')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });
  await page.keyboard.press('Enter');
  await expect(button(page, /^Call supervisor/)).toBeVisible();
  await expect(button(page, /^Text supervisor/)).toBeHidden();

  await server.moveClocks(plusMs(server.clock.now(), 31 * SECOND_MS));
  await page.reload();
  await expect(heading(page, 'Not sent')).toBeVisible();
  await expect(button(page, /^Text supervisor/)).toBeVisible();
  await expect(button(page, /^Call emergency number/)).toContainText('911');
  await inspect(page, 'sos-not-sent');
  await button(sheet(page), 'Back').click();
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('Your SOS has reached nobody');
  await inspect(page, 'sign-out-with-sos');
  await button(page, 'Cancel').click();
  await button(page, 'Your SOS · Not sent').click();
  await regainSignal(page);
  await expect(heading(page, /^Sent$/)).toBeVisible();
  expect((await admin.call('listAlerts')).items).toMatchObject([{ user_id: guard.id, lat: null }]);

  await button(sheet(page), 'Back').click();
  async function holdWhileTheSheetCloses() {
    await button(page, /^Language/).click();
    await sosButton(sheet(page)).hover();
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
    await page.mouse.down();
    await page.clock.runFor(1500);
    await button(sheet(page), 'Close').dispatchEvent('click');
    await page.clock.runFor(1400);
    await expect(heading(page, 'Sending SOS in 1…')).toBeVisible();
  }
  await holdWhileTheSheetCloses();
  await page.mouse.up();
  await page.clock.runFor(500);
  await page.clock.resume();
  await expect(sheet(page)).toBeHidden();
  await holdWhileTheSheetCloses();
  await page.clock.resume();
  await expect(heading(page, /^Sent$/)).toBeVisible();
  await page.mouse.up();
  const [{ id }] = (await admin.call('listAlerts')).items;
  const holds = async () =>
    (await admin.call('getAlert', { id })).timeline.filter(({ kind }) => kind.startsWith('raised'));
  await expect.poll(holds).toHaveLength(2);

  await button(sheet(page), 'Back').click();
  await expect(button(page, 'Your SOS · Sent')).toBeVisible();
  await expect(button(page, 'Call supervisor')).toBeVisible();

  await admin.call('editUser', { id: guard.id, active: false });
  await expect(field(page, 'E-mail')).toBeVisible();
  await page.reload();
  await expect(button(page, /^Call supervisor/)).toContainText('+1 212 555 0110');
});

test('alerts take over on opening the app and over a sheet, several at once, and a drill reports its reach', async ({
  server,
  openApp,
}) => {
  const { admin, guard, supervisor, site, add, addSite } = await nightShift(server);
  const [technician] = await Promise.all([add('technician', { name: 'Tomasz Wren' }), addSite()]);
  const first = await guard.call('raiseAlert', { ...server.stamp(), lat: 40.0003, lng: -74.0002 });
  const second = await technician.call('raiseAlert', server.stamp());
  const page = await openApp(supervisor);
  await expect(page.getByRole('radio')).toHaveText(['Nadia Greene', 'Tomasz Wren']);
  await button(page, 'Acknowledge').click();
  await expect(button(page, 'Next: Tomasz Wren')).toBeVisible();
  await inspect(page, 'sos-several');
  await button(page, 'Next: Tomasz Wren').click();
  await expect(sheet(page)).toContainText('No position');
  for (const { id } of [first, second]) await admin.call('resolveAlert', { id });

  await button(page, 'Profile').click();
  await expect(sosButton(page)).toBeHidden();
  await checkIn(supervisor, site, server.clock.now());
  await expect(sosButton(page)).toBeVisible();
  await button(page, /^Language/).click();

  const office = await openApp(admin, { viewport: DESKTOP });
  await tab(office, 'Alerts').click();
  await expect(screen(office).getByRole('row', { name: /SOS from/ })).toHaveCount(2);
  await button(office, 'Run a drill').click();
  await expect(button(office, /^Mill Yard/)).toContainText('No supervisor · No number');
  await expect(screen(office)).toContainText('This server has no push gateway');
  await inspect(office, 'drill');
  await button(office, 'Send test alert').click();
  await expect(sheet(page)).toContainText('This is a test. Nobody is in danger.');
  await button(page, 'Acknowledge').click();
  await button(page, 'Back to the app').click();
  await expect(page.getByRole('dialog', { name: 'Language' })).toBeVisible();
  await expect(screen(office)).toContainText(
    /Sofía OrtegaOn screen · [\d.]+ sPush · [\d.]+ sE-mail · [\d.]+ s/,
  );

  await sosButton(sheet(page)).dispatchEvent('click');
  await button(page, 'Send SOS').click();
  await expect(heading(page, /^Sent$/)).toBeVisible();
  await guard.call('raiseAlert', server.stamp());
  await expect(button(page, 'SOS from Nadia Greene')).toBeVisible();
  await inspect(page, 'sos-beside-own');
  await button(page, 'SOS from Nadia Greene').click();
  await expect(heading(page, 'Nadia Greene needs help')).toBeVisible();
  await button(page, 'Acknowledge').click();
  await expect(button(page, 'Back to the app')).toBeVisible();
  await button(page, 'Resolve').click();
  await technician.call('raiseAlert', server.stamp());
  await expect(sheet(page)).toContainText('New: SOS from Tomasz Wren');
  await inspect(page, 'sos-while-resolving');
});
