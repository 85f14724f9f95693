import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { DESKTOP, test } from '../support/browser';
import { printedPages } from '../support/printout';
import { button, goTo, heading, inspect, radio, record, screen, sheet } from '../support/screen';
import { csvBytes, workbookBytes } from '../support/spreadsheets';

async function chooseFile(page, label, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return readFile(await file.path());
}

const plantList = (pumpName) =>
  csvBytes(
    [
      ['Inventario de equipos'],
      [],
      ['Placa', 'NOMBRE', 'Ubicación ', 'Estado', 'Fecha de instalación', 'Fin de garantía', 'Proveedor'],
      ['00082', 'Válvula general', 'Sótano', 'operativo', '03/04/2021', 'no consta', 'Aguas del Norte'],
      ['', '', '', '', '', '', ''],
      ['B-2', pumpName, 'Foso; rampa', 'Fuera de servicio', '01/02/2019', '', ''],
      ['G-1', 'Generador', 'Azotea', 'Requiere atención', '', '', 'Voltio'],
    ],
    { delimiter: ';', lineEnd: '\r\n', encoding: 'windows-1252' },
  );

test('an empty organization goes from a messy file to printed labels', async ({
  server,
  openApp,
  camera,
}) => {
  const { admin } = await server.organization();
  const page = await openApp(admin, { path: '/equipment' });
  await expect(heading(page, 'No assets yet')).toBeVisible();
  await inspect(page, 'import-offered');
  await button(page, 'Import a spreadsheet').click();
  await expect(heading(page, 'Import assets')).toBeVisible();

  await chooseFile(page, /^Choose a file/, 'equipos.csv', plantList(''));
  await button(page, 'Choose').click();
  await radio(page, 'Placa · 00082').click();
  await expect(screen(page)).toContainText('Row 6NOMBRE: This is required.');
  await inspect(page, 'import-faults');
  await radio(page, /Apr/).click();

  await chooseFile(page, 'Choose the corrected file', 'equipos.csv', plantList('Bomba de 2"'));
  await expect(heading(page, '1 thing to correct')).toBeVisible();
  await expect(radio(page, /Apr/)).toBeChecked();
  await button(page, 'Leave out “Fin de garantía”').click();
  await expect(screen(page)).toContainText('Not used: Fin de garantía, Proveedor');
  await inspect(page, 'import-preview');
  expect((await admin.call('listAssets')).items).toEqual([]);

  await button(page, 'Import 3 rows').click();
  await expect(heading(page, 'Import finished')).toBeVisible();
  await inspect(page, 'import-finished');
  expect((await admin.call('listAssets')).items).toMatchObject([
    { name: 'Bomba de 2"', location: 'Foso; rampa', status: 'down', install_date: '2019-02-01' },
    { name: 'Generador', status: 'needs_attention' },
    { name: 'Válvula general', code: '00082', install_date: '2021-04-03' },
  ]);

  await button(page, 'Print labels').click();
  await button(sheet(page), 'Print').click();
  const [labels] = await printedPages(page, 'imported-labels');
  expect(labels.text).toContain('00082');
  await camera.showPicture(await labels.cut({ left: 4.7, top: 15.2, width: 99.1, height: 38.1 }));
  await goTo(page, '/scan');
  await expect(heading(page, 'Bomba de 2"')).toBeVisible();
});

test('a workbook updates the stock, which exports and imports back unchanged', async ({
  server,
  openApp,
}) => {
  const { admin } = await server.organization();
  await admin.call('createPart', { sku: 'F-1', name: 'Fuse', unit: 'pcs', qty: 9, min_qty: 0, unit_cost: 1 });
  const page = await openApp(admin, { path: '/import/parts', viewport: DESKTOP });
  expect(String(await download(page, 'Download a template'))).toContain('SKU,Name,Unit,Quantity');

  await chooseFile(page, /^Choose a file/, 'old.xls', Buffer.alloc(512));
  await expect(page.getByRole('alert')).toContainText('Save it as CSV or XLSX');
  const headings = ['Part no.', 'Name', 'In stock', 'Price'];
  const workbook = await workbookBytes({
    'Last year': [headings, ['F-1', 'Fuse', 2, 1]],
    'This year': [headings, ['F-1', 'Fuse', 40, 1.25], ['M-7', 'Motor', 1, '1.250 €']],
  });
  await chooseFile(page, 'Choose another file', 'stock.xlsx', workbook);
  await radio(page, 'This year').click();
  await radio(page, 'Exactly 1250').click();
  await expect(screen(page)).toContainText('Quantity: 9 → 40');
  await inspect(page, 'import-updates');
  await button(page, 'Import 2 rows').click();
  await button(page, 'See the list').click();
  await expect(record(page, 'Motor')).toBeVisible();

  await button(page, 'Import or export').click();
  const exported = await download(page, 'Export all as CSV');
  expect(String(exported)).toContain('M-7,Motor,pcs,1,0,1250,No');
  await button(sheet(page), 'Import a spreadsheet').click();
  await chooseFile(page, /^Choose a file/, 'parts.csv', exported);
  await expect(screen(page)).toContainText('Everything in this file is in Keyround already.');

  await goTo(page, '/import-export');
  expect(Object.keys(unzipSync(await download(page, 'Download archive')))).toContain(
    'tables/stock_moves.csv',
  );
});
