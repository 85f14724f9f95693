import { addAsset } from '@keyround/test/support/assets';
import { addCheckpoint } from '@keyround/test/support/patrols';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';
import { findLabelAsOf } from './labels';

const server = await serverForFile();
const resolve = async (person, method, value) => {
  const { body } = await person.send('resolveTag', { method, value });
  return body.id ?? body.error.message;
};

test('an asset’s label is its public address with 128 random bits, and resolves under any host', async () => {
  const ours = await server.organization();
  const asset = await addAsset(ours);
  expect(asset.qr_value).toMatch(/^[0-9a-f]{32}$/);
  expect(asset.label_url).toBe(`${server.url}/t/${asset.qr_value}`);
  for (const text of [asset.qr_value, asset.label_url, `https://old.example.com/t/${asset.qr_value}`]) {
    expect(await resolve(ours.admin, 'qr', text)).toBe(asset.id);
  }
});

test('a guard learns only the name, and a typed code never finds a checkpoint', async () => {
  const ours = await server.organization();
  const guard = await ours.add('guard');
  const asset = await addAsset(ours, { code: 'Ahu-03', barcode: '5012345678900' });
  const checkpoint = await addCheckpoint(ours, { barcode: 'LOBBY-1' });
  expect(await guard.call('resolveTag', { method: 'qr', value: asset.label_url })).toEqual({
    kind: 'asset',
    id: asset.id,
    site_id: ours.site.id,
    name: 'Booster pump',
  });
  expect(await guard.call('resolveTag', { method: 'qr', value: checkpoint.qr_value })).toEqual({
    kind: 'checkpoint',
    id: checkpoint.id,
    site_id: ours.site.id,
    name: 'Lobby',
  });
  expect(await resolve(guard, 'code', ' AHU-03 ')).toBe(asset.id);
  expect(await resolve(guard, 'code', '5012345678900')).toBe(asset.id);
  expect(await resolve(guard, 'code', 'LOBBY-1')).toBe('Not registered');
});

test('another organization’s label is not registered, and its tag can be bound here too', async () => {
  const [ours, theirs] = await Promise.all([server.organization(), server.organization()]);
  const foreign = await addAsset(theirs, { nfc_uid: '040A1B' });
  expect(await ours.admin.outcome('resolveTag', { method: 'qr', value: foreign.label_url })).toBe(
    '404 not_registered',
  );
  expect(await resolve(ours.admin, 'nfc', '040A1B')).toBe('Not registered');
  const own = await addAsset(ours, { nfc_uid: '040A1B' });
  expect(await resolve(ours.admin, 'nfc', '040A1B')).toBe(own.id);
  expect(await resolve(theirs.admin, 'nfc', '040A1B')).toBe(foreign.id);
});

test('an NFC id is one tag in any spelling or byte order', async () => {
  const ours = await server.organization();
  const { id } = await addAsset(ours);
  expect(await ours.admin.call('editAsset', { id, nfc_uid: '04:0a:1b' })).toMatchObject({
    nfc_uid: '040A1B',
  });
  expect(await resolve(ours.admin, 'nfc', '040A1B')).toBe(id);
  await ours.admin.call('editAsset', { id, nfc_uid: 'E004010011223344' });
  expect(await resolve(ours.admin, 'nfc', '44332211000104E0')).toBe(id);
  expect(await resolve(ours.admin, 'nfc', '040A1B')).toBe('Not registered');
  const { body } = await ours.admin.send('editAsset', { id, nfc_uid: 'the blue one' });
  expect(body.error.fields.nfc_uid).toMatch(/hexadecimal/);
});

test('a code has one owner, among assets and checkpoints, until it is unbound', async () => {
  const ours = await server.organization();
  const { admin } = ours;
  const checkpoint = await addCheckpoint(ours, { nfc_uid: '04:0a:1b', barcode: 'OLD-7' });
  const { id, label_url } = await addAsset(ours);
  for (const taken of [{ nfc_uid: '040A1B' }, { barcode: 'OLD-7' }, { barcode: checkpoint.qr_value }]) {
    expect(await admin.outcome('editAsset', { id, ...taken })).toBe('409 tag_in_use');
  }
  expect(await admin.outcome('editCheckpoint', { id: checkpoint.id, barcode: label_url })).toBe(
    '409 tag_in_use',
  );
  await admin.call('editCheckpoint', { id: checkpoint.id, nfc_uid: null, barcode: '' });
  await admin.call('editAsset', { id, nfc_uid: '040A1B', barcode: 'OLD-7' });
  expect([await resolve(admin, 'nfc', '040A1B'), await resolve(admin, 'qr', 'OLD-7')]).toEqual([id, id]);
});

test('of simultaneous bindings of one tag, one succeeds', async () => {
  const ours = await server.organization();
  const assets = await Promise.all(Array.from({ length: 6 }, () => addAsset(ours)));
  const outcomes = await Promise.all(
    assets.map(({ id }) => ours.admin.outcome('editAsset', { id, nfc_uid: '040A1B' })),
  );
  expect(outcomes.sort()).toEqual(['200', ...Array(5).fill('409 tag_in_use')]);
});

test('replacing a label revokes the old one, but not for a scan made before', async () => {
  const ours = await server.organization();
  const old = await addAsset(ours, { nfc_uid: '040A1B' });
  server.clock.set('2027-01-12T14:10:00.000Z');
  const replacement = { id: old.id, ...server.stamp() };
  const { qr_value } = await ours.admin.call('replaceAssetLabel', replacement);
  expect(await ours.admin.call('replaceAssetLabel', replacement)).toMatchObject({
    qr_value,
    nfc_uid: '040A1B',
  });
  expect(await resolve(ours.admin, 'qr', qr_value)).toBe(old.id);
  expect(await resolve(ours.admin, 'qr', old.label_url)).toBe('Not registered');

  const ownerAt = (at) =>
    findLabelAsOf({ db: server.db, caller: { orgId: ours.id } }, { method: 'qr', value: old.label_url }, at);
  expect(await ownerAt('2027-01-12T14:09:59Z')).toMatchObject({
    owner_id: old.id,
    revoked_at: replacement.at,
  });
  expect(await ownerAt('2027-01-12T14:10:00Z')).toBeUndefined();
});
