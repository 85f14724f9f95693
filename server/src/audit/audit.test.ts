import { joinByInvite } from '@keyround/dev/server/cast';
import { tokenIn } from '@keyround/dev/server/mailbox';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { newEmail, TEST_START } from '@keyround/test/support/testServer';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

const server = await serverForFile();
const historyOf = async (admin, { id }) => (await admin.call('listAuditEntries', { record_id: id })).items;

test('an entry says who changed what and when, with only the changed fields and names for their ids', async () => {
  const { admin, site, addSite } = await server.organization();
  const guard = await joinByInvite(server, admin, {
    name: 'Test guard',
    role: 'guard',
    email: newEmail(),
    site_ids: [site.id],
  });
  const yard = await addSite();
  await admin.call('editUser', {
    id: guard.id,
    name: 'Test guard',
    labour_rate: '20.50',
    site_ids: [yard.id],
  });
  await admin.call('editUser', { id: guard.id, labour_rate: 20.5, site_ids: [yard.id] });
  const history = await historyOf(admin, guard);
  expect(history.map(({ action, actor_name }) => `${action} by ${actor_name}`)).toEqual([
    'changed by Test admin',
    'changed by Test guard',
    'created by Test admin',
  ]);
  expect(history[0]).toMatchObject({ at: TEST_START, record_type: 'user', label: 'Test guard' });
  expect(history[0].changes).toEqual([
    { field: 'labour_rate', before: null, after: '20.50' },
    { field: 'site_ids', before: [site.id], after: [yard.id] },
  ]);
  expect(history[0].names).toEqual({ [site.id]: 'Harbour Tower', [yard.id]: 'Mill Yard' });
});

test('an id from another organization gets no name', async () => {
  const [{ admin, site }, theirs] = [await server.organization(), await server.organization()];
  await admin.call('editSite', { id: site.id, address_note: theirs.admin.id });
  expect((await historyOf(admin, site))[0].names).toEqual({});
});

test.each([
  `update audit_entries set label = ''`,
  'delete from audit_entries',
  'truncate audit_entries cascade',
])('the database refuses: %s', (statement) =>
  expect(sql.raw(statement).execute(server.db)).rejects.toThrow('append-only'),
);

test('no table holds a deleted person’s addresses or phones, and the log still says that they changed', async () => {
  const { admin, add } = await server.organization();
  const guard = await add('guard');
  const [email, phone] = [newEmail(), '+34 600 111 222'];
  await admin.call('editUser', { ...server.stamp(), id: guard.id, email, phone });
  await server.visitor.call('verifySignIn', { token: tokenIn(await server.mailbox.take(email)) });
  expect((await historyOf(admin, guard))[0].changes).toEqual([
    { field: 'email', before: guard.email, after: email },
  ]);

  await guard.call('deleteMe');
  expect((await historyOf(admin, guard))[1].changes).toEqual([
    { field: 'email', before: null, after: null, erased: true },
  ]);
  const { rows } = await sql`
    select query_to_xml(format('select stored::text from %I stored', tablename), false, false, '')::text as content from pg_tables where schemaname = 'public'
  `.execute(server.db);
  const everything = rows.map(({ content }) => content).join();
  expect([admin.email, guard.email, email, phone].filter((detail) => everything.includes(detail))).toEqual([
    admin.email,
  ]);
});
