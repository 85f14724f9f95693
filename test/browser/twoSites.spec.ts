import { expect } from '@playwright/test';
import { addShift, checkIn, putOnShift, siteTime } from '../support/attendance';
import { test } from '../support/browser';
import { addOrder } from '../support/maintenance';
import { button, choose, field, goTo, heading, inspect, radio, screen } from '../support/screen';
import { loseReplyTo, loseSignal } from '../support/signal';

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

  await admin.call('editUser', { id: guard.id, site_ids: [site.id] });
  await expect(screen(page)).toContainText('Guard · Harbour Tower');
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

test('a site can’t be changed after a lost reply, and a supervisor who loses one loses what they had open', async ({
  server,
  openApp,
}) => {
  const { admin, site, add, addSite } = await server.organization();
  const yard = await addSite();
  const supervisor = await add('supervisor', { sites: [site, yard] });
  const earlier = await addOrder({ admin, site });
  const page = await openApp(supervisor, { path: `/work-orders/${earlier.id}` });
  await expect(screen(page)).toContainText('Dock door sticks');

  await goTo(page, '/work-orders/new');
  await field(page, 'Title').fill('Lift 2 is stuck');
  await loseReplyTo(page, '**/api/v1/work-orders');
  await button(page, 'Create work order').click();
  await expect(screen(page)).toContainText('The server did not answer');
  await choose(page, /^Site:/, 'Mill Yard');
  await button(page, 'Create work order').click();
  await expect(screen(page)).toContainText('Put it back to go on');
  await inspect(page, 'site-fixed-by-first-try');
  await choose(page, /^Site:/, 'Harbour Tower');
  await button(page, 'Create work order').click();
  await expect(heading(page, 'Work order 1002')).toBeVisible();

  await admin.call('editUser', { id: supervisor.id, site_ids: [yard.id] });
  await expect(screen(page)).toContainText('not yours to see');
  await expect(screen(page)).not.toContainText('Lift 2');
  await loseSignal(page);
  await goTo(page, `/work-orders/${earlier.id}`);
  await expect(heading(page, 'No connection')).toBeVisible();
});
