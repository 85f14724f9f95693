import { linkIn } from '@keyround/dev/server/mailbox';
import { expect } from '@playwright/test';
import { siteTime } from '../support/attendance';
import { test } from '../support/browser';
import { installApp } from '../support/installation';
import { addPart, addStartedOrder } from '../support/maintenance';
import {
  button,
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
import { connectionBanner, loseSignal, regainSignal, restartWithNoSignal } from '../support/signal';

async function fillReport(page, description) {
  await goTo(page, '/incidents/new');
  await radio(page, 'Hazard').click();
  await field(page, 'What did you find?').fill(description);
}

async function signIn(server, page, { email }) {
  await server.visitor.call('sendMagicLink', { email });
  await page.goto(linkIn(await server.mailbox.take(email, /^Sign in/)));
  await button(page, /^Continue/).click();
  await expect(button(page, 'Profile')).toBeVisible();
}

async function askToSignOut(page) {
  await goTo(page, '/profile');
  await button(page, 'Sign out').click();
}

async function takePart(page, name, qty) {
  await button(page, 'Add part').click();
  await button(page, /^Part:/).click();
  await sheet(page).getByRole('radio', { name }).click();
  await field(page, 'Quantity').fill(qty);
  await button(sheet(page), 'Save').click();
}

test('a part refused for lack of stock needs attention, and goes after the order is done', async ({
  server,
  openApp,
}) => {
  const place = await server.organization();
  const { admin } = place;
  const technician = await place.add('technician');
  const [bearing, belt] = [await addPart(place), await addPart(place, { name: 'Fan belt' })];
  const { id } = await addStartedOrder(place, technician);
  const page = await openApp(technician);
  await restartWithNoSignal(page, () => server.moveClocks(siteTime('01-12 09:25:30')));
  await expect(connectionBanner(page)).toContainText(/No signal\.\s*Updated 2\d min ago/);

  await record(page, 'Dock door sticks').click();
  await takePart(page, 'Roller bearing', '2');
  await takePart(page, 'Fan belt', '3');
  await button(page, 'Mark done').click();
  await field(page, 'What was done').fill('New bearings');
  await button(sheet(page), 'Mark done').click();
  await expect(connectionBanner(page)).toContainText('3 records saved on this phone');
  await inspect(page, 'no-signal');
  await connectionBanner(page).click();
  await expect(button(page, /^#1001/)).toHaveText([/Roller bearing/, /Fan belt/, /Done/]);
  await inspect(page, 'sync-waiting');

  for (const part of [bearing, belt])
    await admin.call('adjustStock', { id: part.id, delta: -4, reason: 'Count' });
  await regainSignal(page);
  await expect(screen(page).getByRole('alert')).toHaveText([/1 pcs left/, /1 pcs left/]);
  await expect.poll(() => admin.call('getWorkOrder', { id })).toMatchObject({ status: 'done' });
  await inspect(page, 'sync-parked');
  await button(page, 'Discard').last().click();
  await button(page, 'Keep it').click();
  await page.goto('/');
  await expect(connectionBanner(page)).toContainText('2 records need attention');
  await connectionBanner(page).click();
  await button(page, 'Discard').last().click();
  await button(page, 'Discard record').click();
  await expect(screen(page)).not.toContainText('Fan belt');

  await admin.call('adjustStock', { id: bearing.id, delta: 5, reason: 'Delivery' });
  await button(page, 'Try again').click();
  await expect(heading(page, 'Everything is sent')).toBeVisible();
  await inspect(page, 'sync-done');
  expect(Number((await admin.call('getWorkOrder', { id })).cost)).toBe(20);
});

test('a full disk gives no tick, and two tabs share one outbox', async ({ server, openApp }) => {
  const { admin, add } = await server.organization();
  const page = await openApp(await add('guard'));
  await installApp(page);
  await loseSignal(page);
  await fillReport(page, 'Ice on the ramp');
  const freeSpace = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await button(page, 'Send report').click();
  await expect(screen(page)).toContainText('This was not saved');
  await expect(connectionBanner(page)).not.toContainText('saved on this phone');
  await freeSpace.evaluate((free) => free());
  await button(page, 'Send report').click();
  await expect(connectionBanner(page)).toContainText('1 record saved');

  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(connectionBanner(otherTab)).toContainText('1 record saved');
  await fillReport(otherTab, 'Loose cable');
  await button(otherTab, 'Send report').click();
  for (const tab of [page, otherTab]) await expect(connectionBanner(tab)).toContainText('2 records saved');
  await goTo(otherTab, '/inbox');
  await expect(heading(otherTab, 'No connection')).toBeVisible();

  const sent = [];
  page.context().on('requestfinished', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/incidents'))
      sent.push(request.postDataJSON().description);
  });
  await regainSignal(page);
  await expect.poll(async () => (await admin.call('listIncidents')).items).toHaveLength(2);
  for (const tab of [page, otherTab])
    await expect(screen(tab)).not.toContainText(/on this phone|No connection/);
  await expect.poll(() => sent).toEqual(['Ice on the ramp', 'Loose cable']);
});

test('unsent records are hidden from the next person, and readable once their owner is deactivated', async ({
  server,
  openApp,
}) => {
  const { admin, add } = await server.organization();
  const [first, second, supervisor] = await Promise.all([
    add('guard', { name: 'Nadia Greene' }),
    add('guard'),
    add('supervisor'),
  ]);
  const page = await openApp(first);
  await loseSignal(page);
  await fillReport(page, 'Ice on the ramp\nBy the north gate, two metres wide.');
  await takePhoto(page);
  await button(page, 'Send report').click();
  await expect(connectionBanner(page)).toContainText('2 records saved');
  await admin.call('editUser', { id: first.id, active: false });
  await regainSignal(page);
  await button(page, /^2 unsent records/).click();
  await expect(sheet(page)).toContainText(/two metres wide.*12 Jan 2027 09:0/);
  await expect(sheet(page).getByRole('img', { name: 'The record’s photo' }).first()).toBeVisible();
  await inspect(page, 'left-behind');

  await signIn(server, page, second);
  await goTo(page, '/sync');
  await expect(heading(page, 'Everything is sent')).toBeVisible();
  await loseSignal(page);
  await expect(screen(page)).not.toContainText(/Nadia|unsent|Ice/);
  await fillReport(page, 'Loose cable');
  await button(page, 'Send report').click();
  await expect(connectionBanner(page)).toContainText('1 record saved');
  await expect(screen(page)).not.toContainText('Ice on the ramp');
  await askToSignOut(page);
  await expect(sheet(page)).toContainText(/1 record|One record/);
  await button(sheet(page), /^Sign out/).click();
  await expect(field(page, 'E-mail')).toBeVisible();
  await expect(screen(page)).not.toContainText('unsent');

  await regainSignal(page);
  await signIn(server, page, supervisor);
  await goTo(page, '/sync');
  await expect(button(page, /unsent record/)).toHaveText([/^2 unsent records\s*Nadia Greene/]);
  expect((await admin.call('listIncidents')).items).toEqual([]);
});
