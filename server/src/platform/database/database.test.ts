import { runSql, scratchDatabase } from '@keyround/dev/server/databases';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { describeError } from '../logging';
import { createDatabase, createPool } from './connect';
import { DatabaseAway } from './failures';
import { migrate } from './migrate';

const database = await scratchDatabase(process.env.TEMPLATE_DATABASE);
afterAll(() => database.drop());

function connect(url = database.url) {
  const db = createDatabase(createPool(url, 1, () => {}));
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
