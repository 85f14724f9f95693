import { expect } from '@playwright/test';
import { DESKTOP, test } from '../support/browser';
import { addOrder, finishOrder } from '../support/maintenance';
import { staffedWith } from '../support/people';
import { button, goTo, screen, tab } from '../support/screen';
import { recordSignals, tapLatestNotice } from '../support/systemSignals';

test('a notice arrives with its badge and a system notification, opens its record, and can be muted', async ({
  server,
  openApp,
}) => {
  const place = await staffedWith(server, 'technician');
  const { admin, technician } = place;
  const lift = await addOrder(place, { assignee_id: technician.id, title: 'Lift 2 stuck' });
  const page = await openApp(technician);
  await tab(page, 'Inbox (1)').click();
  await expect(button(page, /Lift 2 stuck/)).toBeVisible();
  const signals = await recordSignals(page);
  const door = await addOrder(place, { assignee_id: technician.id });
  await admin.call('commentOnWorkOrder', { id: door.id, note: 'The key is at the front desk' });
  await expect(tab(page, 'Inbox (3)')).toBeVisible();
  expect((await signals()).notices).toEqual(['Work assigned to you', 'New comment']);

  await tapLatestNotice(page);
  await expect(page).toHaveURL(new RegExp(door.id));
  await button(page, 'Back').click();
  await expect(tab(page, 'Inbox (1)')).toBeVisible();
  await goTo(page, `/inbox/work_order/${lift.id}`);
  await expect(page).toHaveURL(new RegExp(`orders/${lift.id}`));
  await button(page, 'Back').click();
  await expect(screen(page)).toContainText('You’re up to date');

  await addOrder(place, { assignee_id: technician.id, title: 'Tap drips' });
  await expect(tab(page, 'Inbox (1)')).toBeVisible();
  await tab(page, 'Work').click();
  await button(page, /^Tap drips/).click();
  await button(page, 'Back').click();
  await tab(page, /^Inbox$/).click();

  await button(page, 'Notifications').click();
  await page.getByRole('switch', { name: 'New comment' }).click();
  await expect(page.getByRole('switch', { name: 'New comment' })).not.toBeChecked();
  expect((await technician.call('getMyInbox')).muted).toEqual(['work_commented']);
});

test('a status change shows in another browser at once, and within 30 s while its socket is blocked', async ({
  server,
  openApp,
}) => {
  const place = await staffedWith(server, 'technician', 'supervisor');
  const { technician, supervisor } = place;
  const order = await addOrder(place, { assignee_id: technician.id });
  const page = await openApp(supervisor, { viewport: DESKTOP, path: `/inbox/work_order/${order.id}` });
  await expect(screen(page)).toContainText('Dock door sticks');
  await technician.call('setWorkOrderStatus', { id: order.id, status: 'in_progress' });
  await technician.call('commentOnWorkOrder', { id: order.id, note: 'Found the cause' });
  await expect(screen(page)).toContainText('In progress');
  await expect(button(page, 'Inbox (1)')).toBeVisible();

  await page.routeWebSocket(/\/live/, (socket) => socket.close());
  await page.reload();
  await expect(screen(page)).toContainText('In progress');
  await expect(async () => {
    await page.clock.runFor(4000);
    await expect(screen(page)).toContainText('Live updates paused', { timeout: 200 });
  }).toPass();
  await finishOrder(technician, order, { note: 'Realigned the track' });
  await expect(screen(page)).not.toContainText('Realigned the track');
  await page.clock.runFor(30_000);
  await expect(screen(page)).toContainText('Realigned the track', { timeout: 5000 });
});
