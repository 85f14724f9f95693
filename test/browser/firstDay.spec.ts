import { linkIn } from '@keyround/dev/server/mailbox';
import { expect } from '@playwright/test';
import { DESKTOP, test } from '../support/browser';
import {
  button,
  choose,
  field,
  heading,
  radio,
  record,
  screen,
  sheet,
  slideToStart,
  tab,
} from '../support/screen';

const CHECKPOINTS = ['Main lobby', 'Loading dock'];

const labelOf = (page, name) =>
  page
    .getByRole('img', { name: `QR code of ${name}` })
    .locator('svg')
    .screenshot();

async function introduce(page, name) {
  await field(page, 'Your name').fill(name);
  await field(page, 'Phone').fill('+1 212 555 0142');
  await button(page, 'Get started').click();
}

test('from an empty database to a round and a repair on the Overview, all through the screens', async ({
  server,
  openApp,
  camera,
}) => {
  test.slow();
  const desk = await openApp(null, { viewport: DESKTOP, timezoneId: 'America/New_York' });
  const mailedLink = async (email) => linkIn(await server.mailbox.take(email));
  async function takeStep(name) {
    await tab(desk, 'Overview').click();
    await record(desk, name).click();
  }

  await test.step('the admin signs in by mail, and sets up the organization and its site', async () => {
    await field(desk, 'E-mail').fill('fran@example.com');
    await button(desk, 'E-mail me a sign-in link').click();
    await desk.goto(await mailedLink('fran@example.com'));
    await button(desk, 'Continue').click();
    await field(desk, 'Organization name').fill('Quay Estates');
    await button(desk, 'Create organization').click();
    await introduce(desk, 'Fran Moreno');
    await field(desk, 'Name').fill('Harbour Tower');
    await button(desk, 'Use my position').click();
    await expect(field(desk, 'Coordinates')).toHaveValue('40.000000, -74.000000');
    await button(desk, 'Save site').click();
    await expect(heading(desk, 'Your first day: 1 of 7 done')).toBeVisible();
    await expect(button(desk, /Patrols completed Nothing due/)).toBeVisible();
  });

  await test.step('each empty list offers to create its first record', async () => {
    for (const [list, first] of Object.entries({
      'Work orders': 'work order',
      Requests: 'request',
      plans: 'plan',
      Assets: 'asset',
      Parts: 'part',
      Roster: 'shift',
      People: 'invite',
      Patrols: 'route',
      Incidents: 'report',
      Routes: 'route',
    })) {
      await tab(desk, list).click();
      await expect(button(desk, `Create first ${first}`), list).toBeVisible();
    }
    await button(desk, 'Checkpoints').click();
    await expect(button(desk, 'Create first checkpoint')).toBeVisible();
  });

  const [guard, technician] = await test.step('a guard and a technician join by invite', async () => {
    await takeStep('Invite your team');
    const phones = [];
    for (const [role, name, email] of [
      ['Guard', 'Nadia Greene', 'nadia@example.com'],
      ['Technician', 'Tomasz Wren', 'tomasz@example.com'],
    ]) {
      await field(desk, 'E-mail addresses').fill(email);
      await radio(desk, role).click();
      await button(desk, /^Send invite/).click();
      const phone = await openApp(null, { path: await mailedLink(email) });
      await button(phone, 'Continue').click();
      await introduce(phone, name);
      await expect(screen(phone)).toContainText(`${role} · Harbour Tower`);
      phones.push(phone);
    }
    return phones;
  });

  await test.step('the guard checks in, with no shift yet', async () => {
    await button(guard, 'Check in').click();
    await button(guard, 'Check in as unscheduled').click();
    await button(guard, 'Done').click();
  });

  const labels = await test.step('the admin makes checkpoints and a route', async () => {
    const pictures = [];
    for (const name of CHECKPOINTS) {
      // The Overview opens from its cache, where the step is still to do.
      await takeStep(pictures.length > 0 ? 'Place checkpoints Done' : 'Place checkpoints');
      if (pictures.length > 0) await button(desk, 'New checkpoint').click();
      await field(desk, 'Name').fill(name);
      await field(desk, 'Coordinates').fill('40, -74');
      await button(desk, 'Save checkpoint').click();
      await record(desk, name).click();
      pictures.push(await labelOf(desk, name));
    }
    await takeStep('Make a route');
    await field(desk, 'Name').fill('Perimeter round');
    await button(desk, 'Choose checkpoints').click();
    for (const name of CHECKPOINTS) await sheet(desk).getByRole('checkbox', { name }).click();
    await button(desk, 'Done').click();
    await button(desk, 'Add times').click();
    await radio(desk, 'Every 3 h').click();
    await desk.getByLabel('First round').fill('09:15');
    await desk.getByLabel('Until').fill('13:00');
    await button(desk, 'Add').click();
    await button(desk, 'Save route').click();
    await expect(screen(desk)).toContainText('09:15, 12:15');
    return pictures;
  });

  await test.step('the admin registers an asset and assigns a work order', async () => {
    await takeStep('Register an asset');
    await field(desk, 'Name').fill('Dock door');
    await field(desk, 'Code').fill('DOOR-07');
    await button(desk, 'Save asset').click();
    await button(desk, 'New work order').click();
    await field(desk, 'Title').fill('Dock door sticks');
    await choose(desk, /^Assignee:/, 'Tomasz Wren');
    await button(desk, 'Create work order').click();
    await expect(heading(desk, 'Work order 1001')).toBeVisible();
    await tab(desk, 'Overview').click();
    await expect(button(desk, /^1 Open work orders/)).toBeVisible();
    await expect(heading(desk, 'Your first day: 5 of 7 done')).toBeVisible();
  });

  await test.step('the guard walks the round', async () => {
    await slideToStart(guard, 'Perimeter round');
    for (const [index, name] of CHECKPOINTS.entries()) {
      await expect(heading(guard, name)).toBeVisible();
      await camera.showPicture(labels[index]);
      await expect(screen(guard)).toContainText(`${name} scanned`);
    }
    await button(guard, 'Finish patrol').click();
    await button(guard, 'Done').click();
  });

  await test.step('the technician does the repair', async () => {
    await record(technician, 'Dock door sticks').click();
    await expect(screen(technician)).toContainText('DOOR-07');
    await button(technician, 'Start work').click();
    await expect(screen(technician)).toContainText('Work started');
    await button(technician, 'Mark done').click();
    await field(technician, 'What was done').fill('New roller bearing');
    await button(sheet(technician), 'Mark done').click();
  });

  await test.step('the Overview, left open, shows it all', async () => {
    for (const figure of [
      '100% Patrols completed 1 of 1',
      '0 Open work orders',
      '1 on site',
      '1 unscheduled',
      '1 operational',
    ]) {
      await expect(button(desk, figure)).toBeVisible();
    }
    await expect(desk.getByRole('img', { name: /11 Jan 1\. Closed:.*11 Jan 1$/ })).toBeVisible();
    await expect(screen(desk)).toContainText('Nothing needs you right now');
    await expect(heading(desk, 'Your first day')).toBeHidden();
  });
});
