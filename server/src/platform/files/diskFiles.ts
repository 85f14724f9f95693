import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, rmdir, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { unavailable, type Files, type StoredFile } from './files';

const nullIfMissing = (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? null : unavailable(error));

async function writeWhole(target: string, bytes: Buffer) {
  const draft = `${target}.${randomUUID()}.part`;
  await mkdir(dirname(target), { recursive: true });
  try {
    await writeFile(draft, bytes, { flush: true });
    await rename(draft, target);
  } finally {
    await rm(draft, { force: true });
  }
  await flushFolder(dirname(target));
}

/** A new name survives a power cut only once its folder has been flushed, which Windows has no call for. */
async function flushFolder(path: string) {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

async function* walk(root: string, folder: string): AsyncIterable<StoredFile> {
  const entries = await readdir(join(root, folder), { withFileTypes: true }).catch(nullIfMissing);
  for (const entry of entries ?? []) {
    const path = `${folder}/${entry.name}`;
    if (entry.isDirectory()) yield* walk(root, path);
    else {
      const file = await stat(join(root, path)).catch(nullIfMissing);
      if (file) yield { path, storedAt: file.mtime.toISOString() };
    }
  }
}

export const diskFiles = (root: string): Files => ({
  async put(path, bytes) {
    const write = () => writeWhole(join(root, path), bytes);
    // `remove` may take the folder away just as it has been made.
    if ((await write().catch(nullIfMissing)) === null) await write().catch(unavailable);
  },
  open: (path) => open(join(root, path)).then((file) => file.createReadStream(), nullIfMissing),
  async remove(path) {
    await rm(join(root, path), { force: true }).catch(unavailable);
    // Each selfie has a folder of its own, which would outlast it. This fails, rightly, for one that holds more.
    await rmdir(dirname(join(root, path))).catch(() => {});
  },
  list: (folder) => walk(root, folder),
});
