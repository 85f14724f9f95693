import { expect } from '@playwright/test';
import { addShift, checkIn, putOnShift, siteTime } from '../support/attendance';
import { test } from '../support/browser';
import { button, field, inspect, radio, screen } from '../support/screen';

test('a guard’s second site gets their report and check-out, in its own time, even once they are moved off it', async ({
  server,
  openApp,
}) => {
  const { admin, site, add, addSite } = await server.organization({ duty_phone: '+1 212 555 0110' });
  const yard = await addSite({ timezone: 'America/Los_Angeles', duty_phone: '+1 213 555 0199' });
  const guard = await add('guard', { sites: [site, yard] });
  await putOnShift(admin, await addShift(admin, yard, '06:00-14:00'), guard);
  await checkIn(guard, yard, server.clock.now());
  const page = await openApp(guard);

  await expect(screen(page)).toContainText('Guard · Mill Yard');
  await button(page, /^Report/).click();
  await radio(page, 'Hazard').click();
  await field(page, 'What did you find?').fill('A smell of gas');
  await button(page, 'Send report').click();
  await expect
    .poll(async () => (await admin.call('listIncidents')).items)
    .toMatchObject([{ site_id: yard.id }]);

  const told = page.waitForResponse(/me\/sites/);
  await admin.call('editUser', { id: guard.id, site_ids: [site.id] });
  await told;
  await server.moveClocks(siteTime('01-12 17:00'));
  await button(page, 'Check out').click();
  await expect(screen(page)).toContainText(/Mill Yard · Day shift.*Inside site area/);
  await button(page, 'Check out').click();
  await expect(screen(page)).toContainText(/Confirmed\s*14:00.*8 h.*On time/);
  await inspect(page, 'checked-out-of-former-site');

  await admin.call('editUser', { id: guard.id, site_ids: [site.id, yard.id] });
  await checkIn(guard, yard, server.clock.now());
  await button(page, 'Done').click();
  await expect(button(page, 'Check out')).toBeVisible();
  await admin.call('signOutUser', { id: guard.id });
  await expect(button(page, /^Call supervisor/)).toContainText('+1 213 555 0199');
});
