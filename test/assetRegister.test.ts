import { expect, test } from 'vitest';
import { createAssetRegister } from '../app/src/services/assetRegister';
import { findScanned, searchAssets } from '../app/src/services/assetSearch';
import { addAsset } from './support/assets';
import { addOrder } from './support/maintenance';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();

/** The app's register for a person, on the real server and a disk that can fill up. */
function deviceOf(person, role, disk = new Map()) {
  const device = { disk, diskIsFull: false, fetched: [] };
  const api = {
    async call(name, input) {
      const reply = await person.call(name, input);
      if (name === 'getMyAssets') device.fetched.push(...reply.chunks.flatMap(({ assets }) => assets));
      return reply;
    },
  };
  const store = {
    keys: async () => [...disk.keys()],
    get: async (key) => disk.get(key) ?? null,
    set: async (key, value) => (device.diskIsFull ? Promise.reject(new Error('Full')) : disk.set(key, value)),
    remove: async (key) => disk.delete(key),
  };
  const { assets, ...register } = createAssetRegister(api, store, role);
  return Object.assign(device, register, {
    kept: assets.get,
    scan: (method, value) => findScanned(assets.get(), { method, value })?.name,
  });
}

const idEnding = (digits) => `00000000-0000-4000-8000-0000000000${digits}`;

test('a technician’s device resolves and searches as the server does, after a restart with no signal', async () => {
  const ours = await server.organization();
  const technician = await ours.add('technician');
  const pump = await addAsset(ours, { code: 'P-1', nfc_uid: 'E004010011223344', barcode: '036000291452' });
  await addAsset(ours, { name: 'Ático fan', category: 'HVAC', serial: 'SN-9', status: 'retired' });
  await addAsset(ours, { name: 'boiler', category: 'HVAC', location: 'Pump room' });
  for (const n of ['10', '2', '007', '1234567']) await addAsset(ours, { name: `Lift ${n}` });
  const elsewhere = await addAsset(ours, { site_id: (await ours.addSite()).id });
  const online = deviceOf(technician, 'technician');
  await online.update();

  const offline = deviceOf(null, 'technician', online.disk);
  await offline.restored;
  for (const scan of [
    ['qr', pump.label_url],
    ['qr', '0036000291452'],
    ['nfc', '44:33:22:11:00:01:04:e0'],
    ['code', 'p-1'],
  ]) {
    expect(offline.scan(...scan)).toBe('Booster pump');
  }
  expect(offline.scan('qr', elsewhere.label_url)).toBeUndefined();
  for (const filters of [
    {},
    { q: 'PUMP' },
    { q: 'atico' },
    { q: 'sn-' },
    { category: 'HVAC' },
    { status: 'retired' },
  ]) {
    const found = searchAssets(offline.kept(), filters);
    expect(found).not.toEqual([]);
    expect((await technician.call('listAssets', filters)).items).toMatchObject(found);
  }
});

test('only what changed is fetched: an edit, a new label, an urgent order, a move', async () => {
  const ours = await server.organization();
  const [first, second] = await Promise.all(
    ['01', '02', '03'].map((n) => addAsset(ours, { client_id: idEnding(n), name: n })),
  );
  const device = deviceOf(await ours.add('technician'), 'technician');
  async function fetchedNext() {
    device.fetched.length = 0;
    await device.update();
    return device.fetched.map(({ name }) => name).sort();
  }
  expect(await fetchedNext()).toEqual(['01', '02', '03']);
  expect(await fetchedNext()).toEqual([]);

  await ours.admin.call('editAsset', { id: first.id, name: 'Renamed' });
  expect(await fetchedNext()).toEqual(['Renamed']);
  const { label_url } = await ours.admin.call('replaceAssetLabel', { id: second.id });
  expect(await fetchedNext()).toEqual(['02']);
  expect([device.scan('qr', second.label_url), device.scan('qr', label_url)]).toEqual([undefined, '02']);
  await addOrder(ours, { asset_id: second.id, priority: 'urgent' });
  expect(await fetchedNext()).toEqual(['02']);
  expect(searchAssets(device.kept(), { status: 'down' })).toMatchObject([{ id: second.id }]);

  await ours.admin.call('editAsset', { id: first.id, site_id: (await ours.addSite()).id });
  expect(await fetchedNext()).toEqual([]);
  expect(device.scan('qr', first.label_url)).toBeUndefined();
  expect([...device.disk.keys()].sort()).toEqual(['2', '3']);
});

test('a technician who becomes a guard keeps only names and hashes', async () => {
  const ours = await server.organization();
  const person = await ours.add('technician');
  const asset = await addAsset(ours, { serial: 'SN-4471', nfc_uid: '040A1B2C' });
  const before = deviceOf(person, 'technician');
  await before.update();
  await ours.admin.call('editUser', { id: person.id, role: 'guard' });
  const device = deviceOf(person, 'guard', before.disk);
  await device.update();
  expect(device.scan('qr', asset.label_url)).toBe('Booster pump');
  const onDisk = [...device.disk.values()].join();
  for (const field of ['code', 'serial', 'qr_value', 'nfc_uid']) expect(onDisk).not.toContain(asset[field]);
});

test('with a full disk it works from memory, and saves once there is room', async () => {
  const ours = await server.organization();
  const asset = await addAsset(ours);
  const device = Object.assign(deviceOf(await ours.add('guard'), 'guard'), { diskIsFull: true });
  await device.update();
  expect([device.scan('qr', asset.label_url), device.disk.size]).toEqual(['Booster pump', 0]);
  device.diskIsFull = false;
  await device.update();
  expect([device.disk.size, device.fetched.length]).toEqual([1, 1]);
});
