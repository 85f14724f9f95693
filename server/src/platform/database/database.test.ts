import { runSql, scratchDatabase } from '@keyround/dev/server/databases';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { describeError } from '../logging';
import { createDatabase } from './connect';
import { createPool } from './pool';
import { DatabaseAway } from './failures';
import { migrate } from './migrate';
import { together } from './together';

const database = await scratchDatabase(process.env.TEMPLATE_DATABASE);
afterAll(() => database.drop());

function connect(url = database.url, options = {}) {
  const db = createDatabase(createPool(url, 1, () => {}, options));
  onTestFinished(() => db.destroy());
  return async (query) => (await query.execute(db)).rows;
}

test('options in the address apply, but cannot change how instants are read', async () => {
  const options = encodeURIComponent('-c TimeZone=Asia/Tokyo -c DateStyle=German -c work_mem=7MB');
  const run = connect(`${database.url}${database.url.includes('?') ? '&' : '?'}options=${options}`);
  expect(
    await run(sql`select '2027-01-12T14:00Z'::timestamptz as at, current_setting('work_mem') as memory`),
  ).toEqual([{ at: '2027-01-12T14:00:00.000Z', memory: '7MB' }]);
});

test('when a newer instance adds a column, a prepared statement asks for one retry and then works', async () => {
  const run = connect();
  await run(sql`create table growing as select 1 as one`);
  const read = sql`select * from growing where one = ${1}`;
  await run(read);
  await runSql(database.url, 'alter table growing add two integer');
  await expect(run(read)).rejects.toBeInstanceOf(DatabaseAway);
  expect(await run(read)).toEqual([{ one: 1, two: null }]);
});

test('a connection that gives no answer is given up, and the next statement gets another', async () => {
  const run = connect(database.url, { answerWithinMs: 2000 });
  const whoAnswers = sql`select pg_backend_pid()`;
  const first = await run(whoAnswers);
  await expect(run(sql`select pg_sleep(30)`)).rejects.toBeInstanceOf(DatabaseAway);
  expect(await run(whoAnswers)).not.toEqual(first);
});

test('a logged error names its code and constraint, and none of the values', async () => {
  const run = connect();
  await run(sql`create table places (lat float8 constraint northern check (lat > 0))`);
  const logged = async (lat) =>
    JSON.stringify(await run(sql`insert into places values (${lat})`).catch(describeError));
  const [refused, unreadable] = [await logged(-40.123456), await logged('40.123456 N')];
  expect(refused).toContain('"constraint":"northern"');
  expect(unreadable).toContain('"code":"22P02"');
  expect(refused + unreadable).not.toContain('123456');
});

test('a database that a newer version has migrated is refused', async () => {
  await runSql(database.url, "insert into kysely_migration values ('999_future', '2099-01-01')");
  await expect(migrate(database.url)).rejects.toThrow('upgraded by a newer Keyround (999_future)');
});

describe('a pipelined transaction', () => {
  function open(connections = 1) {
    const db = createDatabase(createPool(database.url, connections, () => {}));
    onTestFinished(() => db.destroy());
    return db;
  }
  async function newTable(db, name) {
    const table = sql.table(name);
    await sql`create table ${table} (n integer constraint positive check (n > 0))`.execute(db);
    return {
      add: (on, n) => sql`insert into ${table} values (${n})`.execute(on),
      all: async (on) =>
        (await sql`select n from ${table} where n > ${0}`.execute(on)).rows.map(({ n }) => n),
    };
  }

  test('reads only once the lock that was asked for first is held', async () => {
    const db = open(8);
    const numbers = await newTable(db, 'counted');
    const addNext = () =>
      db.pipelinedTransaction(async (tx) => {
        const [, stored] = await together([
          sql`select pg_advisory_xact_lock(${7})`.execute(tx),
          numbers.all(tx),
        ]);
        await numbers.add(tx, stored.length + 1);
      });
    await Promise.all(Array.from({ length: 40 }, addNext));
    expect(new Set(await numbers.all(db)).size).toBe(40);
  });

  test('fails with the first cause, keeps nothing, and leaves its connection usable', async () => {
    const db = open();
    const numbers = await newTable(db, 'refused');
    const outcomes = [];
    const attempt = db.pipelinedTransaction(async (tx) =>
      outcomes.push(
        ...(await Promise.allSettled([numbers.add(tx, 1), numbers.add(tx, -1), numbers.all(tx)])),
      ),
    );
    await expect(attempt).rejects.toMatchObject({ constraint: 'positive' });
    expect(outcomes.map(({ reason }) => reason?.constraint)).toEqual([undefined, 'positive', 'positive']);
    expect(await numbers.all(db)).toEqual([]);
  });

  test('takes no statement once it is over', async () => {
    const db = open();
    const numbers = await newTable(db, 'late');
    const ended = await db.pipelinedTransaction(async (tx) => tx);
    await expect(numbers.add(ended, 1)).rejects.toThrow('over');
    expect(await numbers.all(db)).toEqual([]);
  });
});
