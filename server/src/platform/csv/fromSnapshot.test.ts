import { serverForFile } from '@keyround/test/support/serverForFile';
import { sql } from 'kysely';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { csvDownload } from './csvDownload';
import { fromSnapshot } from './fromSnapshot';

const { db } = await serverForFile();
await sql`create table counter as select 1 as value`.execute(db);
const readCounter = async (from) => (await sql`select value from counter`.execute(from)).rows[0].value;

const fileOf = async (rows) =>
  (
    await fromSnapshot({ db }, (snapshot) =>
      csvDownload('a.csv', [{ header: 'N', number: Number }], rows(snapshot.db)),
    )
  ).content;

test('a change made while the file is being written is not in it', async () => {
  const file = await fileOf(async function* (snapshot) {
    yield await readCounter(snapshot);
    await sql`update counter set value = 2`.execute(db);
    yield await readCounter(snapshot);
  });
  expect(await text(file)).toBe('N\r\n1\r\n1\r\n');
});

test('rows are sent before the last is read, and readers who leave free their turn', async () => {
  async function* endless(snapshot) {
    for (;;) yield* Array(1000).fill(await readCounter(snapshot));
  }
  for (let reader = 0; reader < 4; reader++) {
    const file = await fileOf(endless);
    expect(String((await once(file, 'data'))[0])).toMatch(/N\r\n\d\r\n/);
    file.destroy();
  }
});

test('a failure refuses the download, or breaks it off', async () => {
  await expect(fromSnapshot({ db }, () => Promise.reject(new Error('Too long')))).rejects.toThrow('Too long');
  const file = await fileOf(async function* (snapshot) {
    yield* Array(2000).fill(1);
    await sql`select 1 / 0`.execute(snapshot);
  });
  await expect(text(file)).rejects.toThrow('division by zero');
});
