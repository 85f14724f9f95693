import { DAY_MS } from '@keyround/core/values/time';
import { Actor } from '@keyround/dev/server/actor';
import { tokenIn } from '@keyround/dev/server/mailbox';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { newEmail } from '@keyround/test/support/testServer';
import { expect, test } from 'vitest';

const server = await serverForFile({ INVITES_PER_DAY: '6' });
const { visitor, mailbox, clock } = server;

async function invite({ admin, site }, email = newEmail(), more = {}) {
  const record = await admin.call('createInvite', { email, role: 'guard', site_ids: [site.id], ...more });
  const mail = await mailbox.take(email);
  return { ...record, mail, token: tokenIn(mail) };
}
const pending = async ({ admin }) => (await admin.call('listInvites')).items;

test('an invite names its sender, signs in and joins, once', async () => {
  const ours = await server.organization();
  const { token, email, mail } = await invite(ours);
  expect(mail.text).toContain(`Test admin (${ours.admin.email}) has invited you to Test Estates`);
  expect(await visitor.call('describeLink', { token })).toEqual({
    purpose: 'invite',
    email,
    invite: { organization_name: 'Test Estates', sender_name: 'Test admin', role: 'guard' },
  });
  const uses = await Promise.all([1, 2, 3, 4].map(() => visitor.send('verifySignIn', { token })));
  expect(uses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  const guard = new Actor(server.url, uses.find(({ status }) => status === 200).body);
  expect(await guard.call('getMe')).toMatchObject({
    email,
    role: 'guard',
    org_id: ours.id,
    site_ids: [ours.site.id],
  });
  expect(await pending(ours)).toEqual([]);
});

test('it lasts seven days, resending replaces its link, and revoking ends it', async () => {
  const ours = await server.organization();
  const { id, email, token } = await invite(ours);
  clock.advance(7 * DAY_MS);
  expect(await visitor.outcome('verifySignIn', { token })).toBe('401 link_not_valid');
  expect(await pending(ours)).toMatchObject([{ id, expired: true }]);

  const resend = async () => {
    expect(await ours.admin.call('resendInvite', { id })).toMatchObject({ id, expired: false });
    return { token: tokenIn(await mailbox.take(email)) };
  };
  const [second, third] = [await resend(), await resend()];
  expect([
    await visitor.outcome('describeLink', second),
    await visitor.outcome('describeLink', third),
  ]).toEqual(['401 link_not_valid', '200']);
  await ours.admin.call('revokeInvite', { id });
  expect(await visitor.outcome('verifySignIn', third)).toBe('401 link_not_valid');
});

test('a mistyped invite is corrected in place, and its first link stops working', async () => {
  const ours = await server.organization();
  const [mistyped, { email }] = [await invite(ours), await invite(ours)];
  const terms = { id: mistyped.id, role: 'technician', site_ids: [(await ours.addSite()).id] };
  expect(await ours.admin.outcome('correctInvite', { ...terms, email: ours.admin.email })).toBe(
    '409 already_member',
  );
  await ours.admin.call('correctInvite', { ...terms, email });
  expect(await pending(ours)).toMatchObject([{ ...terms, email }]);
  expect(await visitor.outcome('verifySignIn', { token: mistyped.token })).toBe('401 link_not_valid');
  const token = tokenIn(await mailbox.take(email));
  expect(await visitor.call('describeLink', { token })).toMatchObject({
    email,
    invite: { role: 'technician' },
  });
  const { id } = terms;
  expect(await ours.admin.outcome('correctInvite', { id, site_ids: [] })).toBe('400 invalid_input');
  expect(await ours.admin.call('correctInvite', { id, role: 'guard' })).toMatchObject({
    ...terms,
    email,
    role: 'guard',
  });
});

test('it never signs in or moves another organization’s member, and sending it reveals nothing', async () => {
  const [ours, theirs] = [await server.organization(), await server.organization()];
  const { id, token } = await invite(ours, theirs.admin.email);
  expect(await visitor.outcome('verifySignIn', { token })).toBe('409 already_in_organization');
  expect(await theirs.admin.outcome('acceptInvite', { id })).toBe('409 already_in_organization');
  expect(await theirs.admin.call('getMe')).toMatchObject({ org_id: theirs.id, role: 'admin' });
  expect(await pending(ours)).toMatchObject([{ id }]);
});

test('someone with no organization is offered their own invites, to accept or decline', async () => {
  const [ours, theirs, person, stranger] = await Promise.all([
    server.organization(),
    server.organization(),
    server.newcomer(),
    server.newcomer(),
  ]);
  const [wanted, unwanted] = [await invite(ours, person.email), await invite(theirs, person.email)];
  expect((await stranger.call('getMyOffers')).invites).toEqual([]);
  for (const answer of ['acceptInvite', 'declineInvite'])
    expect(await stranger.outcome(answer, { id: wanted.id })).toBe('404 not_found');

  await person.call('declineInvite', { id: unwanted.id });
  expect(await person.call('getMyOffers')).toMatchObject({
    invites: [{ id: wanted.id }],
    may_create_organization: true,
  });
  await person.call('acceptInvite', { id: wanted.id });
  expect(await person.call('getMe')).toMatchObject({ org_id: ours.id, role: 'guard' });
});

test('declining by the link makes no account', async () => {
  const ours = await server.organization();
  const { token, email } = await invite(ours);
  await visitor.call('declineMailedInvite', { token });
  expect(await pending(ours)).toEqual([]);
  expect(await server.db.selectFrom('users').select('id').where('email', '=', email).execute()).toEqual([]);
});

test('the mail is in the reader’s language, else the one asked for, and names stay text', async () => {
  const ours = await server.organization();
  await ours.admin.call('editOrganization', { id: ours.id, name: '<b>Quay</b> & Co' });
  const reader = await server.newcomer();
  await reader.call('editMe', { language: 'es' });
  expect((await invite(ours, reader.email, { language: 'en' })).mail.subject).toMatch(/^Únete/);
  const { mail } = await invite(ours, newEmail(), { language: 'es' });
  expect(mail.subject).toBe('Únete a <b>Quay</b> & Co en Keyround');
  expect(mail.html).not.toContain('<b>');
});

test('a batch passes over members and repeats, and goes whole or not at all within the day’s limit', async () => {
  const ours = await server.organization();
  const terms = { role: 'occupant', site_ids: [ours.site.id] };
  const some = (count) => Array.from({ length: count }, () => newEmail());
  const emails = some(4);
  expect(
    await ours.admin.call('createInvites', {
      ...terms,
      emails: [...emails, emails[0].toUpperCase(), ours.admin.email],
    }),
  ).toEqual({ invited: 4, already_members: 1 });
  expect(await ours.admin.outcome('createInvite', { ...terms, email: ours.admin.email })).toBe(
    '409 already_member',
  );
  expect(await ours.admin.outcome('createInvites', { ...terms, emails: some(3) })).toBe(
    '429 too_many_invites',
  );
  expect(await pending(ours)).toHaveLength(4);
  expect(await ours.admin.outcome('createInvites', { ...terms, emails: some(2) })).toBe('201');
  clock.advance(DAY_MS);
  expect(await ours.admin.outcome('createInvites', { ...terms, emails: some(3) })).toBe('201');
});

test.each([{ active: false }, { role: 'guard' }])(
  'no link that an admin sent makes anyone an admin after %o',
  async (change) => {
    const { admin, site, add } = await server.organization();
    const leaver = { admin: await add('admin'), site };
    const [asAdmin, asGuard] = [await invite(leaver, newEmail(), { role: 'admin' }), await invite(leaver)];
    const email = newEmail();
    await leaver.admin.call('editUser', { id: admin.id, email });
    const newAddress = { token: tokenIn(await mailbox.take(email)) };
    await admin.call('editUser', { id: leaver.admin.id, ...change });
    const follow = ({ token }) => visitor.outcome('verifySignIn', { token });
    for (const link of [asAdmin, newAddress]) expect(await follow(link)).toMatch(/link_not_valid/);
    expect(await follow(asGuard)).toBe('200');
  },
);
