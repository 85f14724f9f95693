import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';

export const listed = (files, folder) => Readable.from(files.list(folder)).toArray();

/** What every file store must do. Each of `broken` is the same kind of store, set up so that it cannot work. */
export function testFileStore(files, broken) {
  test('gives back the bytes that were last put', async () => {
    const path = `${randomUUID()}/asset/one/1.jpg`;
    for (const bytes of [randomBytes(3_000_000), randomBytes(100).subarray(10, 20)]) {
      await files.put(path, bytes);
      expect(bytes.equals(await buffer(await files.open(path)))).toBe(true);
    }
  });

  test('of simultaneous writes to one path, one stands whole', async () => {
    const path = `${randomUUID()}/asset/one/1.jpg`;
    const versions = Array.from({ length: 6 }, () => randomBytes(200_000));
    await Promise.all(versions.map((bytes) => files.put(path, bytes)));
    const stored = await buffer(await files.open(path));
    expect(versions.filter((bytes) => bytes.equals(stored))).toHaveLength(1);
  });

  test('a removed file is absent, its neighbour stays, and removing it again is no error', async () => {
    const folder = `${randomUUID()}/asset/one`;
    for (const name of ['1.jpg', '2.jpg']) await files.put(`${folder}/${name}`, Buffer.from(name));
    await files.remove(`${folder}/1.jpg`);
    await files.remove(`${folder}/1.jpg`);
    expect(await files.open(`${folder}/1.jpg`)).toBeNull();
    expect(String(await buffer(await files.open(`${folder}/2.jpg`)))).toBe('2.jpg');
  });

  test('lists a folder at every depth, and not one whose name only begins alike', async () => {
    const folder = randomUUID();
    expect(await listed(files, folder)).toEqual([]);
    const paths = [`${folder}/asset/one/1.jpg`, `${folder}/incident/two/1.jpg`];
    for (const path of [...paths, `${folder}-more/1.jpg`]) await files.put(path, Buffer.from('x'));
    const found = await listed(files, folder);
    expect(found.map(({ path }) => path).sort()).toEqual(paths);
    expect(Math.abs(Date.parse(found[0].storedAt) - Date.now())).toBeLessThan(60_000);
  });

  test.each(Object.entries(broken))('with %s it is unavailable, and never seems empty', async (_, store) => {
    const path = 'org/asset/one/1.jpg';
    const unavailable = { code: 'unavailable' };
    await expect(store.open(path)).rejects.toMatchObject(unavailable);
    await expect(listed(store, 'org')).rejects.toMatchObject(unavailable);
    await expect(store.put(path, Buffer.from('x'))).rejects.toMatchObject(unavailable);
  });
}
