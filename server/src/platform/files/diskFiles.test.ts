import { testFileStore } from '@keyround/test/support/filesSuite';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { diskFiles } from './diskFiles';

const root = await mkdtemp(join(tmpdir(), 'keyround-files-'));
afterAll(() => rm(root, { recursive: true }));
await writeFile(join(root, 'plain'), '');
const files = diskFiles(root);

testFileStore(files, { 'a file in its folder’s place': diskFiles(join(root, 'plain')) });

test('a record’s folder goes with its last file', async () => {
  await files.put('org/attendance/one/1.jpg', Buffer.from('x'));
  await files.remove('org/attendance/one/1.jpg');
  expect(await readdir(join(root, 'org/attendance'))).toEqual([]);
});
