import { expect } from '@playwright/test';
import { addAsset } from '../support/assets';
import { DESKTOP, test } from '../support/browser';
import { busyMorning } from '../support/busyMorning';
import { byDepth } from '../support/depth';
import { addOrder } from '../support/maintenance';
import { button, heading, inspect, radio, record, screen, tab } from '../support/screen';

const rows = (page) =>
  screen(page)
    .getByRole('row')
    .filter({ has: page.getByRole('cell') });

/** The name of each thing that opens a list, with the list's length in brackets. */
const tiles = [
  /^(\d+) Open work orders/,
  /^(\d+) Overdue/,
  /^(\d+) Open incidents/,
  /^(\d+) Low-stock parts/,
  /Patrols completed \d+ of (\d+)/,
  /PM on time \d+ of (\d+)/,
  ...[
    'present',
    'late',
    'absent',
    'due later',
    'on site',
    'operational',
    'needs? attention',
    'down',
    'retired',
  ].map((state) => new RegExp(`^(\\d+) ${state}$`)),
  /^(\d+) urgent orders/,
  /^(\d+) missed rounds/,
  /^(\d+) requests/,
];

const shareOfTiles = (turn) => byDepth({ quick: tiles.filter((_, n) => n % 4 === turn), thorough: tiles });

async function expectTilesToEqualLists(page, names) {
  for (const name of names) {
    const words = (await button(page, name).innerText()).replace(/\s+/g, ' ');
    await button(page, name).click();
    await expect(page).not.toHaveURL(/overview/);
    await expect(rows(page), words).toHaveCount(Number(name.exec(words)[1]));
    await tab(page, 'Overview').click();
  }
}

test('each tile opens a list of that many records, for both manager roles, and follows site and period', async ({
  server,
  openApp,
}) => {
  const busy = await busyMorning(server);
  const supervisors = await openApp(busy.supervisor, { viewport: DESKTOP });
  await expectTilesToEqualLists(supervisors, shareOfTiles(0));
  await button(supervisors, /^1 correction/).click();
  await expect(heading(supervisors, 'Test technician').first()).toBeVisible();
  await supervisors.close();

  const page = await openApp(busy.admin, { viewport: DESKTOP });
  await expectTilesToEqualLists(page, [
    ...shareOfTiles(1),
    /^(\d+) open alerts Test guard/,
    /^(\d+) corrections/,
  ]);
  await addOrder({ ...busy, site: busy.otherSite });
  await expect(button(page, /^11 Open work orders/)).toBeVisible();

  for (const direction of ['asc', 'desc']) {
    await button(page, 'Open orders').click();
    await expect(page).toHaveURL(`/overview?site=all&sort=open&direction=${direction}`);
  }
  await expect(rows(page)).toHaveText([/^Mill Yard6/, /^Harbour Tower5/]);
  await record(page, 'Mill Yard').click();
  await button(page, /^Period/).click();
  await radio(page, 'Today').click();
  await expect(page).toHaveURL(/period=today/);
  await expect(button(page, /^6 Open work orders/)).toBeVisible();
  await expect(button(page, /^– PM on time Nothing due/)).toBeVisible();
  await expect(button(page, /^0% Patrols completed 0 of 1/)).toBeVisible();

  await button(page, 'All trends').click();
  await expect(screen(page)).toContainText('50%: 1 of 2 arrivals were on time');
  await expect(page.getByRole('img', { name: /^Opened:.*4 Jan 1, 11 Jan 7\. Closed:/ })).toBeVisible();
  await button(page, 'Figures').first().click();
  await expect(screen(page)).toContainText('11 Jan – 12 Jan 2027Opened 7 · Closed 1');

  await tab(page, 'Patrols').click();
  await button(page, 'History').click();
  await button(screen(page).getByRole('table'), 'Status').click();
  const byStatus = ['Completed', 'Completed', 'Missed', 'Missed', 'Missed', 'Missed'].map(
    (status) => new RegExp(`Mill Yard.*${status}`),
  );
  await expect(rows(page)).toHaveText(byStatus);

  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await expect(rows(secondTab)).toHaveText(byStatus);
  await tab(secondTab, 'Incidents').click();
  await button(secondTab, /^Site/).click();
  await radio(secondTab, 'Harbour Tower').click();
  await expect(secondTab).toHaveURL(`/incidents?site=${busy.site.id}`);
  await secondTab.goBack();
  await expect(rows(secondTab)).toHaveText(byStatus);
  await expect(rows(page)).toHaveText(byStatus);
});

test('one search finds assets, orders and people, and a table keeps its order in the URL', async ({
  server,
  openApp,
}) => {
  const organization = await server.organization();
  await Promise.all([
    organization.add('technician', { name: 'Ana Pumpián' }),
    addOrder(organization, { title: 'Pump leaks' }),
    ...[1, 2, 3, 4, 5, 6].map((n) => addAsset(organization, { name: `Pump ${n}`, code: `P-${12 - n}` })),
  ]);
  const page = await openApp(organization.admin, { viewport: DESKTOP });
  await button(page, 'Search').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('pump');
  await expect(screen(page).getByRole('heading', { level: 2 })).toHaveText([
    'Assets',
    'Work orders',
    'People',
  ]);
  await inspect(page, 'search');
  await record(page, 'Pump leaks').click();
  await expect(heading(page, 'Work order 1001')).toBeVisible();
  await page.goBack();
  await button(page, 'See all').click();
  await button(page, 'Code').click();
  await expect(page).toHaveURL('/equipment?q=pump&site=all&sort=code&direction=asc');
  await expect(rows(page)).toHaveText([6, 7, 8, 9, 10, 11].map((n) => new RegExp(`P-${n}`)));
});
