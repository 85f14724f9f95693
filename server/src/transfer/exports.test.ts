import { listKinds } from '@keyround/core/transfer/fields';
import { addAsset } from '@keyround/test/support/assets';
import { byDepth } from '@keyround/test/support/depth';
import { photoFile } from '@keyround/test/support/photos';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { importFile } from '@keyround/test/support/spreadsheets';
import { newEmail, SITE_CENTRE } from '@keyround/test/support/testServer';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

const server = await serverForFile();

async function archiveOf(admin) {
  const files = unzipSync(await admin.call('exportOrganization'));
  return Object.fromEntries(
    Object.entries(files).map(([path, bytes]) => [path, Buffer.from(bytes).toString()]),
  );
}

async function expectRoundTrip(admin, language) {
  const before = await archiveOf(admin);
  for (const kind of listKinds) {
    const result = await importFile(admin, kind, await admin.call('exportList', { kind, language }));
    expect(result, kind).toMatchObject({ created: 0, updated: 0, errors: [] });
    expect(result.layout.columns.filter(({ field }) => !field)).toEqual([]);
  }
  expect(await archiveOf(admin)).toEqual(before);
}

describe('export and then import changes nothing', () => {
  const text = fc
    .oneof(
      fc.string({ unit: 'binary', maxLength: 8 }),
      fc.string({ unit: fc.constantFrom(...'\'"=+-@,;|\t\r\n \u00a0\u0301\u0338a0'), maxLength: 8 }),
      fc.constantFrom('007', '1.5E+10', '="7"', "'=1", '1,234', '3/4/21', 'sep=;', 'Name'),
    )
    .filter((each) => each.trim() !== '' && !each.includes('\0'));
  const amount = fc.stringMatching(/^[1-9]\d{0,3}(\.\d{1,4})?$/);
  const degrees = fc.double({ min: -90, max: 90, noNaN: true });
  const records = fc.array(fc.record({ a: text, b: text, amount, degrees }), {
    minLength: 12,
    maxLength: 12,
  });

  test('for any text', () =>
    fc.assert(
      fc.asyncProperty(records, fc.constantFrom('en', 'es'), async (drawn, language) => {
        const { admin, addSite, add } = await server.organization();
        const technician = await add('technician');
        const site_ids = [];
        for (const [n, { a, b, amount, degrees }] of drawn.entries()) {
          const site = await addSite({ name: b });
          site_ids.push(site.id);
          const asset = await addAsset(
            { admin, site },
            { code: `${a}_${n}`, name: b, serial: a, location: a, barcode: `${b}_${n}` },
          );
          await Promise.all([
            admin.call('createPart', {
              sku: `${b}_${n}`,
              name: a,
              unit: b,
              qty: amount,
              min_qty: '2.125',
              unit_cost: amount,
            }),
            admin.call('createCheckpoint', {
              site_id: site.id,
              name: a,
              instruction: b,
              lat: degrees,
              lng: -degrees,
            }),
            admin.call('createInvite', { email: newEmail(), role: 'guard', site_ids: site_ids.slice(-2) }),
            admin.call('editUser', { id: technician.id, name: a, staff_number: b, labour_rate: amount }),
            admin.call('createPmPlan', {
              asset_id: asset.id,
              task: a,
              interval_unit: 'week',
              interval_count: n + 1,
              next_due: '2027-03-04',
              assignee_id: technician.id,
            }),
          ]);
        }
        await expectRoundTrip(admin, language);
      }),
      { numRuns: byDepth({ quick: 1, thorough: 3 }), endOnFailure: true },
    ));

  test('for records that share a name, and an asset that is down only for now', async () => {
    const organization = await server.organization();
    const { admin, site } = organization;
    await organization.addSite({ name: site.name });
    for (const lat of [40, 41, 41])
      await admin.call('createCheckpoint', { ...SITE_CENTRE, site_id: site.id, name: 'Door', lat });
    const asset = await addAsset(organization);
    await admin.call('createWorkOrder', {
      site_id: site.id,
      asset_id: asset.id,
      title: 'Leak',
      priority: 'urgent',
    });
    await expectRoundTrip(admin, 'en');
  });
});

test.each(['en', 'es'])('every heading of every template in %s is recognised', async (language) => {
  const { admin } = await server.organization();
  for (const kind of listKinds) {
    const { errors, layout } = await importFile(
      admin,
      kind,
      await admin.call('getImportTemplate', { kind, language }),
    );
    expect([...errors, ...layout.columns.filter(({ field }) => !field)]).toEqual([]);
  }
});

describe('the organization’s archive', () => {
  test('holds its records and photos, no other’s, and nothing that signs anyone in', async () => {
    const [ours, theirs] = [await server.organization(), await server.organization()];
    const { admin } = ours;
    await addAsset(theirs);
    const { id } = await addAsset(ours);
    const photo = await admin.call(
      'addAssetPhoto',
      { id, client_id: randomUUID() },
      { file: await photoFile() },
    );
    await admin.call('setPassword', { password: 'a long enough password' });
    await admin.call('createInvite', { email: newEmail(), role: 'admin', site_ids: [] });

    const archive = await archiveOf(admin);
    expect(archive['tables/assets.csv']).toContain(id);
    expect(archive['tables/users.csv']).toContain(admin.email);
    expect(archive[`photos/${photo.path}`]).toBe(
      String(await admin.call('getAssetPhoto', { id, photo_id: photo.id })),
    );
    const tables = Object.entries(archive)
      .flatMap(([path, content]) => (path.endsWith('.csv') ? content : []))
      .join();
    expect(tables).not.toMatch(/argon2|hash|token|\\x[0-9a-f]{8}/);
    expect(tables).not.toContain(theirs.id);
  });

  test('is of one moment, whatever is written while it is made', async () => {
    const organization = await server.organization();
    let downloading;
    await server.db.transaction().execute(async (holder) => {
      await sql`lock table parts`.execute(holder);
      downloading = archiveOf(organization.admin);
      const isHeldUp = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;
      await expect
        .poll(async () => (await isHeldUp.execute(server.db)).rows, { timeout: 30_000 })
        .toHaveLength(1);
      await addAsset(organization, { name: 'Added meanwhile' });
    });
    expect((await downloading)['tables/assets.csv']).not.toContain('Added meanwhile');
  });

  test('takes in a new table by itself, whole and without its secrets', async () => {
    const { id, admin } = await server.organization();
    await sql`create table lockers as select ${sql.lit(id)}::uuid as org_id, n as number, 'x' as door_token, 'x'::bytea as pin from generate_series(1, 2500) n`.execute(
      server.db,
    );
    const lines = (await archiveOf(admin))['tables/lockers.csv'].trim().split('\r\n');
    await sql`drop table lockers`.execute(server.db);
    expect(lines[0]).toBe('org_id,number');
    expect(new Set(lines).size).toBe(2501);
  });

  test('leaves out only the tables that are known to hold nothing of its own', async () => {
    const archive = await archiveOf((await server.organization()).admin);
    const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
      server.db,
    );
    expect(
      rows
        .map(({ tablename }) => tablename)
        .filter((name) => !archive[`tables/${name}.csv`])
        .sort(),
    ).toEqual([
      'job_runners',
      'kysely_migration',
      'kysely_migration_lock',
      'organization_tallies',
      'push_tokens',
      'receipts',
      'request_links',
      'session_tokens',
      'sessions',
      'sign_in_links',
      'similar_requests',
      'site_tallies',
      'tally_changes',
      'tally_horizon',
      'throttles',
    ]);
  });
});
