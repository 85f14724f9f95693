import { linkIn } from '@keyround/dev/server/mailbox';
import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { addOrder } from '../support/maintenance';
import { button, field, heading, inspect, radio, record, screen, sheet } from '../support/screen';
import { loseReplyTo, loseSignal, regainSignal } from '../support/signal';
import { newEmail } from '../support/testServer';

async function signInWith(page, email, password) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

test('a password, a deep link that waits for it, a forced sign-out and a forgotten password', async ({
  server,
  openApp,
}) => {
  const { admin, add } = await server.organization();
  const guard = await add('guard');
  await guard.call('setPassword', { password: 'correct horse' });
  const page = await openApp(null, { path: '/incidents/new' });
  await expect(button(page, 'Sign in')).toBeVisible();
  await signInWith(page, guard.email, 'a wrong one');
  await expect(screen(page)).toContainText('That e-mail and password do not match.');
  await signInWith(page, ` ${guard.email.toUpperCase()}`, 'correct horse');
  await radio(page, 'Hazard').click();
  await expect(page).toHaveURL('/incidents/new');
  await field(page, 'What did you find?').fill('Ice on the ramp');
  await button(page, 'Send report').click();
  await expect.poll(async () => (await admin.call('listIncidents')).items).toHaveLength(1);

  await admin.call('signOutUser', { id: guard.id });
  await expect(screen(page)).toContainText('You were signed out');
  await button(page, 'Forgot your password?').click();
  const fromMail = await page.context().newPage();
  await fromMail.goto(linkIn(await server.mailbox.take(guard.email)));
  await button(fromMail, 'Continue').click();
  await field(fromMail, 'New password').fill('battery staple');
  await button(fromMail, 'Save password').click();
  await button(fromMail, 'Account and password').click();
  await expect(screen(fromMail)).toContainText('Signed in only here');

  await button(fromMail, 'Sign out everywhere').click();
  await button(sheet(fromMail), 'Sign out everywhere').click();
  await expect(button(fromMail, 'Sign in')).toBeVisible();
  await expect(screen(fromMail)).not.toContainText('You were signed out');
  await signInWith(fromMail, guard.email, 'battery staple');
  await expect(button(fromMail, 'Profile')).toBeVisible();
});

test('a typed code, an organization made by mistake, and the invites that come first', async ({
  server,
  openApp,
}) => {
  const email = newEmail();
  const page = await openApp();
  await field(page, 'E-mail').fill(email);
  await button(page, 'E-mail me a sign-in link').click();
  const [code] = /\d{6}$/m.exec((await server.mailbox.take(email)).text);
  await field(page, 'Code').fill(code);
  await field(page, 'Code').press('Enter');

  await loseReplyTo(page, '**/organizations');
  await field(page, 'Organization name').fill('My mistak');
  await button(page, 'Create organization').click();
  await expect(screen(page)).toContainText('The server did not answer');
  await field(page, 'Organization name').fill('My mistake');
  await button(page, 'Create organization').click();
  for (const name of ['Quay Estates', 'Strangers']) {
    const { id, admin, site } = await server.organization();
    await admin.call('editOrganization', { id, name });
    await admin.call('createInvite', { email, role: 'occupant', site_ids: [site.id] });
  }
  await button(page, 'Leave organization').click();
  await button(sheet(page), 'Leave organization').click();

  await expect(button(page, 'Join')).toHaveCount(2);
  await button(page, 'Decline').first().click();
  await button(page, 'Decline invite').click();
  await expect(button(page, 'Join')).toHaveCount(1);
  await button(page, 'Join').click();
  await expect(heading(page, 'Welcome to Quay Estates')).toBeVisible();
});

test('links opened while someone else is signed in leave the address bar, and wait to be confirmed', async ({
  server,
  openApp,
}) => {
  const { admin, add } = await server.organization();
  const guard = await add('guard');
  const page = await openApp(admin, { path: '/link#token=spent' });
  await expect(heading(page, 'This link no longer works')).toBeVisible();

  await server.visitor.call('sendMagicLink', { email: guard.email });
  const link = linkIn(await server.mailbox.take(guard.email));
  await page.goto(link);
  await expect(screen(page)).toContainText(`${admin.email} is signed in here`);
  await expect(page).toHaveURL('/link');
  await button(page, 'Not now').click();
  await button(page, 'Profile').click();
  await expect(screen(page)).toContainText(admin.email);

  await page.goto(link);
  await expect(page).toHaveURL('/link');
  await button(page, 'Continue').click();
  await button(page, 'Profile').click();
  await expect(screen(page)).toContainText(guard.email);
});

test('each role gets its own tabs on a shared phone, and signing out warns of unsent work', async ({
  server,
  openApp,
}) => {
  const { admin, add, site } = await server.organization();
  const page = await openApp();
  const tabsOf = {
    admin: ['Overview', 'Work', 'Team', 'Security'],
    supervisor: ['Overview', 'Work', 'Team', 'Security'],
    occupant: ['Requests', 'Inbox'],
    guard: ['Today', 'Patrols', 'Incidents', 'Inbox'],
    technician: ['Today', 'Work', 'Assets', 'Inbox'],
  };
  const signOut = async () => {
    await button(page, 'Profile').click();
    await button(page, 'Sign out').click();
  };
  let person;
  for (const [role, tabs] of Object.entries(tabsOf)) {
    if (person) await signOut();
    person = role === 'admin' ? admin : await add(role);
    await person.call('setPassword', { password: 'correct horse' });
    await signInWith(page, person.email, 'correct horse');
    await expect(page.getByRole('tablist').last().getByRole('tab'), role).toHaveText(tabs);
  }

  const { id } = await addOrder({ admin, site }, { title: 'Leak', assignee_id: person.id });
  await record(page, 'Leak').click();
  await loseSignal(page);
  await button(page, /^Start/).click();
  await button(page, 'Back').click();
  await signOut();
  await expect(sheet(page)).toContainText('1 record has not been sent');
  await button(page, 'Cancel').click();

  await admin.call('signOutUser', { id: person.id });
  await regainSignal(page);
  await expect(screen(page)).toContainText('1 unsent record');
  await inspect(page, 'signed-out-by-force');
  await signInWith(page, person.email, 'correct horse');
  await expect.poll(async () => (await admin.call('getWorkOrder', { id })).status).toBe('in_progress');
});
