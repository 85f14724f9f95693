import { linkIn } from '@keyround/dev/server/mailbox';
import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { addOrder } from '../support/maintenance';
import { button, field, goTo, radio, screen, sheet } from '../support/screen';

test('an invite, from a pasted list to the guard’s first screen and settings', async ({
  server,
  openApp,
}) => {
  const { admin } = await server.organization();
  const page = await openApp(admin);
  await button(page, 'Profile').click();
  await button(page, 'Invite people').click();
  await field(page, 'E-mail addresses').fill('Nadia <Nadia@example.com>; marcus@example');
  await radio(page, 'Guard').click();
  await button(page, 'Send invites').click();
  await expect(field(page, 'E-mail addresses')).toHaveAccessibleDescription(
    '“marcus@example” is not an e-mail address.',
  );
  await field(page, 'E-mail addresses').fill('Nadia <Nadia@example.com>; marcus@example.com');
  await button(page, 'Send invites').click();
  await expect(button(page, /^nadia@/)).toBeVisible();
  await button(page, /^marcus@/).click();
  await button(page, 'Revoke').click();
  await button(page, 'Revoke invite').click();
  await expect(page.getByText('marcus@example.com')).toHaveCount(0);

  const phone = await openApp(null, { path: linkIn(await server.mailbox.take('nadia@example.com')) });
  await expect(screen(phone)).toContainText('Guard · invited by Test admin');
  await button(phone, 'Continue').click();
  await field(phone, 'Your name').fill('Nadia Greene');
  await button(phone, 'Get started').click();
  await expect(field(phone, 'Phone')).toHaveAccessibleDescription('This is required.');
  await field(phone, 'Phone').fill('+1 212 555 0142');
  await button(phone, 'Get started').click();
  await expect(screen(phone)).toContainText('Guard · Harbour Tower');

  await button(phone, 'Profile').click();
  await button(phone, /^Appearance/).click();
  await radio(phone, /^Dark/).click();
  await button(phone, /^Language/).click();
  const told = phone.waitForResponse((response) => response.request().method() === 'PATCH');
  await radio(phone, 'Español').click();
  await told;
  await phone.reload();
  await expect(button(phone, /^Aspecto/)).toContainText('Oscuro');
  await server.visitor.call('sendMagicLink', { email: 'nadia@example.com' });
  expect((await server.mailbox.take('nadia@example.com')).subject).toBe('Inicia sesión en Keyround');

  await button(phone, 'Cuenta y contraseña').click();
  await button(phone, 'Eliminar mi cuenta').click();
  await button(sheet(phone), 'Eliminar mi cuenta').click();
  await expect(button(phone, 'Iniciar sesión')).toBeVisible();
  expect((await admin.call('listUsers', { active: false })).items).toMatchObject([
    { name: 'Nadia Greene', phone: '' },
  ]);
});

test('an admin edits a technician, hands their work over, and finds both in the audit log', async ({
  server,
  openApp,
}) => {
  const { admin, add, site, addSite } = await server.organization();
  const [leaver, successor] = await Promise.all([
    add('technician', { name: 'Iñigo Ruiz' }),
    add('technician', { name: 'Priya Nair' }),
    addSite(),
  ]);
  const order = await addOrder({ admin, site }, { assignee_id: leaver.id });
  const page = await openApp(admin, { path: '/organization' });
  await button(page, 'Edit organization').click();
  await field(page, 'Currency').fill('eur');
  await field(page, 'Default labour rate').fill('20');
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText('€20.00 an hour');

  await goTo(page, '/people');
  await expect(button(page, /^Priya Nair/)).toBeVisible();
  await page.getByPlaceholder('Name, e-mail').fill('inigo');
  await expect(button(page, /^Priya Nair/)).toBeHidden();
  await button(page, /^Iñigo Ruiz/).click();
  await button(page, 'Edit person').click();
  await field(page, 'Staff number').fill('00417');
  await field(page, 'Labour rate').fill('31.5');
  await button(page, /^Sites:/).click();
  await page.getByRole('checkbox', { name: 'Mill Yard' }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText('€31.50 an hour');

  await button(page, 'Deactivate').click();
  await expect(screen(page)).toContainText(/Last syncToday 09:0\d.*Open work orders1/);
  await button(page, /^Hand over to/).click();
  await radio(page, /^Priya Nair/).click();
  await button(page, 'Deactivate Iñigo Ruiz').click();
  await expect(button(page, 'Reactivate')).toBeVisible();
  expect(await admin.call('getWorkOrder', { id: order.id })).toMatchObject({ assignee_id: successor.id });

  await button(page, 'History of changes').click();
  await expect(screen(page)).toContainText('Active: Yes → No');
  await button(page, /Staff number: empty → 00417/).click();
  await expect(sheet(page)).toContainText('Harbour Tower → Harbour Tower, Mill Yard');
});
