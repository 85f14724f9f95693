import { expect } from '@playwright/test';
import { text } from 'node:stream/consumers';
import { DESKTOP, test } from '../support/browser';
import { addManyIncidents } from '../support/incidents';
import { printedPages } from '../support/printout';
import { button, goTo, heading, inspect, radio, record, screen, sheet } from '../support/screen';
import { AWKWARD, smallMonth } from '../support/smallMonth';

const show = (page, name) => screen(page).getByRole('tab', { name }).click();
const withoutSpaces = (words) => words.replace(/\s/g, '');

/** Exports the PDF, checks that it holds each of `expected`, and gives the text of its pages. */
async function exportPdf(page, name, expected) {
  await button(page, 'Export PDF').click();
  const pages = (await printedPages(page, name)).map((each) => withoutSpaces(each.text));
  for (const words of ['Test Estates', ...expected]) expect(pages.join('')).toContain(withoutSpaces(words));
  return pages;
}

test('a supervisor previews last month’s four reports, and exports them with every name intact', async ({
  server,
  openApp,
}) => {
  const month = await smallMonth(server);
  const page = await openApp(month.supervisor, { viewport: DESKTOP });
  await page.getByRole('tab', { name: 'Reports' }).click();
  await button(page, 'Period: Last 30 days').click();
  await radio(page, 'Chosen dates').click();
  await sheet(page).getByLabel('From').fill('2027-02-10');
  await button(page, 'Done').click();
  await expect(page).toHaveURL(/from=2027-02-10/);
  await button(page, 'Period: Chosen dates').click();
  await radio(page, 'Last month').click();
  const filters = [AWKWARD.site, 'February 2027', 'America/New_York'];

  await expect(screen(page).getByRole('row', { name: /28 Feb 2027.*22:20 06:00 7 h 40 min/ })).toBeVisible();
  await expect(screen(page)).toContainText('23.58Hours worked');
  await exportPdf(page, 'attendance', [
    ...filters,
    AWKWARD.nightGuard,
    AWKWARD.dayGuard,
    AWKWARD.technician,
    'Total 23 h 35 min',
  ]);
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
  expect(file.suggestedFilename()).toBe('attendance-2027-02-01-2027-02-28.csv');
  expect(await text(await file.createReadStream())).toContain('2027-02-28 22:20:00,2027-03-01 06:00:00');

  await show(page, 'Patrols');
  await expect(screen(page)).toContainText('50%Rounds completed3 of 6');
  await exportPdf(page, 'patrol', [...filters, AWKWARD.route, '23:50–00:05', '1 Suspect', '2 Unverified']);

  await show(page, 'Incidents');
  await expect(screen(page)).toContainText('3Incidents reported');
  await exportPdf(page, 'incidents', [...filters, AWKWARD.incident, '28 Feb 2027 23:59']);

  await show(page, 'Maintenance cost');
  await expect(page).toHaveURL(/maintenance-cost/);
  await expect(screen(page)).toContainText('$90.56Total cost');
  await exportPdf(page, 'cost', [...filters, AWKWARD.order, 'Total 3.5 $70.23 $20.33 $90.56']);
  await record(page, '#1001').click();
  await expect(screen(page)).toContainText('Between ourselves');
});

test('an admin sends the owner a service report from a phone, with nothing personal in it', async ({
  server,
  openApp,
}) => {
  const { admin, addSite } = await smallMonth(server);
  await addSite();
  const page = await openApp(admin, { path: '/overview?period=last-month' });
  await button(page, 'Reports').click();
  await show(page, 'Service report');
  await expect(heading(page, 'Choose the site to report on')).toBeVisible();
  await record(page, 'Harbour').click();
  await expect(screen(page)).toContainText('69%Hours covered22.2 of 32 h');
  await inspect(page, 'report-service');

  const pages = await exportPdf(page, 'service', [
    AWKWARD.site,
    '69% Hours covered 22.2 of 32 h',
    '50% Rounds completed 3 of 6',
    '50% Preventive on time 1 of 2',
    '3 Incidents reported',
    '1 h To answer a request',
    '4 h 30 min To resolve a request',
    '3.5 of 5',
    AWKWARD.order,
    'Occupant’s request · Plumbing',
  ]);
  expect(pages.join('')).not.toMatch(
    /Ruiz|Жанна|SUM|admin|Bob|dripping|Loud|Took|ramp|Intruder|sticks|ourselves|\$/,
  );
});

test('a long report is paged and never cut: past its limit a PDF says to use CSV, and past 366 days nothing is made', async ({
  server,
  openApp,
}) => {
  const organization = await server.organization();
  await addManyIncidents(server, organization, 210, { date: '2027-01-10' });
  await addManyIncidents(server, organization, 1791, { date: '2027-01-11' });
  const until = (to) => `/reports?type=incidents&from=2027-01-10&to=${to}`;
  const page = await openApp(organization.admin, { viewport: DESKTOP, path: until('2027-01-10') });

  await expect(screen(page)).toContainText('Harbour Tower · 10 Jan 2027');
  async function reachLastDrawnRow() {
    await record(page, 'Case').last().focus();
    return Number(await screen(page).locator('[data-row]').last().getAttribute('data-row'));
  }
  await expect.poll(reachLastDrawnRow, { intervals: [100] }).toBeGreaterThan(50);
  const pages = await exportPdf(page, 'long', ['210 Incidents reported']);
  expect(pages.join('').match(/Case/g)).toHaveLength(210);
  for (const [index, words] of pages.entries()) {
    expect(words).toContain(`${index + 1}of${pages.length}`);
    if (words.includes('Case')) expect(words).toContain('DescriptionWhen');
  }

  await goTo(page, until('2027-01-11'));
  await button(page, 'Export PDF').click();
  await expect(sheet(page)).toContainText('This report has 2,001 rows, and a PDF holds up to 2,000');
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(sheet(page), 'Export CSV').click(),
  ]);
  expect((await text(await file.createReadStream())).match(/Case/g)).toHaveLength(2001);

  await goTo(page, until('2028-01-11'));
  await expect(screen(page).getByRole('alert')).toHaveText('Choose a period of at most 366 days.');
  await expect(button(page, 'Export CSV')).toBeHidden();
});
