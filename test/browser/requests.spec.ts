import { linkIn } from '@keyround/dev/server/mailbox';
import { expect } from '@playwright/test';
import { addAsset } from '../support/assets';
import { DESKTOP, test } from '../support/browser';
import { staffedWith } from '../support/people';
import { printedPages } from '../support/printout';
import { readQrCode } from '../support/readQrCode';
import { resolveRequest, sendRequest } from '../support/requests';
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
  tab,
  takePhoto,
} from '../support/screen';

test('Acceptance check 12: a request becomes a work order, is resolved with it, and is rated', async ({
  server,
  openApp,
}) => {
  const people = await staffedWith(server, 'occupant', 'supervisor', 'technician');
  const [occupant, supervisor, technician] = await Promise.all([
    openApp(people.occupant),
    openApp(people.supervisor, { path: '/requests' }),
    openApp(people.technician),
  ]);
  await expect(heading(occupant, 'No requests yet')).toBeVisible();
  await button(occupant, 'New request').click();
  await radio(occupant, 'Plumbing').click();
  await field(occupant, 'What’s wrong?').fill('The tap keeps dripping');
  await button(occupant, 'Send request').click();
  await expect(field(occupant, 'Where is it?')).toHaveAccessibleDescription('This is required.');
  await field(occupant, 'Where is it?').fill('Floor 3 kitchen');
  await occupant.getByRole('switch', { name: 'It’s urgent' }).click();
  await expect(screen(occupant)).toContainText('+1 212 555 0110');
  await takePhoto(occupant);
  await button(occupant, 'Send request').click();
  await expect(heading(occupant, 'Thanks, we’ve got it')).toBeVisible();
  await button(occupant, 'Edit request').click();
  await field(occupant, 'Where is it?').fill('Floor 4 kitchen');
  await button(sheet(occupant), 'Save').click();
  await expect(heading(occupant, 'Floor 4 kitchen')).toBeVisible();

  await button(supervisor, 'Accept: The tap keeps dripping').click();
  await button(sheet(supervisor), 'Test technician').click();
  await button(sheet(supervisor), 'Create work order').click();
  await expect(heading(supervisor, 'Nothing to triage')).toBeVisible();
  await expect(heading(occupant, 'We’ll take care of it')).toBeVisible();

  await record(technician, 'The tap keeps dripping').click();
  await expect(screen(technician)).toContainText('Floor 4 kitchen');
  await expect(button(technician, 'Photo 1 of 1')).toBeVisible();
  await button(technician, 'Start work').click();
  await expect(heading(occupant, 'We’re working on it')).toBeVisible();
  await button(technician, 'Mark done').click();
  await sheet(technician).getByRole('textbox').first().fill('New washer, charge to the tenant');
  await button(sheet(technician), 'Mark done').click();

  await expect(heading(occupant, 'All sorted')).toBeVisible();
  await expect(screen(occupant)).not.toContainText('washer');
  await goTo(occupant, linkIn(await server.mailbox.take(people.occupant.email, /resolved/)));
  await radio(occupant, '3 stars').click();
  await field(occupant, 'Anything to add?').fill('Quick work');
  await inspect(occupant, 'rate-request');
  await button(occupant, 'Send rating').click();
  await button(occupant, 'Change').click();
  await radio(occupant, '4 stars').click();
  await button(occupant, 'Send rating').click();
  await expect(heading(occupant, 'Thanks for your rating')).toBeVisible();
  await button(occupant, 'Back').click();
  await tab(occupant, 'Requests').click();
  await expect(record(occupant, 'The tap keeps dripping')).toContainText('Rated 4 of 5');
  expect((await people.supervisor.call('listRequests')).items).toMatchObject([
    { status: 'resolved', urgent: true, rating: 4, feedback: 'Quick work' },
  ]);
});

test('a visitor goes from the printed poster’s QR code to a rating, until the poster is revoked', async ({
  server,
  openApp,
}) => {
  const people = await staffedWith(server, 'supervisor', 'technician');
  const admin = await openApp(people.admin, { path: '/requests', viewport: DESKTOP });
  await button(admin, 'Categories and posters').click();
  await button(admin, 'Add category').click();
  await field(admin, 'Name').fill('Lifts');
  await button(sheet(admin), 'Save').click();
  await expect(button(admin, 'Edit Lifts')).toBeVisible();
  await button(admin, 'Harbour Tower').click();
  await admin.getByRole('switch', { checked: false }).click();
  await button(admin, 'Print poster').click();
  const [poster, ...overflow] = await printedPages(admin, 'poster');
  expect(overflow).toEqual([]);
  const address = await readQrCode(await poster.cut({ left: 0, top: 0, width: 205, height: 290 }));

  const visitor = await openApp(null, { path: address });
  await expect(heading(visitor, 'Harbour Tower')).toBeVisible();
  await radio(visitor, 'Lifts').click();
  await field(visitor, 'What’s wrong?').fill('The front door slams');
  await field(visitor, 'Where is it?').fill('Lobby');
  await takePhoto(visitor);
  await button(visitor, 'Send request').click();
  await expect(heading(visitor, 'Keep this link')).toBeVisible();
  const privateLink = visitor.url();
  await button(visitor, 'Edit request').click();
  await field(visitor, 'Where is it?').fill('North lobby');
  await button(sheet(visitor), 'Save').click();
  await expect(heading(visitor, 'North lobby')).toBeVisible();
  await field(visitor, 'Message the team').fill('Mostly in the wind');
  await button(visitor, 'Send message').click();
  await button(visitor, 'Edit message: Mostly in the wind').click();
  await field(visitor, 'Message').fill('Only in the wind');
  await button(sheet(visitor), 'Save').click();
  await expect(screen(visitor)).toContainText(/You wrote.*edited\s*Only in the wind/);
  await expect(screen(visitor)).not.toContainText('Mostly');
  await inspect(visitor, 'edited-message');

  await goTo(visitor, `/t/${(await addAsset(people)).qr_value}`);
  await expect(heading(visitor, 'Booster pump')).toBeVisible();
  await admin.getByRole('switch', { checked: true }).click();
  await button(sheet(admin), 'Switch off').click();
  await expect(button(admin, 'Print poster')).toBeHidden();
  await goTo(visitor, address);
  await expect(heading(visitor, 'This code isn’t taking requests')).toBeVisible();

  const [{ id }] = (await people.admin.call('listRequests')).items;
  await resolveRequest(people, { id });
  await visitor.goto(privateLink);
  await radio(visitor, '5 stars').click();
  await button(visitor, 'Send rating').click();
  await expect(heading(visitor, 'Thanks for your rating')).toBeVisible();
  expect(await people.admin.call('getRequest', { id })).toMatchObject({
    category: 'Lifts',
    location: 'North lobby',
    rating: 5,
    photos: [{}],
  });
});

test('a supervisor attaches a repeat, replies, rejects, and enters a request that came by phone', async ({
  server,
  openApp,
}) => {
  const { occupant, supervisor, site } = await staffedWith(server, 'occupant', 'supervisor');
  const { work_order_id } = await supervisor.call('convertRequest', {
    id: (await sendRequest(occupant, site)).id,
  });
  await sendRequest(occupant, site, { description: 'Dripping tap at the sink' });
  await sendRequest(occupant, site, {
    category: 'Other',
    location: 'Suite 9',
    description: 'Hang our pictures',
    urgent: true,
  });
  const page = await openApp(supervisor, { path: '/requests', viewport: DESKTOP });
  await expect(screen(page).getByRole('row')).toHaveText([
    /^Request/,
    /^Hang.*Urgent/,
    /^Dripping.*The tap keeps dripping/,
  ]);

  await record(page, 'Dripping tap').click();
  await field(page, 'Reply to the sender').fill('A plumber is booked');
  await button(page, 'Send message').click();
  await expect(screen(page)).toContainText('The team wrote');
  await button(page, 'Attach to work order 1001').click();
  await expect(button(page, 'Reject request')).toBeHidden();
  await button(page, 'Back').click();

  await record(page, 'Hang our pictures').click();
  await button(page, 'Reject request').click();
  await field(page, 'Reason').fill('Tenants arrange this themselves');
  await button(sheet(page), 'Reject request').click();
  await button(page, 'Back').click();

  await button(page, 'Enter a request').first().click();
  await radio(page, 'Cleaning').click();
  await field(page, 'What’s wrong?').fill('Coffee on the carpet');
  await field(page, 'Where is it?').fill('Lift 2');
  await field(page, 'Name').fill('Café manager');
  await button(page, 'Save request').click();
  await button(page, 'Attach to an open order').click();
  await button(page, 'Work order: Choose').click();
  await page.getByRole('radio', { name: /The tap keeps dripping/ }).click();
  await button(sheet(page), 'Attach').click();
  await record(page, 'Work order 1001').click();
  await expect(screen(page)).toContainText(/Request attached: Lift 2.*Coffee on the carpet/);
  await inspect(page, 'shared-order');

  expect((await supervisor.call('listRequests', { sort: 'newest' })).items).toMatchObject([
    { channel: 'phone', contact_name: 'Café manager', work_order_id },
    { status: 'rejected', reject_reason: 'Tenants arrange this themselves' },
    { work_order_id },
    { work_order_id },
  ]);
});
