import { expect } from '@playwright/test';
import { DESKTOP, test } from '../support/browser';
import { button, field, heading, record, screen, sheet, tab } from '../support/screen';
import { loseReplyTo } from '../support/signal';

test('a form keeps what was typed through its errors and a lost reply, and carries on as an edit', async ({
  server,
  openApp,
}) => {
  const { admin } = await server.organization();
  const page = await openApp(admin, { viewport: DESKTOP });
  await tab(page, 'Sites').click();
  await button(page, 'New site').click();
  await field(page, 'Name').fill('Anex');
  await field(page, 'Radius').fill('5');
  await field(page, 'Coordinates').fill('by the quay');
  await button(page, 'Save site').click();
  await expect(field(page, 'Radius')).toHaveAccessibleDescription('Enter 20 or more.');
  await expect(field(page, 'Coordinates')).toHaveAccessibleDescription(/Enter them like/);
  await expect(field(page, 'Name')).toHaveValue('Anex');

  await field(page, 'Radius').fill('150');
  await field(page, 'Coordinates').fill('41, -73');
  await loseReplyTo(page, '**/api/v1/sites');
  await button(page, 'Save site').click();
  await expect(screen(page)).toContainText('The server did not answer');

  await field(page, 'Name').fill('Annex');
  await button(page, 'Save site').click();
  await expect(screen(page).getByRole('row', { name: /Annex/ })).toBeVisible();
  expect((await admin.call('listSites')).items.map((site) => site.name)).toEqual(['Annex', 'Harbour Tower']);

  await record(page, 'Annex').click();
  await button(page, 'Archive site').click();
  await button(sheet(page), 'Archive site').click();
  await expect(record(page, 'Harbour Tower')).toBeVisible();
  await expect(record(page, 'Annex')).toBeHidden();
  await button(page, 'Archived').click();
  await record(page, 'Annex').click();
  await button(page, 'Restore site').click();
  await expect(heading(page, 'Nothing matches')).toBeVisible();
});

test('screens and filters have URLs, and back and reload keep the place', async ({ server, openApp }) => {
  const { admin, site } = await server.organization();
  const page = await openApp(admin, { path: '/sites?q=harb' });
  await screen(page).getByText('Harbour Tower').click();
  await expect(page).toHaveURL(`/sites/${site.id}`);
  await page.goBack();
  await expect(page).toHaveURL('/sites?q=harb');
  await page.goForward();
  await server.moveClocks('2027-01-13T14:00:00Z');
  await page.reload();
  await expect(heading(page, 'Harbour Tower')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Sites')).toBeVisible();
});
