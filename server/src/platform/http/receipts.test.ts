import { serverForFile } from '@keyround/test/support/serverForFile';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const server = await serverForFile();
const newSite = () => ({ client_id: randomUUID(), name: 'Annex', lat: 1, lng: 2, radius_m: 50 });

test('a write sent many times at once is stored once, under its client_id', async () => {
  const { admin } = await server.organization();
  const site = newSite();
  const replies = await Promise.all(Array.from({ length: 25 }, () => admin.send('createSite', site)));
  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(24).fill(200), 201]);
  expect(new Set(replies.map(({ body }) => body.id))).toEqual(new Set([site.client_id]));
  expect((await admin.call('listSites', { q: 'Annex' })).items).toHaveLength(1);
});

test('the order of keys is not content, and a changed value is', async () => {
  const { admin } = await server.organization();
  const site = newSite();
  await admin.call('createSite', site);
  expect(await admin.outcome('createSite', Object.fromEntries(Object.entries(site).reverse()))).toBe('200');
  expect(await admin.outcome('createSite', { ...site, radius_m: 51 })).toBe('409 client_id_reused');
});

test('a replayed edit does not undo a later one', async () => {
  const { admin, site } = await server.organization();
  const first = { id: site.id, client_id: randomUUID(), name: 'First' };
  await admin.call('editSite', first);
  await admin.call('editSite', { id: site.id, name: 'Second' });
  expect(await admin.call('editSite', first)).toMatchObject({ id: site.id, name: 'Second' });
});

test('a refused write leaves no receipt', async () => {
  const { admin, site } = await server.organization();
  const client_id = randomUUID();
  expect(await admin.outcome('editSite', { id: randomUUID(), client_id, name: 'New' })).toBe('404 not_found');
  expect(await admin.call('editSite', { id: site.id, client_id, name: 'New' })).toMatchObject({
    name: 'New',
  });
});

test('another organization’s use of the same client_id neither clashes nor leaks', async () => {
  const [ours, theirs] = await Promise.all([server.organization(), server.organization()]);
  const site = newSite();
  await ours.admin.call('createSite', site);
  expect(await theirs.admin.call('createSite', { ...site, name: 'Theirs' })).toMatchObject({
    name: 'Theirs',
    org_id: theirs.id,
  });
  expect(await ours.admin.call('getSite', { id: site.client_id })).toMatchObject({ name: 'Annex' });
});
