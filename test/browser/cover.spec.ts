import { expect } from '@playwright/test';
import { addShift, checkIn, putOnShift, siteTime } from '../support/attendance';
import { test } from '../support/browser';
import { addOrder } from '../support/maintenance';
import { addRoute } from '../support/patrols';
import { button, goTo, inspect, record, screen, sheet, tab } from '../support/screen';

test('a supervisor covers a technician’s no-show in one step, and a guard’s late sync withdraws another', async ({
  server,
  openApp,
}) => {
  const place = await server.organization();
  const { site, add } = place;
  const [supervisor, guard, absent, relief, busy] = await Promise.all([
    add('supervisor', { name: 'Sofía Ortega' }),
    add('guard', { name: 'Nadia Greene' }),
    add('technician', { name: 'Tomasz Wren' }),
    add('technician', { name: 'Priya Nair' }),
    add('technician', { name: 'Ana Costa' }),
  ]);
  const shift = await addShift(supervisor, site, '09:00-17:00');
  await Promise.all([
    putOnShift(supervisor, shift, guard),
    putOnShift(supervisor, shift, absent),
    putOnShift(supervisor, shift, busy, '01-14'),
    addRoute(place, { times: ['11:00', '15:00'] }),
    addOrder(place, { assignee_id: absent.id, due_date: '2027-01-12' }),
  ]);
  const [desk, reliefsPhone] = await Promise.all([openApp(supervisor), openApp(relief)]);

  await server.moveClocks(siteTime('01-12 09:11'));
  await server.sweep('noticeGaps');
  await record(desk, '2 no-shows').click();
  await expect(record(desk, 'Tomasz Wren')).toBeVisible();
  await goTo(desk, '/inbox');
  await record(desk, '.*Rounds at risk: Perimeter round 11:00, 15:00').click();
  await expect(screen(desk)).toContainText(/Perimeter round2 rounds.*Nobody is free/);
  await checkIn(guard, site, '01-12 09:02');
  await expect(screen(desk)).toContainText('Nadia Greene checked in at 09:02');

  await goTo(desk, '/');
  await record(desk, '1 no-show').click();
  await expect(screen(desk)).toContainText(
    /Dock door sticks.*Priya NairNo shifts that week.*Ana Costa8 h rostered/,
  );
  await record(desk, 'Priya Nair').click();
  await sheet(desk).getByLabel('Agreed start').fill('10:00');
  await button(desk, 'Roster and tell them').click();
  await expect(screen(desk)).toContainText('Priya Nair covers from 10:00');
  await inspect(desk, 'covered');
  await button(desk, 'Back').click();
  await expect(screen(desk)).toContainText('Nothing needs you right now');

  await expect(screen(reliefsPhone)).toContainText(/10:00–17:00.*Dock door sticks/);
  await server.moveClocks(siteTime('01-12 10:05'));
  await goTo(reliefsPhone, '/inbox');
  await expect(screen(reliefsPhone)).toContainText(/New on your roster.*10:00–17:00/);
  await tab(reliefsPhone, 'Today').click();
  await button(reliefsPhone, 'Check in').click();
  await expect(screen(reliefsPhone)).toContainText('Inside site area');
  await button(reliefsPhone, 'Check in').click();
  await expect(screen(reliefsPhone)).toContainText(/Confirmed.*On time/);
});
