import { Problem } from '@keyround/core/problems/problem';
import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Files } from './files';

function unavailable(cause: unknown): never {
  throw Object.assign(new Problem('unavailable'), { cause });
}

async function writeWhole(target: string, bytes: Buffer) {
  const draft = `${target}.${randomUUID()}.part`;
  await mkdir(dirname(target), { recursive: true });
  try {
    await writeFile(draft, bytes, { flush: true });
    await rename(draft, target);
  } finally {
    await rm(draft, { force: true });
  }
}

export const diskFiles = (root: string): Files => ({
  put: (path, bytes) => writeWhole(join(root, path), bytes).catch(unavailable),
  open: (path) =>
    open(join(root, path)).then(
      (file) => file.createReadStream(),
      (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? null : unavailable(error)),
    ),
  remove: (path) => rm(join(root, path), { force: true }).catch(unavailable),
});
