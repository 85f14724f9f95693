import { expect } from '@playwright/test';
import { addAsset } from '../support/assets';
import { DESKTOP, test } from '../support/browser';
import { addOrder, addPart, addStartedOrder } from '../support/maintenance';
import { button, choose, field, goTo, heading, inspect, screen, sheet, tab } from '../support/screen';
import { loseReplyTo, loseSignal, regainSignal } from '../support/signal';

const row = (page, name) => screen(page).getByRole('row', { name });

/** Opens a sheet, fills it in and saves it. */
async function answer(page, opener, values, submit = 'Save') {
  await button(page, opener).click();
  for (const [label, value] of Object.entries(values)) {
    if (label === 'Part') await choose(page, /^Part:/, value);
    else await field(sheet(page), label).fill(value);
  }
  await button(sheet(page), submit).click();
}

test('Acceptance check 5: parts and labour make the cost; Acceptance check 6: the stock runs low', async ({
  server,
  openApp,
}) => {
  const org = await server.organization();
  await addAsset(org, { name: 'Dock door', code: 'DOOR-07' });
  await org.add('technician');
  const page = await openApp(org.admin, { viewport: DESKTOP, path: '/parts' });
  await button(page, 'Create first part').click();
  for (const [label, value] of Object.entries({
    Name: 'Roller bearing',
    SKU: 'BRG-6204',
    'Unit cost': '10',
    'In stock': '5',
    Minimum: '4',
  })) {
    await field(page, label).fill(value);
  }
  await button(page, 'Save part').click();
  await expect(row(page, /Roller bearing/)).toContainText('5 pcs');
  await tab(page, 'Overview').click();
  await expect(button(page, '0 Low-stock parts')).toBeVisible();

  await tab(page, 'Work orders').click();
  await button(page, 'Create first work order').click();
  await button(page, 'Create work order').click();
  await expect(field(page, 'Title')).toHaveAccessibleDescription('This is required.');
  await field(page, 'Title').fill('Dock door sticks');
  await choose(page, /^Asset:/, 'Dock door');
  await button(page, 'Create work order').click();
  await expect(heading(page, 'Work order 1001')).toBeVisible();
  await answer(page, 'Edit labour', {});
  await answer(page, 'Edit labour', { 'Total hours': '2', 'Hourly rate': '20' });
  await answer(page, 'Add part', { Part: 'Roller bearing', Quantity: '6' });
  await expect(field(page, 'Quantity')).toHaveAccessibleDescription(/5 pcs left/);
  await field(page, 'Quantity').fill('2');
  await button(sheet(page), 'Save').click();
  await expect(screen(page)).toContainText(/Cost\D*60\.00/);
  await expect(screen(page).getByText('Changed: Hourly rate')).toHaveCount(1);

  await addOrder(org, { title: 'Annex lights' });
  await tab(page, 'Overview').click();
  await button(page, '1 Low-stock parts').click();
  await expect(row(page, /Roller bearing/)).toContainText(/3 pcs.*Low stock/);
  await expect(button(page, 'Low stock 1')).toBeVisible();
  await button(page, 'Roller bearing').click();
  await loseReplyTo(page, '**/moves');
  await answer(page, 'Adjust stock', { Quantity: '10', Reason: 'Delivery' });
  await expect(sheet(page)).toContainText('The server did not answer');
  await field(page, 'Reason').fill('Delivery 17');
  await button(sheet(page), 'Save').click();
  await expect(sheet(page)).toContainText('Your earlier try was saved after all');
  await inspect(page, 'counted-already');
  await button(sheet(page), 'Close').click();
  await button(page, /^Discard/).click();
  await expect(screen(page)).toContainText(/In stock13 pcs.*Delivery.*Used · #1001.*Opening stock/);

  await tab(page, 'Work orders').click();
  await button(page, 'Title').click();
  await expect(page).toHaveURL(/sort=title/);
  await button(page, 'Assign several').click();
  await button(page, 'All shown').click();
  await choose(page, 'Assign 2', 'Test technician');
  await expect(row(page, /Test technician.*Assigned/)).toHaveText([/^Annex lights/, /^Dock door/]);
});

test('Acceptance check 7: a weekly plan that is due makes one order and moves on 7 days', async ({
  server,
  openApp,
}) => {
  const org = await server.organization();
  await addAsset(org, { name: 'Air handler', code: 'AHU-01', category: 'HVAC' });
  const page = await openApp(await org.add('supervisor'), { viewport: DESKTOP, path: '/plans' });
  await button(page, 'Create first plan').click();
  await field(page, 'Task').fill('Replace flters');
  await choose(page, 'Add a whole category', 'HVAC');
  await page.getByRole('radio', { name: 'Weeks' }).click();
  await button(page, 'Add step').click();
  await field(page, 'What to do or check').fill('Pressure drop');
  await page.getByRole('radio', { name: 'Reading' }).click();
  await field(page, 'Highest').fill('150');
  await field(page, 'Unit').fill('Pa');
  await button(sheet(page), 'Save').click();
  await loseReplyTo(page, '**/pm-plans');
  await button(page, 'Save plan').click();
  await expect(screen(page)).toContainText('The server did not answer');
  await field(page, 'Task').fill('Replace filters');
  await button(page, 'Save plan').click();
  await expect(row(page, /Replace filters/)).toContainText(/Weekly.*Today/);

  await button(page, 'Create now').click();
  await expect(row(page, /Replace filters/)).toContainText('Tue 19 Jan');
  await server.sweep('createDueOrders');
  await button(page, 'Replace filters').click();
  await button(page, 'Pause plan').click();
  await expect(button(page, 'Resume plan')).toBeVisible();
  await button(page, 'Archive plan').click();
  await button(sheet(page), 'Archive plan').click();
  await expect(button(page, 'Restore plan')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Archived').click();
  await expect(row(page, /Replace filters/)).toContainText('Archived');
  await button(page, 'Replace filters').click();
  await button(page, 'Its work orders').click();
  await expect(row(page, /Replace filters.*AHU-01.*Today/)).toHaveCount(1);
  await button(page, 'Replace filters').click();
  await expect(screen(page)).toContainText(/Preventive.*Pressure drop.*At most 150 Pa/);
});

test('a technician works orders to done with no signal', async ({ server, openApp, camera }) => {
  const org = await server.organization();
  const technician = await org.add('technician');
  await org.admin.call('editUser', { id: technician.id, labour_rate: 20 });
  const [pump, part] = [
    await addAsset(org, { code: 'PUMP-01', location: 'Pump room, B2' }),
    await addPart(org),
  ];
  await addStartedOrder(org, technician, { title: 'Tap drips', priority: 'low', due_date: '2027-01-11' });
  const { id } = await addOrder(org, {
    title: 'Pump leaks',
    priority: 'urgent',
    asset_id: pump.id,
    assignee_id: technician.id,
    checklist: [
      { kind: 'tick', label: 'Isolate the pump', required: true },
      { kind: 'pass_fail', label: 'Seal is dry' },
      { kind: 'reading', label: 'Pressure', unit: 'bar', min: 5.5, max: 7 },
    ],
  });
  const page = await openApp(technician);
  await expect(button(page, /#100/)).toHaveText([/^Pump leaks/, /^Tap drips/]);
  await loseSignal(page);

  // Three taps from Today.
  await button(page, /^Tap drips/).click();
  await answer(page, 'Mark done', { 'What was done': 'New washer' }, 'Mark done');
  await expect(screen(page)).toContainText('Done · Saved on this phone');
  await button(page, 'Back').click();
  await tab(page, 'Work').click();

  await button(page, /^Pump leaks/).click();
  await button(page, 'Start work').click();
  await answer(page, 'Put on hold', { Reason: 'Fetching bearings' }, 'Put on hold');
  await button(page, 'Resume work').click();
  await expect(button(page, 'Put on hold')).toBeVisible();
  await answer(page, 'Add part', { Part: 'Roller bearing', Quantity: '3' });
  await answer(page, 'Return part', {});
  await answer(page, 'Add hours', { 'Hours spent': '2' });
  await expect(screen(page)).toContainText(/Cost\D*60\.00/);
  await answer(page, 'Add comment', { Comment: 'The shaft is scared' });
  await answer(page, /^Edit note: The shaft/, { Note: 'The shaft is scored' });
  await expect(screen(page)).toContainText('The shaft is scoredBefore: The shaft is scared');
  await page.getByRole('radio', { name: 'Pass' }).click();
  await answer(page, 'Pressure: Enter reading', { Reading: '4.2' });
  await inspect(page, 'order');
  await button(page, 'Follow up').click();
  await button(page, 'Create work order').click();
  await expect(screen(page)).toContainText('It has a follow-up order');
  await button(page, 'Mark done').click();
  await expect(page.getByRole('alert')).toContainText('Next: Isolate the pump');
  await page.getByRole('checkbox', { name: 'Isolate the pump' }).click();
  await expect(screen(page)).toContainText('3 of 3');
  await button(page, 'Mark done').click();
  await field(page, 'What was done').fill('New bearings');
  const chooser = page.waitForEvent('filechooser');
  await button(sheet(page), 'Choose photo').click();
  await (await chooser).setFiles('dev/device/pictures/plant-room.jpg');
  await expect(button(sheet(page), 'Photo 1 of 1')).toBeVisible();
  await button(sheet(page), 'Mark done').click();
  await expect(button(screen(page), /^Photo 1 of 1.*Not sent yet/)).toBeVisible();

  await goTo(page, '/today');
  await camera.show(pump.label_url);
  await button(page, 'Scan').click();
  await button(page, 'Log work').click();
  await field(page, 'Title').fill('Tighten the gourd');
  await button(page, 'Create work order').click();
  await button(page, 'Edit').click();
  await expect(button(page, /^Asset: .*Booster pump/)).toBeVisible();
  await field(page, 'Title').fill('Tighten the guard');
  await button(page, /^Save/).click();
  await answer(page, 'Mark done', { 'What was done': 'Two bolts', 'Hours spent': '0.25' }, 'Mark done');
  await expect(screen(page)).toContainText(/Done · Saved on this phone.*Cost\D*5\.00/);

  await regainSignal(page);
  await expect(heading(page, 'Work order 1004')).toBeVisible();
  await expect
    .poll(async () =>
      (await org.admin.call('listWorkOrders')).items.map(({ title, status, cost }) => [
        title,
        status,
        Number(cost),
      ]),
    )
    .toEqual([
      ['Tighten the guard', 'done', 5],
      ['Failed check: Pressure', 'assigned', 0],
      ['Pump leaks', 'done', 60],
      ['Tap drips', 'done', 0],
    ]);
  await expect
    .poll(async () => (await org.admin.call('getWorkOrder', { id })).events.at(-1).photos.length)
    .toBe(1);
  expect((await org.admin.call('getPart', { id: part.id })).qty).toBe('3');
  await button(page, 'Back').click();
  await expect(screen(page)).toContainText(/Pressure.*4\.2 bar.*Work history.*New bearings/);
  await expect(screen(page)).not.toContainText('60.00');
});
