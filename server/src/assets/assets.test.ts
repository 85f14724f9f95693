import { addAsset } from '@keyround/test/support/assets';
import { addOrder } from '@keyround/test/support/maintenance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const codesListed = async ({ admin }, filters) =>
  (await admin.call('listAssets', filters)).items.map(({ code }) => code);

test('an asset needs only a site, a code and a name, and an edit changes only what it names', async () => {
  const ours = await server.organization();
  const plain = await addAsset(ours);
  expect(plain).toMatchObject({
    status: 'operational',
    category: '',
    install_date: null,
    nfc_uid: null,
    photos: [],
  });
  const { id } = plain;
  const facts = { status: 'retired', serial: '007', install_date: '2019-03-01', warranty_date: '2024-02-29' };
  expect(await ours.admin.call('editAsset', { id, ...facts })).toEqual({
    ...plain,
    ...facts,
    edited_status: 'retired',
  });
  expect(await ours.admin.call('editAsset', { id })).toMatchObject(facts);
  expect(await ours.admin.call('editAsset', { id, warranty_date: null })).toMatchObject({
    ...facts,
    warranty_date: null,
  });
});

test('a code is used once in an organization, in any case and at any site', async () => {
  const [ours, theirs] = await Promise.all([server.organization(), server.organization()]);
  await Promise.all([addAsset(ours, { code: 'AHU-03' }), addAsset(theirs, { code: 'AHU-03' })]);
  const twin = { site_id: (await ours.addSite()).id, code: ' ahu-03', name: 'Twin' };
  const { status, body } = await ours.admin.send('createAsset', twin);
  expect([status, body.error.fields]).toEqual([409, { code: 'Another asset already has this code.' }]);
});

test('search finds any part of a code, name, serial or location, without case or accents', async () => {
  const ours = await server.organization();
  await addAsset(ours, { code: 'AHU-03', name: 'Climatización', serial: 'SN_4471', location: 'Ático' });
  await addAsset(ours, { code: 'P-1', name: 'Pump 50%', serial: 'SNX4471', location: 'Подвал' });
  for (const q of ['hu-0', 'ZACION', 'zación', 'n_44', ' atico '])
    expect(await codesListed(ours, { q }), q).toEqual(['AHU-03']);
  for (const q of ['%', 'подвал']) expect(await codesListed(ours, { q }), q).toEqual(['P-1']);
  expect(await codesListed(ours, { q: '4471' })).toEqual(['AHU-03', 'P-1']);
  expect(await codesListed(ours, { q: '03clim' })).toEqual([]);
});

test('a search puts names that begin with the word first, on pages of any size, unless it is sorted', async () => {
  const ours = await server.organization();
  const names = ['Pump 2', 'Púmp 10', 'Pumping set', 'Heat pump 1', 'Sump pump 1', 'Big old pump', 'Valve'];
  for (const name of names.toReversed()) await addAsset(ours, { name, location: 'Pump room' });
  await addAsset(ours, { name: 'Fan' });
  async function found(filters, cursor) {
    const { items, next_cursor } = await ours.admin.call('listAssets', { ...filters, cursor });
    return [...items.map(({ name }) => name), ...(next_cursor ? await found(filters, next_cursor) : [])];
  }
  for (const limit of [1, 2, 3, 50]) expect(await found({ q: 'PUMP', limit })).toEqual(names);
  const cursor = Buffer.from(JSON.stringify([4, '', '', ours.id])).toString('base64url');
  expect(await ours.admin.outcome('listAssets', { q: 'pump', cursor })).toBe('400 bad_cursor');
  expect(await found({ q: 'pump 1', limit: 2 })).toEqual(['Púmp 10', 'Heat pump 1', 'Sump pump 1']);
  expect((await found({ q: 'pump', sort: 'name' })).slice(0, 3)).toEqual([
    'Big old pump',
    'Heat pump 1',
    'Pump 2',
  ]);
});

test('the longest texts are stored and found, among many assets that match and among few', async () => {
  const ours = await server.organization();
  const long = (from) =>
    String.fromCodePoint(...Array.from({ length: 190 }, (_, n) => 0xac00 + ((from + n * 7919) % 11_000)));
  const { code } = await addAsset(ours, { name: long(1), serial: long(2), location: `${long(3)} loft` });
  expect(await codesListed(ours, { q: 'loft' })).toEqual([code]);
  for (const name of ['A', 'B', 'C']) await addAsset(ours, { name, code: name, location: 'Loft' });
  await addAsset(ours, { name: 'D', location: 'Cellar' });
  for (const q of ['loft', 'ft']) expect(await codesListed(ours, { q })).toEqual(['A', 'B', 'C', code]);
});

test('filters combine, pages leave no gap, and each count equals its list', async () => {
  const ours = await server.organization();
  const yard = await ours.addSite();
  await addAsset(ours, { code: 'a', name: 'A', category: 'HVAC' });
  await addAsset(ours, { code: 'b', name: 'b', category: 'HVAC', status: 'retired' });
  await addAsset(ours, { code: 'c', name: 'Ç 2', category: 'Lifts', site_id: yard.id });
  await addAsset(ours, { code: 'd', name: 'C 10', category: 'HVAC', site_id: yard.id });
  expect(await codesListed(ours, { site_id: yard.id, category: 'HVAC' })).toEqual(['d']);
  expect(await codesListed(ours, { status: 'retired,down' })).toEqual(['b']);
  const { next_cursor } = await ours.admin.call('listAssets', { limit: 2 });
  expect(await codesListed(ours, { cursor: next_cursor })).toEqual(['c', 'd']);
  const { counts } = await ours.admin.call('countAssets');
  expect(counts).toHaveLength(3);
  for (const { count, ...filters } of counts) expect(await codesListed(ours, filters)).toHaveLength(count);
});

test('an asset edited to need attention is down until both its urgent orders are closed', async () => {
  const ours = await server.organization();
  const { id } = await addAsset(ours, { code: 'LIFT' });
  const urgent = () => addOrder(ours, { asset_id: id, priority: 'urgent' });
  const orders = [await urgent(), await urgent()];
  await ours.admin.call('editAsset', { id, status: 'needs_attention' });
  for (const order of orders) {
    expect(await ours.admin.call('getAsset', { id })).toMatchObject({
      status: 'down',
      edited_status: 'needs_attention',
    });
    expect(await codesListed(ours, { status: 'down' })).toEqual(['LIFT']);
    expect(await codesListed(ours, { status: 'needs_attention' })).toEqual([]);
    await ours.admin.call('setWorkOrderStatus', { id: order.id, status: 'cancelled' });
  }
  expect(await codesListed(ours, { status: 'needs_attention' })).toEqual(['LIFT']);
});
