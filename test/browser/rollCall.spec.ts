import { expect } from '@playwright/test';
import { addAsset } from '../support/assets';
import { checkIn } from '../support/attendance';
import { DESKTOP, test } from '../support/browser';
import { addOrder, addStartedOrder } from '../support/maintenance';
import { addRoute, startWalk } from '../support/patrols';
import { printedPages } from '../support/printout';
import { button, field, goTo, heading, inspect, record, screen, sheet } from '../support/screen';
import { loseSignal, regainSignal } from '../support/signal';

const onRoll = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });

test('the roll call joins the trades: in the picker, beside an SOS, and through an evacuation', async ({
  server,
  openApp,
}) => {
  const place = await server.organization();
  const { admin, site, add } = place;
  const [supervisor, guard, technician, away] = await Promise.all([
    add('supervisor', { name: 'Sofía Ortega' }),
    add('guard', { name: 'Nadia Greene' }),
    add('technician', { name: 'Tomasz Wren' }),
    add('technician', { name: 'Priya Nair' }),
  ]);
  await admin.call('recordLeave', {
    user_id: away.id,
    kind: 'holiday',
    from: '2027-01-11',
    to: '2027-01-15',
  });
  const { route, checkpoints } = await addRoute(place, { names: ['Car park, B1', 'Roof'] });
  const pump = await addAsset(place, { location: 'Plant room, B2' });
  await checkIn(technician, site, '01-12 08:00');
  await addStartedOrder(place, technician, { title: 'Pump leaks', asset_id: pump.id });
  const [desk, phone] = await Promise.all([
    openApp(admin, { viewport: DESKTOP, path: '/roll-call' }),
    openApp(supervisor, { path: `/work-orders/${(await addOrder(place)).id}` }),
  ]);

  await expect(screen(desk)).toContainText('Tomasz Wren');
  await checkIn(guard, site, server.clock.now());
  await (await startWalk(guard, route, server.clock.now())).scan(checkpoints[0], server.clock.now());
  await expect(
    desk.getByRole('row', { name: /Nadia Greene.*Guard.*Scanned Car park, B1.*555 0100/ }),
  ).toBeVisible();

  await button(phone, /^Assign/)
    .last()
    .click();
  await expect(sheet(phone).getByRole('radio')).toHaveText([
    /^Tomasz WrenOn site · Technician · 1 open order$/,
    /^Sofía Ortega/,
    /^Test admin/,
    /^Priya NairOn leave until 15 Jan/,
  ]);
  await sheet(phone).getByRole('radio').first().click();
  await expect(screen(phone)).toContainText('Tomasz Wren');

  await technician.call('raiseAlert', server.stamp());
  for (const fact of ['Job: Pump leaks · Plant room, B2', 'Nadia Greene', 'Scanned Car park, B1'])
    await expect(sheet(phone)).toContainText(fact);
  await inspect(phone, 'sos-with-roll-call');
  await button(phone, 'Acknowledge').click();
  for (const page of [phone, desk]) await button(page, 'Back to the app').click();
  await button(phone, /^SOS from Tomasz Wren/).click();
  await button(phone, 'Start evacuation roll call').click();
  await button(phone, 'Start roll call').click();

  await button(desk, 'Evacuation at Harbour Tower · 0 of 2 accounted for').click();
  await onRoll(desk, 'Nadia Greene').click();
  await expect(onRoll(phone, 'Nadia Greene')).toBeChecked();
  await expect(heading(phone, '1 not accounted for')).toBeVisible();
  await inspect(phone, 'evacuation');

  await loseSignal(phone);
  await onRoll(phone, 'Tomasz Wren').click();
  await expect(heading(phone, 'Everyone is accounted for')).toBeVisible();
  await expect(onRoll(desk, 'Tomasz Wren')).not.toBeChecked();
  await regainSignal(phone);
  await expect(screen(desk)).toContainText('Ticked off by Sofía Ortega');

  await button(desk, 'End roll call').click();
  await field(desk, 'What happened').fill('Smoke from the pump. Nobody hurt.');
  await button(desk, 'End and keep result').click();
  await expect(screen(phone)).toContainText('Smoke from the pump. Nobody hurt.');

  await goTo(desk, '/roll-call?view=evacuations');
  await expect(screen(desk)).toContainText('2 of 2 accounted for');
  await record(desk, 'Today').click();
  await button(desk, 'Export PDF').click();
  const [{ text }] = await printedPages(desk, 'evacuation');
  expect(text).toMatch(/2 of 2 accounted for[^]*Tomasz Wren[^]*Sofía Ortega/);
});
