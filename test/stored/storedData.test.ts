import { Actor } from '@keyround/dev/server/actor';
import { runSql } from '@keyround/dev/server/databases';
import { tokenIn } from '@keyround/dev/server/mailbox';
import { startStage } from '@keyround/dev/server/stage';
import { migrate } from '@keyround/server/platform/database/migrate';
import { diskFiles } from '@keyround/server/platform/files/diskFiles';
import { readdir, readFile } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createMemoryPhone } from '../offline/memoryPhone';
import { scratchStores } from '../support/testServer';
import { asText, replyTo } from './everyKindOfRecord';
import { openPhone } from './storedPhone';

const FIXTURES = new URL('fixtures/', import.meta.url);

async function upgradedServer(dump, { now, secret, files }) {
  const { settings, drop } = await scratchStores('template0');
  onTestFinished(drop);
  await runSql(settings.DATABASE_URL, dump);
  await migrate(settings.DATABASE_URL);
  for (const [path, base64] of Object.entries(files))
    await diskFiles(settings.FILES_DIR).put(path, Buffer.from(base64, 'base64'));
  const server = await startStage(now, { ...settings, TOKEN_SECRET: secret });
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
