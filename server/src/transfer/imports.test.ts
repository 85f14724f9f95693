import { Actor } from '@keyround/dev/server/actor';
import { tokenIn } from '@keyround/dev/server/mailbox';
import { addAsset } from '@keyround/test/support/assets';
import { listenAs } from '@keyround/test/support/liveSocket';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { faultsIn, fileOf, importFile, workbookBytes } from '@keyround/test/support/spreadsheets';
import { newEmail } from '@keyround/test/support/testServer';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

const server = await serverForFile({ INVITES_PER_DAY: '6' });
const itemsOf = async (admin, list, filters) => (await admin.call(list, filters)).items;

describe('assets', () => {
  test('a dry run counts what the import then does, and each asset gets a label', async () => {
    const { admin, site } = await server.organization();
    const file = 'code,name,status\n0071,Fan,Needs attention\nB,Boiler,';
    const counts = { created: 2, updated: 0, errors: [] };
    expect(await importFile(admin, 'assets', file, { site_id: site.id, dry_run: true })).toMatchObject(
      counts,
    );
    expect(await itemsOf(admin, 'listAssets')).toEqual([]);
    expect(await importFile(admin, 'assets', file, { site_id: site.id })).toMatchObject(counts);
    const [boiler, fan] = await itemsOf(admin, 'listAssets');
    expect([boiler, fan]).toMatchObject([
      { status: 'operational' },
      { code: '0071', status: 'needs_attention', site_id: site.id },
    ]);
    expect(await admin.call('resolveTag', { method: 'qr', value: fan.label_url })).toMatchObject({
      id: fan.id,
    });
  });

  test('importing again updates by code: a missing column changes nothing, and an empty cell erases', async () => {
    const organization = await server.organization();
    const { admin } = organization;
    const before = await addAsset(organization, { code: 'P-1', category: 'Pumps', location: 'Roof' });
    await addAsset(organization, { code: 'P-2' });
    const options = { site_id: (await organization.addSite()).id };
    const file = 'code,location,maker\nP-1,,Calor\nP-2,,';
    expect((await importFile(admin, 'assets', file, { ...options, dry_run: true })).preview).toEqual([
      {
        row: 2,
        action: 'update',
        title: 'P-1 · Booster pump',
        changes: [
          { field: 'location', before: 'Roof', after: '' },
          { field: 'maker', before: '', after: 'Calor' },
        ],
      },
    ]);
    expect(await importFile(admin, 'assets', file, options)).toMatchObject({
      created: 0,
      updated: 1,
      unchanged: 1,
    });
    expect(await admin.call('getAsset', { id: before.id })).toEqual({
      ...before,
      location: '',
      maker: 'Calor',
    });
  });

  test('with any error nothing is written, and each names its row, column and cause', async () => {
    const organization = await server.organization();
    await addAsset(organization, { code: 'OLD', nfc_uid: '04:0a:1b' });
    const result = await importFile(
      organization.admin,
      'assets',
      [
        'Tag,Name,Installed,Site,NFC',
        'K-1,Kiln,,,',
        'K-2,,,,',
        'K-3,Kiln,unknown,,',
        'k-1,Kiln,,,',
        'K-5,Kiln,,Atlantis,',
        'K-6,Kiln,,,040A1B',
        '5.60225E+19,Kiln,,,',
        `K-8,${'x'.repeat(201)},,,`,
      ].join('\n'),
    );
    expect(faultsIn(result)).toEqual([
      '3 Name required',
      '4 Installed unreadable_date',
      '5 Tag repeated_row',
      '6 Site unknown_name',
      '7 NFC tag_in_use',
      '8 Tag shortened_code',
      '9 Name too_long',
    ]);
    expect(result).toMatchObject({ created: 0, updated: 0 });
    expect(result.errors[2].message).toBe('Tag: “k-1” is already in row 2.');
    expect(await itemsOf(organization.admin, 'listAssets')).toHaveLength(1);
  });

  test('a long number that a workbook has rounded is not taken for a code', async () => {
    const { admin } = await server.organization();
    const bytes = await workbookBytes({
      A: [
        ['Code', 'Name'],
        [9.02104567890123e19, 'Fan'],
      ],
    });
    expect(faultsIn(await importFile(admin, 'assets', bytes))).toEqual(['2 Code shortened_code']);
  });

  test('a missing column or site is reported once, and an undecided column by name', async () => {
    const { admin, addSite } = await server.organization();
    const yard = await addSite();
    expect(faultsIn(await importFile(admin, 'assets', 'name,location\nFan,Roof'))).toEqual([
      '1 Code column_missing',
    ]);
    expect(faultsIn(await importFile(admin, 'assets', 'code,name\nA,Fan\nB,Fan'))).toEqual([
      '1 Site column_missing',
    ]);
    const file = 'code,name,site,Installed\nA,Fan,mill  YARD,03/04/2021';
    expect(faultsIn(await importFile(admin, 'assets', file))).toEqual(['2 Installed which_date_order']);
    await importFile(admin, 'assets', file, { month_first: ['install_date'] });
    expect(await itemsOf(admin, 'listAssets')).toMatchObject([
      { site_id: yard.id, install_date: '2021-03-04' },
    ]);
  });

  test('a long import reports its progress, and does not flood those who listen', async () => {
    const { admin, add } = await server.organization();
    const [sender, technician] = [await listenAs(admin), await listenAs(await add('technician'))];
    const progress = [];
    sender.socket.on('progress', ({ done, total }) => progress.push(`${done}/${total}`));
    await importFile(
      admin,
      'assets',
      ['code,name', ...Array.from({ length: 1200 }, (_, n) => `${n},Fan`)].join('\n'),
    );
    await expect.poll(() => progress).toEqual(['1000/1200', '1200/1200']);
    await expect.poll(() => technician.changes.filter(({ type }) => type === 'asset')).toHaveLength(2);
  });

  test('more waiting imports than there are connections hold up no SOS', async () => {
    const organization = await server.organization();
    const guard = await organization.add('guard');
    const { id, code } = await addAsset(organization);
    const blocked = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    const imports = await server.db.transaction().execute(async (db) => {
      await db.selectFrom('assets').select('id').where('id', '=', id).forUpdate().execute();
      const started = Array.from({ length: 14 }, () =>
        importFile(organization.admin, 'assets', `code,name\n${code},Renamed`),
      );
      await expect
        .poll(async () => (await blocked.execute(server.db)).rows.length, { timeout: 30_000 })
        .toBe(2);
      expect(await guard.outcome('raiseAlert', server.stamp())).toBe('201');
      return started;
    });
    expect((await Promise.all(imports)).filter(({ updated }) => updated)).toHaveLength(1);
  });

  test('an unknown list, a missing file and one that is too large are refused', async () => {
    const { admin } = await server.organization();
    expect(await admin.outcome('importList', { kind: 'ships' }, fileOf('code'))).toBe('404 not_found');
    expect(await admin.outcome('importList', { kind: 'assets' })).toBe('400 invalid_input');
    expect(
      await admin.outcome('importList', { kind: 'assets', columns: ['code', 'code'] }, fileOf('a,b')),
    ).toBe('400 invalid_input');
    expect(await admin.outcome('importList', { kind: 'assets' }, fileOf(''))).toBe('422 empty_file');
    expect(await admin.outcome('importList', { kind: 'assets' }, fileOf(Buffer.alloc(21 * 2 ** 20)))).toBe(
      '413 too_large',
    );
  });
});

test('a changed quantity is a stock move, a changed price is audited, and a replay does neither again', async () => {
  const { admin } = await server.organization();
  await importFile(
    admin,
    'parts',
    'Name;SKU;Quantity;Minimum Quantity;Cost\nBelt;0090;3.400;5;7,25 €\nGrease;G;1,5;1,5;2.040,00 €',
  );
  const [belt, grease] = await itemsOf(admin, 'listParts');
  expect([belt, grease]).toMatchObject([
    { sku: '0090', unit: 'pcs', qty: '3400', unit_cost: '7.25' },
    { qty: '1.5', unit_cost: '2040.00', low_stock: false },
  ]);
  const recount = (
    (client_id) => () =>
      importFile(admin, 'parts', 'sku,qty,cost\n0090,4,8\nG,1.50,2040', { client_id })
  )(randomUUID());
  expect(await recount()).toMatchObject({ updated: 1, unchanged: 1 });
  await admin.call('adjustStock', { id: belt.id, delta: -1, reason: 'Lost' });
  expect(await recount()).toMatchObject({ updated: 1, unchanged: 1 });

  expect(await itemsOf(admin, 'listStockMoves', { id: belt.id })).toMatchObject([
    { delta: '-1', qty_after: '3' },
    { kind: 'adjustment', delta: '-3396', reason: 'Imported from a file', user_id: admin.id },
    { kind: 'opening', delta: '3400' },
  ]);
  expect(await itemsOf(admin, 'listAuditEntries', { record_id: belt.id })).toMatchObject([
    { changes: [{ field: 'unit_cost', before: '7.25', after: '8' }] },
    { action: 'created' },
  ]);
  expect(await itemsOf(admin, 'listNotices')).toMatchObject([{ kind: 'low_stock' }]);
});

describe('people', () => {
  test('are invited once, and join with the details that the file gave', async () => {
    const { admin, site, addSite } = await server.organization();
    const yard = await addSite();
    const email = newEmail();
    const file = `Correo,Nombre,Rol,Sedes,Nº de empleado\n${email.toUpperCase()},Inés Mora,Vigilante,"Harbour Tower, Mill Yard",007`;
    expect(await importFile(admin, 'users', file)).toMatchObject({ created: 1 });
    expect(await importFile(admin, 'users', file)).toMatchObject({ created: 0, updated: 0 });
    expect(await importFile(admin, 'users', `email,role\n${email},technician`)).toMatchObject({ updated: 1 });

    const token = tokenIn(await server.mailbox.take(email));
    const { id } = await new Actor(server.url, await server.visitor.call('verifySignIn', { token })).call(
      'getMe',
    );
    expect(await admin.call('getUser', { id })).toMatchObject({
      name: 'Inés Mora',
      role: 'technician',
      site_ids: [site.id, yard.id],
      staff_number: '007',
    });
  });

  test('who have joined are edited and audited, but nobody changes their own role', async () => {
    const { admin, add } = await server.organization();
    const guard = await add('guard');
    expect(
      faultsIn(
        await importFile(
          admin,
          'users',
          `email,role\n${admin.email},guard\nnobody,guard\n${newEmail()},chief`,
        ),
      ),
    ).toEqual(['2 role own_role', '3 email invalid_email', '4 role unknown_word']);
    await importFile(admin, 'users', `email,role\n${guard.email},Supervisor`);
    const [latest] = await itemsOf(admin, 'listAuditEntries', { record_id: guard.id });
    expect(latest.changes).toEqual([{ field: 'role', before: 'guard', after: 'supervisor' }]);
  });

  test('count against the day’s invites, which a dry run checks and does not use up', async () => {
    const { admin } = await server.organization();
    const invite = (count, dry_run) =>
      admin.outcome(
        'importList',
        { kind: 'users', role: 'guard', dry_run },
        fileOf(['email', ...Array.from({ length: count }, () => newEmail())].join('\n')),
      );
    expect([
      await invite(7, true),
      await invite(6, true),
      await invite(6, false),
      await invite(1, false),
    ]).toEqual(['429 too_many_invites', '200', '200', '429 too_many_invites']);
    expect(await itemsOf(admin, 'listInvites')).toHaveLength(6);
  });
});

test('checkpoints are matched by name within their site, also when a file arrives twice at once', async () => {
  const { admin, site, addSite } = await server.organization();
  const yard = await addSite();
  const file = 'Checkpoint;Latitude;Longitude\nGate;40,001;-74,002';
  const results = await Promise.all(
    [site, site, yard].map(({ id }) => importFile(admin, 'checkpoints', file, { site_id: id })),
  );
  expect(results.map(({ created }) => created).sort()).toEqual([0, 1, 1]);
  await importFile(admin, 'checkpoints', 'name,site,notes\nGate,Mill Yard,Try the lock');
  expect(await itemsOf(admin, 'listCheckpoints', { site_id: yard.id })).toMatchObject([
    { lat: 40.001, lng: -74.002, instruction: 'Try the lock' },
  ]);
  expect(await itemsOf(admin, 'listCheckpoints', { site_id: site.id })).toMatchObject([{ instruction: '' }]);
});

test('plans are matched by asset and task, and go only to someone who could do the work', async () => {
  const organization = await server.organization();
  const { admin, add } = organization;
  const [technician, guard] = [await add('technician'), await add('guard')];
  const asset = await addAsset(organization, { code: 'P-1' });
  const plans = (...rows) =>
    importFile(admin, 'pm-plans', ['Asset,Task,Frequency,Due,Assignee', ...rows].join('\n'));
  expect(
    faultsIn(
      await plans(
        `P-1,Oil,weekly,2027-03-31,${guard.email}`,
        'P-9,Oil,weekly,2027-03-31,',
        'P-1,Dust,often,2027-03-31,',
        'P-1,Wash,400 days,2027-03-31,',
      ),
    ),
  ).toEqual([
    '2 Assignee person_in_other_role',
    '3 Asset unknown_name',
    '4 Frequency unreadable_interval',
    '5 Frequency too_high',
  ]);
  expect(await plans('p-1,Oil,Quarterly,2027-03-15,Test technician')).toMatchObject({ created: 1 });
  expect(await plans(`Booster pump,Oil,Quarterly,2027-03-31,${technician.email}`)).toMatchObject({
    created: 0,
    updated: 1,
  });
  expect(await itemsOf(admin, 'listPmPlans')).toMatchObject([
    {
      asset_id: asset.id,
      interval_count: 3,
      interval_unit: 'month',
      next_due: '2027-03-31',
      anchor_day: 31,
      assignee_id: technician.id,
    },
  ]);
});
