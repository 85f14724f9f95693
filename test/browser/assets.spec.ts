import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { addAsset } from '../support/assets';
import { DESKTOP, test } from '../support/browser';
import { printedPages } from '../support/printout';
import { button, field, goTo, heading, inspect, screen, sheet, tab } from '../support/screen';
import { loseSignal, goOffline } from '../support/signal';

const PLANT_ROOM = 'dev/device/pictures/plant-room.jpg';

test('Acceptance check 4: an admin creates the first asset, and scanning its QR opens it', async ({
  server,
  openApp,
  camera,
}) => {
  const { admin } = await server.organization();
  const page = await openApp(admin, { path: '/equipment' });
  await button(page, 'Create first asset').click();
  await field(page, 'Name').fill('Booster pump');
  await button(page, 'Save asset').click();
  await expect(field(page, 'Code')).toHaveAccessibleDescription('This is required.');
  await field(page, 'Code').fill('PUMP-01');
  await field(page, 'Location').fill('Pump room, B2');

  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await choosing).setFiles(PLANT_ROOM);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Take photo').click();
  await button(sheet(page), 'Take photo').click();
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await button(page, 'Save asset').click();
  const label = await page.getByRole('img', { name: 'QR code of Booster pump' }).locator('svg').screenshot();

  await button(page, 'Back').click();
  await button(page, 'Scan').click();
  await expect(screen(page)).toContainText('This device can’t read NFC tags. QR codes still work.');
  await camera.showPicture(label);
  await expect(heading(page, 'Booster pump')).toBeVisible();
  await expect(screen(page)).toContainText('Pump room, B2');

  // The record loads, and then the token runs out before its photos do.
  await page.route(
    '**/photos/*',
    async (route) => {
      server.clock.set('2027-01-12T15:00:00Z');
      await route.continue();
    },
    { times: 1 },
  );
  await page.reload();
  await button(page, 'Photo 1 of 2').click();
  await expect(sheet(page).getByRole('img', { name: 'Photo 1 of 2' })).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  await inspect(page, 'photo-viewer');
  await button(page, 'Next').click();
  await button(page, 'Remove photo').click();
  await button(page.getByRole('dialog', { name: 'Remove this photo?' }), 'Remove photo').click();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
});

test('a label cut from the printed sheet scans, until it is replaced', async ({
  server,
  openApp,
  camera,
}) => {
  const ours = await server.organization();
  for (let n = 10; n < 25; n++)
    await addAsset(ours, { code: `FCU-${n}`, name: `Fan coil ${n}`, category: 'HVAC' });
  await addAsset(ours, { code: 'L-1', name: 'Лифт <b>"north"</b>', status: 'down', location: 'North core' });
  const page = await openApp(ours.admin, { path: '/equipment', viewport: DESKTOP });

  async function print(paper) {
    await button(page, 'Print labels').click();
    await page.getByRole('radio', { name: paper }).click();
    await button(sheet(page), 'Print').click();
    return printedPages(page, `labels-${paper}`);
  }
  await expect(screen(page)).toContainText('16 assets · 1 down');
  const [a4, letter] = [await print('A4'), await print('Letter')];
  expect(a4.map(({ sizePt }) => sizePt)).toEqual(
    Array(2).fill([expect.closeTo(595, -0.5), expect.closeTo(842, -0.5)]),
  );
  expect(letter.map(({ sizePt }) => sizePt)).toEqual(Array(2).fill([612, 792]));
  expect(a4[1].text.replace(/\s/g, '')).toContain('Лифт<b>"north"</b>');

  const lastOfLetter = await letter[0].cut({ left: 110.3, top: 215.9, width: 101.6, height: 50.8 });
  const lastOfA4 = await a4[0].cut({ left: 106.3, top: 243.8, width: 99.1, height: 38.1 });
  await button(page, 'Scan').click();
  await camera.showPicture(lastOfLetter);
  await expect(heading(page, 'Fan coil 19')).toBeVisible();
  await camera.showPicture(lastOfA4);
  await goTo(page, '/scan');
  await expect(heading(page, 'Fan coil 23')).toBeVisible();

  await button(page, 'Bind NFC tag').click();
  await field(page, 'Tag id').fill('04:0a:1b');
  await button(sheet(page), 'Bind').click();
  await expect(screen(page)).toContainText('040A1B');
  const drawing = page.getByRole('img', { name: 'QR code' }).locator('path');
  const oldDrawing = await drawing.getAttribute('d');
  await button(page, 'Replace label').click();
  await button(sheet(page), 'Replace label').click();
  await expect(drawing).not.toHaveAttribute('d', oldDrawing);
  const sharing = page.waitForEvent('download');
  await button(page, 'Share').click();
  const shared = await readFile(await (await sharing).path());

  await goTo(page, '/scan');
  await expect(screen(page)).toContainText('Not registered');
  await camera.showPicture(shared);
  await expect(heading(page, 'Fan coil 23')).toBeVisible();

  await camera.show('MAKER-0042');
  await goTo(page, '/scan');
  await expect(screen(page)).toContainText('Not registered');
  await inspect(page, 'not-registered');
  await button(page, 'Bind to an asset').click();
  await page.getByRole('radio', { name: /Fan coil 11/ }).click();
  await expect(heading(page, 'Fan coil 11')).toBeVisible();
  await expect(screen(page)).toContainText('MAKER-0042');
});

test('with no signal a technician scans and searches assets, and a guard gets only a name', async ({
  server,
  openApp,
  camera,
}) => {
  const ours = await server.organization();
  const pump = await addAsset(ours, { code: 'PUMP-01', serial: 'SN-4471' });
  await addAsset(ours, { code: 'AHU-03', name: 'Air handler', location: 'Ático' });

  const technician = await openApp(await ours.add('technician'));
  await goOffline(technician);
  await button(technician, 'Scan').click();
  await field(technician, 'Or type an asset’s code').fill('nothing');
  await button(technician, 'Find').click();
  await expect(screen(technician)).toContainText('Not known on this device');
  await camera.show(`https://moved.example.com/t/${pump.qr_value}`);
  await expect(screen(technician)).toContainText('SN-4471');
  await button(technician, 'Back').click();
  await tab(technician, 'Assets').click();
  await screen(technician).getByPlaceholder('Name, code, serial or place').fill('atico');
  await expect(screen(technician)).not.toContainText('Booster pump');
  await expect(screen(technician)).toContainText('Air handler');

  const guard = await openApp(await ours.add('guard'));
  await camera.show('A stranger’s code');
  await button(guard, 'Scan').click();
  await expect(screen(guard)).toContainText('Not registered');
  await expect(screen(guard)).not.toContainText('Bind');
  await loseSignal(guard);
  await goTo(guard, pump.label_url);
  await expect(heading(guard, 'Booster pump')).toBeVisible();
  await expect(screen(guard)).not.toContainText('PUMP-01');
  await inspect(guard, 'label-for-a-guard');
  await button(guard, 'Report a fault').click();
  await expect(button(guard, /: Booster pump$/)).toBeVisible();
});
