import { Actor } from '@keyround/dev/server/actor';
import { tokenIn } from '@keyround/dev/server/mailbox';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { newEmail, startTestServer } from '@keyround/test/support/testServer';
import { expect, onTestFinished, test } from 'vitest';

const server = await serverForFile();
const quay = { name: 'Quay Estates', timezone: 'Europe/Madrid' };

test('everyone gets the edited organization, and only managers its labour rate', async () => {
  const { id, admin, add } = await server.organization();
  const [supervisor, technician] = [await add('supervisor'), await add('technician')];
  const shared = { ...quay, emergency_phone: '112' };
  await admin.call('editOrganization', { id, ...shared, currency: 'eur', labour_rate: '20.15' });
  expect(await supervisor.call('getOrganization', { id })).toMatchObject({ labour_rate: '20.15' });
  for (const seen of [
    await technician.call('getOrganization', { id }),
    (await technician.call('getMe')).organization,
  ]) {
    expect(seen).toMatchObject({ ...shared, currency: 'EUR' });
    expect(seen).not.toHaveProperty('labour_rate');
  }
});

test('a sole member leaves with their profile and password, and nothing of the old organization', async () => {
  const { admin, site } = await server.organization();
  const credentials = { email: admin.email, password: 'correct horse' };
  await admin.call('setPassword', credentials);
  const { email } = await admin.call('createInvite', {
    email: newEmail(),
    role: 'guard',
    site_ids: [site.id],
  });

  const person = new Actor(server.url, await admin.call('leaveOrganization'));
  expect(await person.call('getMe')).toMatchObject({ email: admin.email, name: 'Test admin', org_id: null });
  expect(await admin.outcome('getMe')).toBe('401 unauthenticated');
  expect(await server.visitor.outcome('signIn', credentials)).toBe('200');
  expect(
    await server.visitor.outcome('verifySignIn', { token: tokenIn(await server.mailbox.take(email)) }),
  ).toBe('401 link_not_valid');
  await person.call('createOrganization', quay);
  expect((await person.call('getMySites')).sites).toEqual([]);
});

test('nobody leaves an organization that has another member', async () => {
  const { admin, add } = await server.organization();
  for (const person of [await add('guard'), admin])
    expect(await person.outcome('leaveOrganization')).toBe('409 not_sole_member');
});

test('with SIGN_UP=invite only the first account creates an organization', async () => {
  const closed = await startTestServer({ SIGN_UP: 'invite' });
  onTestFinished(() => closed.stop());
  const [first, second] = [await closed.newcomer(), await closed.newcomer()];
  expect(await second.outcome('createOrganization', quay)).toBe('403 sign_up_by_invite');
  expect(await first.outcome('createOrganization', quay)).toBe('201');
  expect(await second.outcome('createOrganization', quay)).toBe('403 sign_up_by_invite');

  const { id } = await first.call('createInvite', { email: second.email, role: 'admin', site_ids: [] });
  expect(await second.call('getMyOffers')).toMatchObject({
    invites: [{ id }],
    may_create_organization: false,
  });
  expect(await second.outcome('acceptInvite', { id })).toBe('200');
});

test('the labour rate can be given at set-up', async () => {
  const founder = await server.newcomer();
  const fields = { name: 'Test Estates', timezone: 'UTC', labour_rate: '42.5' };
  expect(await founder.call('createOrganization', fields)).toMatchObject(fields);
});
