import { expect } from '@playwright/test';
import { addShift, checkIn, putOnShift, siteTime } from '../support/attendance';
import { test } from '../support/browser';
import { addOrder, addStartedOrder } from '../support/maintenance';
import {
  button,
  choose,
  field,
  goTo,
  heading,
  inspect,
  radio,
  record,
  screen,
  sheet,
  takePhoto,
} from '../support/screen';
import { loseReplyTo, loseSignal, regainSignal } from '../support/signal';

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
  await expect(screen(page)).toContainText('Guard · Mill Yard');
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
  await expect(button(page, 'Site: Harbour Tower')).toBeVisible();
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

test('a technician at another’s site follows an order up, and mends a finish and a check-in that were overtaken', async ({
  server,
  openApp,
}) => {
  const { admin, site, add, addSite } = await server.organization();
  const [technician, yard] = [await add('technician'), await addSite()];
  const checklist = [{ kind: 'pass_fail', label: 'Seal is dry' }];
  const order = await addStartedOrder({ admin, site: yard }, technician, { checklist });
  const roll = await admin.call('startEvacuation', { site_id: yard.id });
  expect(roll.people).toMatchObject([{ user_id: technician.id }]);
  const page = await openApp(technician);
  await loseSignal(page);
  await button(page, 'Check in').click();
  await button(page, 'Check in as unscheduled').click();
  await button(page, 'Done').click();
  const radioed = { user_id: technician.id, site_id: site.id, in_at: siteTime('01-12 08:55') };
  const stay = await admin.call('recordStay', { ...radioed, reason: 'Radioed in' });

  await record(page, 'Dock door sticks').click();
  await radio(page, 'Fail').click();
  await button(page, 'Follow up').click();
  await button(page, 'Create work order').click();
  await expect(screen(page)).toContainText('It has a follow-up order');
  await button(page, 'Mark done').click();
  await field(page, 'What was done').fill('New seal');
  await takePhoto(page);
  await button(sheet(page), 'Mark done').click();
  await button(page, 'Back').click();
  await server.moveClocks(siteTime('01-12 12:00'));
  await button(page, 'Check out').click();
  await expect(screen(page)).toContainText('Inside site area');
  await button(page, 'Check out').click();
  await button(page, 'Done').click();

  await admin.call('correctStay', { id: stay.id, out_at: siteTime('01-12 11:30'), reason: 'Seen leaving' });
  const added = { kind: 'tick', label: 'Lock the hatch', required: true };
  await admin.call('editWorkOrder', { id: order.id, checklist: [...order.checklist, added] });
  await regainSignal(page);
  for (const reason of ['I came at nine', 'I left at noon']) {
    await button(page, 'Send as a claim').click();
    await field(page, 'Reason').fill(reason);
    await button(page, 'Send claim').click();
    await expect(field(page, 'Reason')).toBeHidden();
  }
  await expect
    .poll(async () => (await admin.call('listStays')).items)
    .toMatchObject([{ id: stay.id, open: false, in_claimed: true, out_claimed: true }]);

  await loseSignal(page);
  await record(page, 'Dock door sticks').click();
  await page.getByRole('checkbox', { name: 'Lock the hatch' }).click();
  await expect(screen(page)).toContainText('2 of 2');
  await button(page, 'Mark done').click();
  await expect(field(page, 'What was done')).toHaveValue('New seal');
  await button(sheet(page), 'Mark done').click();
  await expect(screen(page)).toContainText('Done · Saved on this phone');
  await regainSignal(page);
  await expect
    .poll(async () => (await admin.call('getWorkOrder', { id: order.id })).events.at(-1))
    .toMatchObject({ kind: 'done', photos: [{}] });
});
