import { contract } from '@keyround/core/api/contract';
import { scratchDatabase } from '@keyround/dev/server/databases';
import { migrate } from '@keyround/server/platform/database/migrate';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { staffed } from '../access/places';
import { makeEveryKindOfRecord, replyTo, tokensOf } from '../stored/everyKindOfRecord';
import { serverForFile } from '../support/serverForFile';
import { startTestServer } from '../support/testServer';

const run = promisify(execFile);
const original = await serverForFile();

/** By the commands in docs/operating.md. */
async function backUpAndRestore({ DATABASE_URL, FILES_DIR, TOKEN_SECRET, PUBLIC_URL }) {
  const backup = await mkdtemp(join(tmpdir(), 'keyround-backup-'));
  const database = await scratchDatabase('template0');
  onTestFinished(() => Promise.all([database.drop(), rm(backup, { recursive: true })]));
  const [dump, files] = [join(backup, 'keyround.dump'), join(backup, 'files')];
  await run('pg_dump', ['--format=custom', `--file=${dump}`, DATABASE_URL]);
  await cp(FILES_DIR, files, { recursive: true });
  await run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${database.url}`, dump]);
  await migrate(database.url);
  const server = await startTestServer({
    DATABASE_URL: database.url,
    FILES_DIR: files,
    TOKEN_SECRET,
    PUBLIC_URL,
  });
  onTestFinished(() => server.stop());
  return server;
}

test(
  'a restored backup gives the same reports, photos and records, and takes new ones',
  { timeout: 300_000 },
  async () => {
    const place = await staffed(original, await original.organization());
    const everyRead = await makeEveryKindOfRecord(place);
    // An archive's entries are dated by the real clock.
    const reads = everyRead.filter(({ name }) => contract[name].download !== 'application/zip');
    expect(reads.filter(({ name }) => contract[name].path.startsWith('/reports/'))).not.toEqual([]);
    expect(reads.filter(({ name }) => contract[name].download === 'image/jpeg')).not.toEqual([]);
    await original.jobsDone();

    const restored = await backUpAndRestore(original.settings);
    restored.clock.set(original.clock.now());
    for (const read of reads) {
      const [before, after] = await Promise.all(
        [original, restored].map(({ url }) => replyTo(read, url, tokensOf(place))),
      );
      expect.soft(after, read.name).toEqual(before);
    }
    await makeEveryKindOfRecord(await staffed(restored, await restored.organization()));
  },
);
