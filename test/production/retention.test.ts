import { DAY_MS, plusMs, systemClock } from '@keyround/core/values/time';
import { diskFiles } from '@keyround/server/platform/files/diskFiles';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addAsset } from '../support/assets';
import { listed } from '../support/filesSuite';
import { addPhoto } from '../support/photos';
import { serverForFile } from '../support/serverForFile';
import { newEmail } from '../support/testServer';

const server = await serverForFile();
const count = async (table) => (await server.db.selectFrom(table).selectAll().execute()).length;

test('links, throttles, sessions and receipts are each swept when their time is up', async () => {
  const { admin, site } = await server.organization();
  await admin.call('editSite', { ...server.stamp(), id: site.id, name: 'Annex' });
  await server.visitor.call('sendMagicLink', { email: newEmail() });
  async function keptAfter(days) {
    server.clock.advance(days * DAY_MS);
    for (const sweep of ['dropExpiredSessions', 'dropLapsedThrottles', 'dropOldReceipts'])
      await server.sweep(sweep);
    const tables = ['sign_in_links', 'throttles', 'sessions', 'session_tokens', 'receipts'];
    const counts = await Promise.all(tables.map(count));
    return tables.filter((_, index) => counts[index] > 0);
  }
  expect(await keptAfter(0)).toHaveLength(5);
  expect(await keptAfter(1)).toEqual(['sessions', 'session_tokens', 'receipts']);
  expect(await keptAfter(178)).toEqual(['receipts']);
  expect(await keptAfter(2)).toEqual([]);
});

test('a file that no photo names goes after 30 days, and what is not ours stays', async () => {
  const { id, admin, site } = await server.organization();
  const files = diskFiles(server.settings.FILES_DIR);
  const asset = await addAsset({ admin, site });
  const photo = await addPhoto(admin, 'addAssetPhoto', asset);
  const orphans = [
    `${id}/asset/${asset.id}/2.jpg`,
    `${id}/attendance/${randomUUID()}/1.jpg`,
    `${photo.path}.${randomUUID()}.part`,
  ];
  const [notes, anotherInstallation] = [`${id}/notes.txt`, randomUUID()];
  for (const path of [...orphans, notes, `${anotherInstallation}/asset/${asset.id}/1.jpg`])
    await files.put(path, Buffer.from('x'));
  async function keptAfter(days) {
    // The store dates its files by the real clock.
    server.clock.set(plusMs(systemClock.now(), days * DAY_MS));
    await server.sweep('deleteOrphanedFiles');
    return (await listed(files, id)).map(({ path }) => path).sort();
  }
  expect(await keptAfter(29)).toHaveLength(5);
  expect(await keptAfter(31)).toEqual([photo.path, notes]);
  expect(await listed(files, anotherInstallation)).toHaveLength(1);
});
