import { expect, test } from 'vitest';
import { addAsset } from '../../test/support/assets';
import { serverForFile } from '../../test/support/serverForFile';
import { places } from './places';

const server = await serverForFile();

test('the panel is offered each label in use, and a checkpoint’s comes with its position', async () => {
  const ours = await server.organization();
  await addAsset(ours, { nfc_uid: '040A1B' });
  await ours.admin.call('createCheckpoint', { site_id: ours.site.id, name: 'Lobby', lat: 40, lng: -74 });
  const { labels } = await places(server);
  expect(labels).toMatchObject([
    { method: 'qr', site: 'Harbour Tower', lat: null },
    { method: 'nfc' },
    { method: 'qr', lat: 40, lng: -74 },
  ]);
  for (const { method, value, kind, name } of labels) {
    expect(await ours.admin.call('resolveTag', { method, value })).toMatchObject({ kind, name });
  }
});
