import { byDepth } from '@keyround/test/support/depth';
import { csvBytes, workbookBytes } from '@keyround/test/support/spreadsheets';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { readFile } from './readFile';

async function read(kind, content, options = {}) {
  const { layout, faults, rows } = await readFile({
    kind,
    bytes: Buffer.from(content),
    language: 'en',
    thisYear: 2027,
    ...options,
  });
  return {
    layout,
    values: rows.map(({ values }) => values),
    faults: [...faults, ...rows.flatMap((row) => row.faults)].map(
      ({ row, field = '', code }) => `${row} ${field} ${code}`,
    ),
    unused: layout.columns.filter(({ field }) => !field).map(({ header }) => header),
  };
}

const ASSETS = [
  {
    code: '00082',
    name: 'Válvula añadida – 5 €',
    location: 'Hall; east, upper',
    status: 'needs_attention',
    install_date: '2022-11-30',
  },
  {
    code: '90210456789012345678',
    name: '3" drain pump',
    location: 'Pit\nunder the ramp',
    status: 'down',
    install_date: '2019-06-07',
  },
  { code: 'GEN-1', name: 'Owner’s generator', location: '', status: 'operational', install_date: null },
];
const HEADINGS = [
  ['code', 'name', 'location', 'status', 'install_date'],
  [' ASSET TAG ', 'Asset  Name', 'Location Name', 'STATUS', 'Install-Date (if known)'],
  ['Código', 'NOMBRE', 'ubicacion', 'Estado', 'Fecha de instalación'],
];
const STATUSES = [
  ['needs_attention', 'down', 'operational'],
  ['Needs  Attention', ' DOWN', 'Operational'],
  ['requiere atencion', 'Fuera de servicio', 'OPERATIVO'],
];
const DATE_FORMS = ['$1-$2-$3', '$3.$2.$1', '$2/$3/$1', '$3/$2/$1 00:00'];

const tables = fc
  .record({
    headings: fc.constantFrom(...HEADINGS),
    statuses: fc.constantFrom(...STATUSES),
    dateForm: fc.constantFrom(...DATE_FORMS),
    above: fc.constantFrom(
      [],
      [['Plant list, north wing']],
      [['Plant', '', '', '', ''], [], ['Location', 'North'], ['']],
    ),
    gap: fc.constantFrom([], [[]], [['', '', '', '', ''], [' ']]),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  })
  .map(({ headings, statuses, dateForm, above, gap, order }) => {
    const arranged = (cells) => order.map((index) => cells[index]);
    const rows = ASSETS.map(({ code, name, location, install_date }, n) =>
      arranged([code, name, location, statuses[n], install_date?.replace(/(.*)-(.*)-(.*)/, dateForm) ?? '']),
    );
    return [...above, arranged(headings), ...rows.flatMap((row) => [row, ...gap])];
  });

describe('however a table is saved, it reads the same', () => {
  const savings = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    encoding: fc.constantFrom('utf8', 'utf16le', 'utf16be', 'windows-1252'),
    addBOM: fc.boolean(),
    quoteAll: fc.boolean(),
  });

  test('as CSV', () =>
    fc.assert(
      fc.asyncProperty(tables, savings, async (rows, saving) => {
        expect(await read('assets', csvBytes(rows, saving))).toMatchObject({
          values: ASSETS,
          faults: [],
          unused: [],
        });
      }),
      { numRuns: byDepth({ quick: 100, thorough: 300 }) },
    ));

  test('as XLSX', () =>
    fc.assert(
      fc.asyncProperty(tables, async (rows) => {
        const bytes = await workbookBytes({ Notes: [['Read me first']], Plant: rows });
        expect(await read('assets', bytes)).toMatchObject({
          values: ASSETS,
          faults: [],
          layout: { sheet: 'Plant' },
        });
      }),
      { numRuns: byDepth({ quick: 10, thorough: 25 }) },
    ));

  test.each(['utf8', 'windows-1252'])('in %s with a single accent, far down', async (encoding) => {
    const rows = [
      ['code', 'name'],
      ...Array.from({ length: 9000 }, (_, n) => [`${n}`, 'The pump']),
      ['last', 'Café'],
    ];
    expect((await read('assets', csvBytes(rows, { encoding }))).values.at(-1).name).toBe('Café');
  });

  test('typed by hand', async () => {
    const { values } = await read('assets', 'sep=,\ncode, name\r\n="007", 3" pump\nB, "Door, left" ');
    expect(values).toEqual([
      { code: '007', name: '3" pump' },
      { code: 'B', name: 'Door, left' },
    ]);
  });
});

test('a workbook’s own dates and numbers raise no question', async () => {
  const plant = await workbookBytes({
    A: [
      ['Code', 'Name', 'Installed'],
      [417, 'Fan', new Date('2021-04-05')],
    ],
  });
  expect(await read('assets', plant)).toMatchObject({
    values: [{ code: '417', install_date: '2021-04-05' }],
    faults: [],
  });
  const store = await workbookBytes({
    A: [
      ['SKU', 'Qty', 'Min', 'Cost', 'Archived'],
      ['F', 1.125, 0, 0.1 + 0.2, true],
    ],
  });
  expect(await read('parts', store)).toMatchObject({
    values: [{ qty: '1.125', min_qty: '0', unit_cost: '0.3', archived: true }],
    faults: [],
  });
});

test('a workbook’s padded numbers and error cells are read as they are shown', async () => {
  const padded = (value) => ({ value, format: '00000' });
  const parts = unzipSync(
    await workbookBytes({
      A: [
        ['SKU', 'Qty'],
        [padded(417), padded(3)],
        [8, 999],
      ],
    }),
  );
  const path = 'xl/worksheets/sheet1.xml';
  parts[path] = Buffer.from(
    String(Buffer.from(parts[path])).replace('><v>999<', ' t="e"><f>1/0</f><v>#DIV/0!<'),
  );
  expect(await read('parts', zipSync(parts))).toMatchObject({
    values: [{ sku: '00417', qty: '00003' }, { sku: '8' }],
    faults: ['3 qty unreadable_number'],
  });
});

test('other products’ headings are known, and the rest are listed', async () => {
  const atlas = await read(
    'assets',
    'ID,Name,Description,Status,Area,Location Name,Barcode,Warranty Expiry Date,Serial Number\n4,Tower fan,Big,Emergency Shutdown,West,Roof,TF-9,2029-07-01 08:00:00.0,0051',
  );
  expect(atlas).toMatchObject({
    values: [
      {
        code: 'TF-9',
        name: 'Tower fan',
        status: 'down',
        location: 'Roof',
        warranty_date: '2029-07-01',
        serial: '0051',
      },
    ],
    unused: ['ID', 'Description', 'Area'],
  });
  const snipe = await read(
    'assets',
    'Company,Item Name,Asset Tag,Manufacturer,Model Name,Model Number,Status,Purchase Date\nAcme,Heater,H-1,Calor,Slim,77,Ready to Deploy,2/6/22\nAcme,Heater,H-2,,,,Archived,10/19/22',
  );
  expect(snipe.values[0]).toEqual({
    code: 'H-1',
    name: 'Heater',
    maker: 'Calor',
    model: 'Slim',
    status: 'operational',
    install_date: '2022-02-06',
  });
  const plans = await read(
    'pm-plans',
    'Name,Starts On,Frequency,Recurrence Type,Title,Primary Worker,Asset Name\nYearly,2027-03-01,1,yearly,Flush,a@example.com,Heater',
  );
  expect(plans.values).toEqual([
    {
      asset_id: 'Heater',
      task: 'Flush',
      interval_count: 12,
      interval_unit: 'month',
      next_due: '2027-03-01',
      assignee_id: 'a@example.com',
    },
  ]);
  const people = await read(
    'users',
    'First Name,Last Name,Email,Employee Number\nInés,Mora,ines@example.com,007',
  );
  expect(people.values).toEqual([{ name: 'Inés Mora', email: 'ines@example.com', staff_number: '007' }]);
});

describe('nothing is guessed', () => {
  test('each column’s decimal mark comes from its own values', async () => {
    const file = 'sku;qty;min;cost\nA;3.400;1.125;2.500\nB;7,5;0.5;9';
    const { faults, layout } = await read('parts', file);
    expect(faults).toEqual(['2 unit_cost which_decimal_mark']);
    expect(layout.questions).toMatchObject([
      { header: 'cost', readings: [{ value: '2.500' }, { value: '2500' }] },
    ]);
    const answered = await read('parts', file, { decimal_comma: ['unit_cost', 'min_qty'] });
    expect(answered).toMatchObject({
      faults: [],
      values: [{ qty: '3400', min_qty: '1.125', unit_cost: '2500' }, {}],
    });
  });

  test('dates are asked about only where the order matters, and a mixed column is refused', async () => {
    const faultsOf = async (...dates) =>
      (await read('assets', ['code,installed', ...dates.map((date) => `A,${date}`)].join('\n'))).faults;
    expect(await faultsOf('1/1/2020', '2020-03-04')).toEqual([]);
    expect(await faultsOf('1/1/2020', '3/4/2020')).toEqual(['3 install_date which_date_order']);
    expect(await faultsOf('1/31/2020', '30/4/2020', '29/4/2020')).toEqual(['2 install_date mixed_notation']);
  });

  test('nor which of two like sheets, or of two like columns', async () => {
    const sheet = (code) => [
      ['Code', 'Name'],
      [code, 'Fan'],
    ];
    const bytes = await workbookBytes({ North: sheet('N'), South: sheet('S') });
    expect((await read('assets', bytes)).faults).toEqual(['1  which_sheet']);
    expect(await read('assets', bytes, { sheet: 'South' })).toMatchObject({
      faults: [],
      values: [{ code: 'S' }],
    });
    expect((await read('assets', 'code,name,Name\nA,x,y')).faults).toEqual(['1 name column_repeated']);
    expect((await read('assets', 'code,name,Name\nA,x,y', { columns: ['code', '', 'name'] })).values).toEqual(
      [{ code: 'A', name: 'y' }],
    );
  });
});

test('rows are numbered as a spreadsheet numbers them, and a damaged one swallows no other', async () => {
  const faultsOf = async (rows) =>
    (await read('assets', `Title\n\ncode,name\nA,"two\nlines"\n\n${rows}`)).faults;
  expect(await faultsOf('B,')).toEqual(['6 name required']);
  expect(await faultsOf('B,Door, left')).toEqual(['6  extra_cells']);
  expect(await faultsOf('B,"Big pump\nC,Fan')).toEqual(['6  broken_quotes']);
  expect(await faultsOf('B,"Big pump\nC,3"pipe\nD,Fan')).toEqual(['6  broken_quotes']);
});

test('a file that is no table, or is past a limit, is refused by name', async () => {
  const swollen = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(200_000) }));
  swollen.writeUInt32LE(151 * 2 ** 20, swollen.indexOf('PK\x01\x02') + 24);
  const refusals = {
    empty_file: [' \n,,\n'],
    unreadable_file: [
      Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
      zipSync({ 'content.xml': new Uint8Array(9) }),
      'PK\x03\x04cut short',
    ],
    too_many_rows: [`code\n${'A\n'.repeat(100_001)}`],
    too_many_columns: ['x,'.repeat(300)],
    workbook_too_large: [swollen],
    file_too_demanding: [
      await workbookBytes({ Plant: [['Code', 'Name'], ...Array(1700).fill(['A', 'x'.repeat(30_000)])] }),
    ],
  };
  for (const [code, files] of Object.entries(refusals)) {
    for (const file of files) await expect(read('assets', file)).rejects.toMatchObject({ code });
  }
});
