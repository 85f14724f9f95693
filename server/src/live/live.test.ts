import { secondInstance } from '@keyround/test/support/instances';
import { listenAs } from '@keyround/test/support/liveSocket';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createRelay } from './relay';

const server = await serverForFile();
const patiently = { timeout: 15_000 };

test('a handshake needs a good token and an organization', async () => {
  const { admin } = await server.organization();
  await expect(listenAs(server.visitor)).rejects.toThrow('unauthenticated');
  await expect(listenAs(admin, { token: 'wrong' })).rejects.toThrow('unauthenticated');
  await expect(listenAs(admin, { token: { not: 'text' } })).rejects.toThrow('unauthenticated');
  await expect(listenAs(admin, { site_ids: 'all' })).rejects.toThrow('invalid_input');
  await expect(listenAs(await server.newcomer())).rejects.toThrow('forbidden');
  expect((await listenAs(admin, { path: '/api/v1/live' })).readies).toBe(1);
});

test('a socket hears of the sites that it named, and cannot name its way into others', async () => {
  const { admin, site, add, addSite } = await server.organization();
  const yard = await addSite();
  const chosen = await listenAs(admin, { site_ids: [site.id] });
  const overreaching = await listenAs(await add('supervisor'), { site_ids: [yard.id, site.id] });
  for (const { id } of [yard, site]) await admin.call('editSite', { id, radius_m: 120 });
  for (const { changes } of [chosen, overreaching]) {
    await expect
      .poll(() => changes.filter(({ type }) => type === 'site'), patiently)
      .toEqual([{ type: 'site', id: site.id }]);
  }
});

test('a change on one instance reaches a socket on another, also after the database dropped its listener', async () => {
  const { admin, site } = await server.organization();
  const heard = await listenAs(admin, { url: (await secondInstance(server)).url });
  await admin.call('editSite', { id: site.id, radius_m: 120 });
  await expect.poll(() => heard.changes, patiently).toEqual([{ type: 'site', id: site.id }]);

  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'keyround_live'`.execute(server.db);
  await expect.poll(() => heard.readies, patiently).toBe(2);
  await admin.call('editSite', { id: site.id, radius_m: 130 });
  await expect.poll(() => heard.changes, patiently).toHaveLength(2);
});

test('messages far longer than a notification arrive whole and in order', async () => {
  const received = [];
  const ctx = { ...server, log: console };
  const sender = createRelay(ctx, { onMessage() {}, onGap() {} });
  const hearer = createRelay(ctx, { onMessage: (message) => received.push(message), onGap() {} });
  for (const relay of [sender, hearer]) {
    await relay.start();
    onTestFinished(() => relay.stop());
  }
  const sent = ['🚨'.repeat(9000), 'a\nb', 'a\nb'].map((title) => ({
    told: { userIds: [], notice: { title } },
  }));
  for (const message of sent) sender.publish(message);
  await expect.poll(() => received.filter(({ told }) => told), patiently).toEqual(sent);
});

test.each([
  ['signs out', ({ person }) => person.call('signOut', person.tokens)],
  ['is deactivated', ({ admin, person }) => admin.call('editUser', { id: person.id, active: false })],
  ['changes role', ({ admin, person }) => admin.call('editUser', { id: person.id, role: 'guard' })],
  [
    'changes site',
    ({ admin, person, yard }) => admin.call('editUser', { id: person.id, site_ids: [yard.id] }),
  ],
])('a socket closes, on any instance, when its person %s', async (_, change) => {
  const { admin, add, addSite } = await server.organization();
  const [person, yard, { url }] = await Promise.all([add('supervisor'), addSite(), secondInstance(server)]);
  const [theirs, bystander] = await Promise.all([listenAs(person, { url }), listenAs(admin, { url })]);
  await change({ admin, person, yard });
  await expect.poll(() => theirs.socket.connected, patiently).toBe(false);
  expect(bystander.socket.connected).toBe(true);
});
