import { HOUR_MS } from '@keyround/core/values/time';
import { Actor } from '@keyround/dev/server/actor';
import { tokenIn } from '@keyround/dev/server/mailbox';
import { addShift, putOnShift } from '@keyround/test/support/attendance';
import { addOrder, addPlan } from '@keyround/test/support/maintenance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { newEmail } from '@keyround/test/support/testServer';
import { describe, expect, test } from 'vitest';

const server = await serverForFile();
const { visitor, mailbox } = server;
const password = 'correct horse';
const namesFor = async (person, filters) =>
  (await person.call('listUsers', filters)).items.map(({ name }) => name);

test('staff see colleagues’ names and phones, and only managers the rest', async () => {
  const { admin, add, site, addSite } = await server.organization();
  const [supervisor, guard, occupant] = await Promise.all([add('supervisor'), add('guard'), add('occupant')]);
  const { id, email } = await add('technician', { name: 'Iñigo Ruiz', sites: [await addSite(), site] });
  await admin.call('editUser', { id, staff_number: '00417', labour_rate: 31.5 });

  expect(await supervisor.call('getUser', { id })).toMatchObject({
    email,
    staff_number: '00417',
    labour_rate: '31.5',
    site_ids: [site.id],
  });
  const seenByGuard = {
    id,
    org_id: site.org_id,
    name: 'Iñigo Ruiz',
    phone: '+1 212 555 0100',
    role: 'technician',
    site_ids: [site.id],
    active: true,
    deleted: false,
  };
  expect(await guard.call('getUser', { id })).toEqual(seenByGuard);
  expect((await guard.call('listUsers', { q: 'INIGO' })).items).toEqual([seenByGuard]);
  for (const q of ['00417', email])
    expect([await namesFor(admin, { q }), await namesFor(guard, { q })]).toEqual([['Iñigo Ruiz'], []]);
  expect(await guard.outcome('getUser', { id: occupant.id })).toBe('404 not_found');
  expect(await namesFor(guard, { role: 'occupant' })).toEqual([]);
});

test('a change of role or sites counts on the next request, and nobody changes their own', async () => {
  const { admin, add, site, addSite } = await server.organization();
  const [guard, yard] = [await add('guard'), await addSite()];
  expect(await guard.call('editMe', { role: 'admin', site_ids: [yard.id] })).toMatchObject({
    role: 'guard',
    site_ids: [site.id],
  });
  await admin.call('editUser', { id: guard.id, role: 'occupant', site_ids: [yard.id] });
  expect(await guard.outcome('listUsers')).toBe('403 forbidden');
  expect(await guard.outcome('getSite', { id: site.id })).toBe('404 not_found');
  expect(await guard.outcome('getSite', { id: yard.id })).toBe('200');
});

test('a deactivated person is refused on their next request, by every way in, until reactivated', async () => {
  const { admin, add } = await server.organization();
  const guard = await add('guard');
  const { id, email } = guard;
  const lastSync = server.clock.advance(HOUR_MS);
  await guard.call('setPassword', { password });
  server.clock.advance(HOUR_MS);
  expect(await admin.call('editUser', { id, active: false })).toMatchObject({
    active: false,
    last_seen_at: lastSync,
  });

  expect(await guard.outcome('getMe')).toBe('401 unauthenticated');
  expect(await visitor.outcome('signIn', { email, password })).toBe('401 wrong_credentials');
  await visitor.call('sendMagicLink', { email });
  expect(await visitor.outcome('verifySignIn', { token: tokenIn(await mailbox.take(email)) })).toBe(
    '401 account_deactivated',
  );

  await admin.call('editUser', { id, active: true });
  expect(await guard.outcome('getMe')).toBe('401 unauthenticated');
  expect(await visitor.outcome('signIn', { email, password })).toBe('200');
});

test.each([
  [{ active: false }, { shifts: 0, work_orders: 0, pm_plans: 0 }],
  [{ role: 'occupant' }, { shifts: 0, work_orders: 0, pm_plans: 0 }],
  [{ role: 'guard' }, { shifts: 1, work_orders: 0, pm_plans: 0 }],
  [{ role: 'supervisor' }, { shifts: 1, work_orders: 1, pm_plans: 1 }],
])('after %j a technician keeps %j, and their successor has the rest', async (change, kept) => {
  const { admin, add, site } = await server.organization();
  const [{ id }, successor] = await Promise.all([add('technician'), add('technician')]);
  const shift = await addShift(admin, site);
  for (const day of ['01-11', '01-13']) await putOnShift(admin, shift, { id }, day);
  await addOrder({ admin, site }, { assignee_id: id });
  await addPlan({ admin, site }, { next_due: '2027-02-01', assignee_id: id });

  await admin.call('editUser', { id, ...change, successor_id: successor.id });
  expect(await admin.call('getHandover', { id })).toMatchObject(kept);
  const taken = await admin.call('getHandover', { id: successor.id });
  for (const [kind, count] of Object.entries(kept)) expect(taken[kind], kind).toBe(1 - count);
});

test('a successor is another active member of staff', async () => {
  const { admin, add } = await server.organization();
  const [guard, occupant] = [await add('guard'), await add('occupant')];
  const deactivate = ({ id }) => admin.outcome('editUser', { id: guard.id, active: false, successor_id: id });
  expect(await deactivate(guard)).toBe('422 person_deactivated');
  expect(await deactivate(occupant)).toBe('422 person_in_other_role');
  expect(await guard.outcome('getMe')).toBe('200');
});

test('a lost phone is signed out for good, with the links in its mailbox', async () => {
  const { admin, add } = await server.organization();
  const guard = await add('guard');
  await visitor.call('sendMagicLink', { email: guard.email });
  await admin.call('signOutUser', { id: guard.id });
  expect(await guard.outcome('getMe')).toBe('401 unauthenticated');
  expect(await visitor.outcome('verifySignIn', { token: tokenIn(await mailbox.take(guard.email)) })).toBe(
    '401 link_not_valid',
  );
  expect((await server.newcomer(guard.email)).id).toBe(guard.id);
});

describe('the last admin', () => {
  test('cannot be demoted, deactivated or deleted, though a deactivated one exists', async () => {
    const { admin, add } = await server.organization();
    await admin.call('editUser', { id: (await add('admin')).id, active: false });
    expect(await admin.outcome('editUser', { id: admin.id, role: 'supervisor' })).toBe('409 last_admin');
    expect(await admin.outcome('editUser', { id: admin.id, active: false })).toBe('409 last_admin');
    expect(await admin.outcome('deleteMe')).toBe('409 last_admin');
  });

  test('remains when the last two step down at once', async () => {
    const { admin, add } = await server.organization();
    const pair = [admin, await add('admin')];
    for (let round = 0; round < 8; round++) {
      const outcomes = await Promise.all(
        pair.map((each) => each.outcome('editUser', { id: each.id, role: 'guard' })),
      );
      expect(outcomes.toSorted()).toEqual(['200', '409 last_admin']);
      const demoted = outcomes.indexOf('200');
      await pair[1 - demoted].call('editUser', { id: pair[demoted].id, role: 'admin' });
    }
  });
});

describe('a new address', () => {
  test('counts once its owner confirms it, even if they tried it too early', async () => {
    const { admin, add } = await server.organization();
    const guard = await add('guard');
    const { email } = await server.newcomer();
    expect(await admin.call('editUser', { id: guard.id, email })).toMatchObject({
      email: guard.email,
      pending_email: email,
    });
    const tokens = await visitor.call('verifySignIn', { token: tokenIn(await mailbox.take(email)) });
    expect(await new Actor(server.url, tokens).call('getMe')).toMatchObject({ id: guard.id, email });
    expect(await admin.outcome('editUser', { id: guard.id, email: admin.email })).toBe('409 address_taken');
  });

  test('neither reveals nor takes another organization’s member', async () => {
    const [{ admin }, theirs] = [await server.organization(), await server.organization()];
    const { email } = theirs.admin;
    expect(await admin.call('editUser', { id: admin.id, email })).toMatchObject({ pending_email: email });
    expect(await visitor.outcome('verifySignIn', { token: tokenIn(await mailbox.take(email)) })).toBe(
      '409 address_taken',
    );
    expect(await theirs.admin.call('getMe')).toMatchObject({ email, org_id: theirs.id });
  });

  test('is withdrawn by naming the old one', async () => {
    const { admin } = await server.organization();
    const email = newEmail();
    await admin.call('editUser', { id: admin.id, email });
    await admin.call('editUser', { id: admin.id, email: admin.email });
    expect(await visitor.outcome('verifySignIn', { token: tokenIn(await mailbox.take(email)) })).toBe(
      '401 link_not_valid',
    );
  });
});

test('a deleted account keeps its name, loses its contact details and frees its address', async () => {
  const { admin, add } = await server.organization();
  const [guard, leaver] = [await add('guard'), await add('guard')];
  await guard.call('deleteMe');
  expect(await admin.outcome('deleteUser', { id: leaver.id })).toBe('409 still_active');
  await admin.call('editUser', { id: leaver.id, active: false });
  await admin.call('deleteUser', { id: leaver.id });

  for (const person of [guard, leaver]) {
    const { id } = person;
    expect(await person.outcome('getMe')).toBe('401 unauthenticated');
    expect(await admin.call('getUser', { id })).toMatchObject({
      name: 'Test guard',
      email: '',
      phone: '',
      active: false,
      deleted: true,
    });
    expect(await admin.outcome('editUser', { id, active: true })).toBe('409 account_deleted');
    expect(await (await server.newcomer(person.email)).call('getMe')).toMatchObject({ org_id: null });
  }
});
