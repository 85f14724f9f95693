import { freePort } from '@keyround/dev/server/freePort';
import { s3Files } from '@keyround/server/platform/files/s3Files';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addAsset } from '../support/assets';
import { listed, testFileStore } from '../support/filesSuite';
import { addPhoto } from '../support/photos';
import { serverForFile } from '../support/serverForFile';

// Named apart from the server's own settings, so that no test ever writes to a bucket in use.
const given = Object.entries(process.env).filter(([name]) => name.startsWith('TEST_S3_'));
if (given.length === 0) throw new Error('Set TEST_S3_* to a bucket to test on, as .ci/run does.');
const server = await serverForFile({
  FILES_DIR: '',
  ...Object.fromEntries(given.map(([name, value]) => [name.replace('TEST_', ''), value])),
});
const { settings } = server;
const files = s3Files(settings);

testFileStore(files, {
  'a wrong secret': s3Files({ ...settings, S3_SECRET_ACCESS_KEY: 'wrong' }),
  'no such bucket': s3Files({ ...settings, S3_BUCKET: 'no-such-bucket' }),
  'nothing listening': s3Files({ ...settings, S3_ENDPOINT: `http://127.0.0.1:${await freePort()}` }),
});

test('lists past the thousand keys of one reply', async () => {
  const folder = randomUUID();
  for (let batch = 0; batch < 21; batch++) {
    const paths = Array.from({ length: 50 }, (_, index) => `${folder}/asset/${batch}/${index}.jpg`);
    await Promise.all(paths.map((path) => files.put(path, Buffer.from('x'))));
  }
  const paths = (await listed(files, folder)).map(({ path }) => path);
  expect([paths.length, new Set(paths).size]).toEqual([1050, 1050]);
});

test('a photo goes through the server to the bucket and back', async () => {
  const { id, admin, site } = await server.organization();
  const asset = await addAsset({ admin, site });
  const photo = await addPhoto(admin, 'addAssetPhoto', asset);
  expect(await listed(files, id)).toMatchObject([{ path: photo.path }]);
  const bytes = await admin.call('getAssetPhoto', { id: asset.id, photo_id: photo.id });
  expect(bytes.toString('hex', 0, 3)).toBe('ffd8ff');
});
