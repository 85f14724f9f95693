import { describeRequest } from '@keyround/core/api/request';
import { addManyIncidents } from '@keyround/test/support/incidents';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { once } from 'node:events';
import { get } from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { expect, test } from 'vitest';

const ROWS = 4500;
const POOL_SIZE = 4;

const server = await serverForFile({ DATABASE_POOL_SIZE: String(POOL_SIZE) });

test('stalled downloads hold no connection, and one that resumes gets each row once, as it was at the start', async () => {
  const organization = await server.organization();
  const { admin } = organization;
  // Far more than the sockets' buffers take.
  await addManyIncidents(server, organization, ROWS, { date: '2027-01-12', filler: '.'.repeat(3000) });
  const { path } = describeRequest('getIncidentReport', {
    from: '2027-01-12',
    to: '2027-01-12',
    format: 'csv',
  });
  const headers = { authorization: `Bearer ${admin.tokens.access_token}` };
  const [resumed, ...abandoned] = await Promise.all(
    Array.from(
      { length: POOL_SIZE + 1 },
      async () => (await once(get(server.url + path, { headers, agent: false }), 'response'))[0],
    ),
  );

  const busy = sql`select from pg_stat_activity
    where datname = current_database() and state <> 'idle' and pid <> pg_backend_pid() and query like '%reporter_name%'`;
  await expect.poll(async () => (await busy.execute(server.db)).rows, { timeout: 20_000 }).toEqual([]);
  expect((await admin.call('getDashboard')).open_incidents).toBe(ROWS);

  await server.db.updateTable('incidents').set({ description: 'Reworded' }).execute();
  for (const response of abandoned) response.destroy();
  const cases = (await text(resumed)).match(/Case \d+/g);
  expect([cases.length, new Set(cases).size]).toEqual([ROWS, ROWS]);
});

test('a stalled archive holds no transaction, and an abandoned one holds up no other', async () => {
  const organization = await server.organization();
  const { admin } = organization;
  await addManyIncidents(server, organization, 2000, { date: '2027-01-12' });
  // Text that does not compress, and so fills the sockets' buffers.
  await sql`update incidents set description = (select string_agg(md5(id::text || n), '') from generate_series(1, 300) n)
    where org_id = ${organization.id}`.execute(server.db);
  const headers = { authorization: `Bearer ${admin.tokens.access_token}` };
  const begin = async () =>
    (
      await once(
        get(server.url + describeRequest('exportOrganization').path, { headers, agent: false }),
        'response',
      )
    )[0];

  (await begin()).destroy();
  const stalled = await begin();
  const inSnapshot = sql`select from pg_stat_activity where datname = current_database()
    and xact_start is not null and backend_type = 'client backend' and pid <> pg_backend_pid()`;
  await expect.poll(async () => (await inSnapshot.execute(server.db)).rows, { timeout: 20_000 }).toEqual([]);
  const incidents = Buffer.from(unzipSync(await buffer(stalled))['tables/incidents.csv']).toString();
  expect(incidents.match(new RegExp(organization.id, 'g'))).toHaveLength(2000);
});
