import { MAX_PHOTO_BYTES } from '@keyround/core/photos/limits';
import { addAsset } from '@keyround/test/support/assets';
import { addPhoto, photoFile, plainPicture } from '@keyround/test/support/photos';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const server = await serverForFile();
const ours = await server.organization();
const { admin } = ours;

const upload = ({ id }, file, client_id = randomUUID()) =>
  admin.outcome('addAssetPhoto', { id, client_id }, { file });
const photosOn = async ({ id }) => (await admin.call('getAsset', { id })).photos;
const folderOf = ({ id }) => join(server.settings.FILES_DIR, ours.id, 'asset', id);

async function stored(picture) {
  const asset = await addAsset(ours);
  expect(await upload(asset, await photoFile(picture))).toBe('201');
  const [{ url, width, height }] = await photosOn(asset);
  const response = await fetch(server.url + url, {
    headers: { authorization: `Bearer ${admin.tokens.access_token}` },
  });
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  const bytes = Buffer.from(await response.arrayBuffer());
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width, height });
  return { bytes, width, height };
}

test('a photo is turned upright, cut to 1600 px on its longer side, and loses its EXIF', async () => {
  const sideways = plainPicture(4000, 3000)
    .withExif({ IFD0: { Make: 'SecretCam' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 0/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg();
  expect((await sideways.toBuffer()).includes('SecretCam')).toBe(true);
  const { bytes, ...size } = await stored(sideways);
  expect(size).toEqual({ width: 1200, height: 1600 });
  expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  expect(bytes.includes('SecretCam')).toBe(false);
});

test('a small PNG or WebP becomes a JPEG of the same size, white where it was clear', async () => {
  expect(await stored(plainPicture(300, 200).webp())).toMatchObject({ width: 300, height: 200 });
  const { bytes } = await stored(plainPicture(8, 8, 'black').ensureAlpha(0).png());
  expect((await sharp(bytes).raw().toBuffer())[0]).toBe(255);
});

test('what is no photo, or too large a one, is refused and stores nothing', async () => {
  const asset = await addAsset(ours);
  const jpeg = await plainPicture(800, 600).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const content of ['', 'plain words', svg, jpeg.subarray(0, 20), jpeg.subarray(0, jpeg.length / 2)]) {
    expect(await upload(asset, new Blob([content], { type: 'image/jpeg' }))).toBe('422 not_an_image');
  }
  expect(await upload(asset, new Blob([jpeg, Buffer.alloc(MAX_PHOTO_BYTES)]))).toBe('413 too_large');

  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(30_000, frameHeader + 5);
  jpeg.writeUInt16BE(30_000, frameHeader + 7);
  expect(await upload(asset, new Blob([jpeg]))).toBe('413 too_many_pixels');
  expect(await upload(asset, undefined)).toBe('400 invalid_input');
  expect(await photosOn(asset)).toEqual([]);
});

test('a form of plain fields uploads, and its replay stores nothing more', async () => {
  const asset = await addAsset(ours);
  const body = new FormData();
  body.append('photo', await photoFile(), 'IMG 1.jpg');
  body.append('client_id', randomUUID());
  const headers = { authorization: `Bearer ${admin.tokens.access_token}` };
  const post = async () =>
    (await fetch(`${server.url}/api/v1/assets/${asset.id}/photos`, { method: 'POST', body, headers })).status;
  expect([await post(), await post()]).toEqual([201, 200]);
  expect(await photosOn(asset)).toMatchObject([
    { id: body.get('client_id'), path: `${ours.id}/asset/${asset.id}/1.jpg` },
  ]);
});

test('of eight simultaneous uploads five are stored, each in its own file', async () => {
  const asset = await addAsset(ours);
  const file = await photoFile();
  const outcomes = await Promise.all(Array.from({ length: 8 }, () => upload(asset, file)));
  expect(outcomes.sort()).toEqual([...Array(5).fill('201'), ...Array(3).fill('422 too_many_photos')]);
  expect((await readdir(folderOf(asset))).sort()).toEqual(['1.jpg', '2.jpg', '3.jpg', '4.jpg', '5.jpg']);
});

test('removing a photo deletes its file and makes room, and its path is not used again', async () => {
  const asset = await addAsset(ours);
  for (let count = 0; count < 4; count++) await addPhoto(admin, 'addAssetPhoto', asset);
  const last = { id: asset.id, photo_id: (await addPhoto(admin, 'addAssetPhoto', asset)).id };
  await admin.call('removeAssetPhoto', last);
  expect(await admin.outcome('getAssetPhoto', last)).toBe('404 not_found');
  await addPhoto(admin, 'addAssetPhoto', asset);
  await server.jobsDone();
  expect((await readdir(folderOf(asset))).sort()).toEqual(['1.jpg', '2.jpg', '3.jpg', '4.jpg', '6.jpg']);
  expect(await photosOn(asset)).toHaveLength(5);
});

test('while the file store fails an upload is not confirmed, and the same one succeeds later', async () => {
  const asset = await addAsset(ours);
  const [file, clientId] = [await photoFile(), randomUUID()];
  await mkdir(join(folderOf(asset), '..'), { recursive: true });
  await writeFile(folderOf(asset), 'in the way');
  expect(await upload(asset, file, clientId)).toBe('503 unavailable');
  expect(await photosOn(asset)).toEqual([]);
  await rm(folderOf(asset));
  expect(await upload(asset, file, clientId)).toBe('201');
});
