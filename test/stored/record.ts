import { accountKey, tokenStore } from '@keyround/app/src/session/accountStorage';
import { contract } from '@keyround/core/api/contract';
import { diskFiles } from '@keyround/server/platform/files/diskFiles';
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { arrangeCall, staffed } from '../access/places';
import { createMemoryPhone } from '../offline/memoryPhone';
import { serverForFile } from '../support/serverForFile';
import { asText, makeEveryKindOfRecord, replyTo, tokensOf } from './everyKindOfRecord';
import { kindOf, openPhone, SERVER_NAME } from './storedPhone';

const SENDERS = ['guard', 'technician', 'supervisor'];
const server = await serverForFile({
  TOKEN_SECRET: 'for this fixture only, and so no secret',
  LOG_LEVEL: 'silent',
});

async function queueEveryKindOfWrite(place) {
  const phone = createMemoryPhone();
  const [people, sessions] = [[], {}];
  for (const role of SENDERS) {
    const me = await place[role].call('getMe');
    await tokenStore(phone.launch().device.secrets, accountKey(SERVER_NAME, me.id)).write(place[role].tokens);
    sessions[role] = await openPhone(phone, me, { clock: server.clock });
    people.push(me);
  }
  const queued = Object.keys(contract).filter(kindOf);
  for (const name of queued) {
    const { role, input, file } = await arrangeCall(place, name, SENDERS);
    await sessions[role].outbox.add(
      name,
      input,
      file && Buffer.from(await file.arrayBuffer()).toString('base64'),
    );
  }
  for (const session of Object.values(sessions)) session.close();
  const disk = ['values', 'secrets', 'photos'].map((table) => [table, Object.fromEntries(phone.disk[table])]);
  return { people, queued, disk: Object.fromEntries(disk) };
}

async function storedFiles({ id }) {
  const store = diskFiles(server.settings.FILES_DIR);
  const files = {};
  for await (const { path } of store.list(id))
    files[path] = (await buffer(await store.open(path))).toString('base64');
  return files;
}

/** Plain statements, so that opening it needs no PostgreSQL programs. */
function dumpDatabase() {
  const options = ['--no-owner', '--no-privileges', '--no-comments', '--rows-per-insert=1000'];
  return execFileSync('pg_dump', [...options, server.settings.DATABASE_URL], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  }).replace(/^( *--.*|\\(un)?restrict .*|SET transaction_timeout .*|)\n/gm, '');
}

test('records what this version stores', { timeout: 300_000 }, async () => {
  const { FIXTURE } = process.env;
  expect(FIXTURE, 'Name the release, as in: FIXTURE=1.0 npm run fixtures').toMatch(/^\w[\w.-]*$/);
  const place = await staffed(server, await server.organization());
  const reads = await makeEveryKindOfRecord(place);
  const phone = await queueEveryKindOfWrite(place);
  const tokens = tokensOf(place);
  // A later write may have taken a record off a list.
  for (const read of reads)
    if (!asText(await replyTo(read, server.url, tokens)).includes(read.shows)) delete read.shows;

  await server.jobsDone();
  await server.mailbox.stop();
  const awaitsMail = place.occupant.email;
  await server.visitor.call('sendMagicLink', { email: awaitsMail });
  await server.jobsDone();

  const folder = new URL(`fixtures/${FIXTURE}/`, import.meta.url);
  const files = await storedFiles(place.organization);
  const rest = {
    now: server.clock.now(),
    secret: server.settings.TOKEN_SECRET,
    tokens,
    awaitsMail,
    reads,
    files,
  };
  await mkdir(folder, { recursive: true });
  await writeFile(new URL('database.sql', folder), dumpDatabase());
  await writeFile(new URL('server.json', folder), JSON.stringify(rest, null, 1));
  await writeFile(new URL('phone.json', folder), JSON.stringify(phone, null, 1));
});
