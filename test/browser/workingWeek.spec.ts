import { expect } from '@playwright/test';
import { text } from 'node:stream/consumers';
import { checkIn, siteTime } from '../support/attendance';
import { DESKTOP, test } from '../support/browser';
import { button, choose, field, inspect, screen, sheet, tab } from '../support/screen';

test('a week: roster, copy, late arrival, forgotten check-out, correction, payroll file', async ({
  server,
  openApp,
}) => {
  const { admin, site, add, addSite } = await server.organization();
  const [supervisor, guard] = [await add('supervisor'), await add('guard')];
  const desk = await openApp(supervisor, { viewport: DESKTOP, path: '/attendance' });

  await button(desk, 'Create first shift').click();
  await field(desk, 'Name').fill('Day shift');
  await sheet(desk).getByLabel('Starts').fill('08:00');
  await sheet(desk).getByLabel('Ends').fill('16:00');
  await button(desk, 'Save').click();
  await button(desk, 'Assign shifts').click();
  await button(desk, 'People: Choose').click();
  await sheet(desk)
    .getByRole('checkbox', { name: /Test guard/ })
    .click();
  await button(desk, 'Done').click();
  await button(desk, 'Assign').click();
  await expect(button(desk, /^Test guard, .*: Day shift$/)).toHaveCount(5);
  await button(desk, 'Copy').click();
  await button(desk, 'Copy to next week').click();
  await button(desk, 'Test guard, Friday 22 January: Day shift').click();
  await button(desk, 'Record leave').click();
  await button(desk, 'Save').click();
  await expect(button(desk, 'Test guard, Friday 22 January: Holiday · Day shift')).toBeVisible();
  await expect(screen(desk)).toContainText('32 h');

  await server.moveClocks(siteTime('01-18 08:30'));
  await checkIn(guard, site, '01-18 08:30');
  await server.moveClocks(siteTime('01-19 07:55'));
  const phone = await openApp(guard);
  await button(phone, 'Say when you left').click();
  await expect(screen(phone).getByLabel('Time out')).toHaveValue('16:00');
  await screen(phone).getByLabel('Time out').fill('17:00');
  await expect(screen(phone).getByText('18 Jan 2027').last()).toBeVisible();
  await field(phone, 'Reason').fill('Stayed for a delivery and forgot');
  await button(phone, 'Send claim').click();
  await button(phone, 'Check in').click();
  await expect(screen(phone)).toContainText('Inside site area');
  await button(phone, 'Check in').click();
  await expect(screen(phone)).toContainText(/Confirmed.*On time/);
  await button(phone, 'Done').click();
  await button(phone, 'My shifts').click();
  await expect(button(phone, /^Yesterday.*Claim waiting/)).toBeVisible();

  await tab(desk, 'Attendance').click();
  await expect(desk.getByRole('checkbox', { name: 'Present: 1' })).toBeVisible();
  await button(desk, 'To settle 1').click();
  await button(desk, /^Test guard/).click();
  await expect(screen(desk)).toContainText('Stayed for a delivery and forgot');
  await button(desk, 'Change time').click();
  await sheet(desk).getByLabel('Time out').fill('16:45');
  await field(desk, 'Reason').fill('The gate log says 16:45');
  await button(desk, 'Approve these times').click();
  await expect(screen(desk)).toContainText('Approved by Test supervisor');

  await tab(desk, 'Timesheets').click();
  await button(desk, 'Week').click();
  await expect(screen(desk).getByRole('row', { name: /Test guard.*32 h.*8 h 15 min/ })).toBeVisible();
  const [file] = await Promise.all([desk.waitForEvent('download'), button(desk, 'Payroll file').click()]);
  expect(file.suggestedFilename()).toBe('payroll-2027-01-18-2027-01-24.csv');
  const rows = (await text(await file.createReadStream())).split('\r\n');
  expect(rows[1]).toBe(
    ',Test guard,2027-01-18,Harbour Tower,8.0000,7.5000,0.7500,0.0000,,0.0000,corrected late',
  );
  expect(rows[5]).toBe(',Test guard,2027-01-22,Harbour Tower,0.0000,0.0000,0.0000,0.0000,holiday,8.0000,');
  await button(desk, /^Test guard/).click();
  await expect(screen(desk)).toContainText('Once · 30 min');

  // An archived site's hours still have to be paid.
  await admin.call('editUser', { id: supervisor.id, site_ids: [site.id, (await addSite()).id] });
  await admin.call('editSite', { id: site.id, archived: true });
  await button(desk, 'Back').click();
  await expect(screen(desk).getByRole('row', { name: /Test guard.*16 h.*8 h 15 min/ })).toBeVisible();
  await choose(desk, /^Site: /, /Harbour Tower.*Archived/);
  await expect(desk).toHaveURL(new RegExp(site.id));
  await inspect(desk, 'archived-site-hours');
  await button(desk, /^Test guard/).click();
  await button(desk, 'Record a time').click();
  await expect(screen(desk)).toContainText(/PersonTest guardSiteHarbour Tower/);
  await inspect(desk, 'record-at-archived-site');
  await tab(desk, 'Overview').click();
  await expect(button(desk, 'Site: All sites')).toBeVisible();
});
