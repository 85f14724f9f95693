import { Actor } from '@keyround/dev/server/actor';
import { runSql, scratchDatabase } from '@keyround/dev/server/databases';
import { tokenIn } from '@keyround/dev/server/mailbox';
import { startStage } from '@keyround/dev/server/stage';
import { migrate } from '@keyround/server/platform/database/migrate';
import { diskFiles } from '@keyround/server/platform/files/diskFiles';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createMemoryPhone } from '../offline/memoryPhone';
import { asText, replyTo } from './everyKindOfRecord';
import { openPhone } from './storedPhone';

const FIXTURES = new URL('fixtures/', import.meta.url);

async function upgradedServer(dump, { now, secret, files }) {
  const database = await scratchDatabase('template0');
  const FILES_DIR = await mkdtemp(join(tmpdir(), 'keyround-files-'));
  onTestFinished(() => Promise.all([database.drop(), rm(FILES_DIR, { recursive: true })]));
  await runSql(database.url, dump);
  await migrate(database.url);
  for (const [path, base64] of Object.entries(files))
    await diskFiles(FILES_DIR).put(path, Buffer.from(base64, 'base64'));
  const server = await startStage(now, { DATABASE_URL: database.url, FILES_DIR, TOKEN_SECRET: secret });
  onTestFinished(() => server.stop());
  return server;
}

async function expectOutboxesToDrain(server, { disk, people, queued }) {
  const phone = createMemoryPhone();
  for (const [table, stored] of Object.entries(disk))
    for (const [key, value] of Object.entries(stored)) phone.disk[table].set(key, value);
  const found = [];
  for (const me of people) {
    const { outbox, close } = await openPhone(phone, me, server);
    onTestFinished(close);
    found.push(...outbox.items.get().map(({ endpoint }) => endpoint));
    await outbox.send();
    await vi.waitFor(() => expect(outbox.items.get()).toEqual([]), 10_000);
  }
  expect(found.sort()).toEqual(queued.sort());
}

test.each(await readdir(FIXTURES))(
  'what version %s stored opens today: records, photos, mail and outboxes',
  async (version) => {
    const read = (name) => readFile(new URL(`${version}/${name}`, FIXTURES), 'utf8');
    const stored = JSON.parse(await read('server.json'));
    const server = await upgradedServer(await read('database.sql'), stored);

    for (const call of stored.reads)
      expect(asText(await replyTo(call, server.url, stored.tokens)), call.name).toContain(call.shows ?? '');
    await expectOutboxesToDrain(server, JSON.parse(await read('phone.json')));

    const token = tokenIn(await server.mailbox.take(stored.awaitsMail, /Sign in/));
    const occupant = new Actor(server.url, await server.visitor.call('verifySignIn', { token }));
    expect(await occupant.call('getMe')).toMatchObject({ role: 'occupant' });
  },
);
