import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { DESKTOP, test } from '../support/browser';
import { byDepth } from '../support/depth';
import { button, heading, inspect, record, screen } from '../support/screen';

const PUMPS = 1000;
const TAB_STOPS = byDepth({ quick: 35, thorough: 70 });
const pump = (n) => `Pump ${String(n).padStart(4, '0')}`;

async function wheelDownTo(page, n) {
  await page.mouse.move(900, 500);
  async function turn() {
    await page.mouse.wheel(0, 5000);
    const name = await screen(page)
      .getByText(/^Pump \d+/)
      .last()
      .textContent();
    return Number(/\d+/.exec(name));
  }
  await expect.poll(turn, { intervals: [100], timeout: 60_000 }).toBeGreaterThanOrEqual(n);
}

test('a long list draws and refetches only what is near the reader, and stays in order and current', async ({
  server,
  openApp,
}) => {
  const { id: org_id, admin, site } = await server.organization();
  const now = server.clock.now();
  const pumps = Array.from({ length: PUMPS }, (_, n) => pump(n + 1)).map((name) => ({
    org_id,
    id: randomUUID(),
    site_id: site.id,
    labelled_at: now,
    created_at: now,
    name,
    code: name.replace('ump ', '-'),
    qr_value: randomUUID(),
  }));
  await server.db.insertInto('assets').values(pumps).execute();
  async function rename(n) {
    const [{ id }] = (await admin.call('listAssets', { q: pump(n) })).items;
    await admin.call('editAsset', { id, name: `${pump(n)} spare` });
  }
  const page = await openApp(admin, { path: '/equipment', viewport: DESKTOP });

  await record(page, pump(1)).focus();
  for (let n = 2; n <= TAB_STOPS; n++) {
    await expect(record(page, pump(n))).toBeAttached();
    await page.keyboard.press('Tab');
  }
  await expect(record(page, pump(TAB_STOPS))).toBeFocused();

  await wheelDownTo(page, PUMPS);
  await record(page, pump(PUMPS)).scrollIntoViewIfNeeded();
  expect(await screen(page).getByRole('row').count()).toBeLessThan(150);
  await inspect(page, 'long-list');

  let fetches = 0;
  page.on('request', (request) => (fetches += request.url().includes('/api/v1/assets?')));
  await rename(2);
  await rename(PUMPS);
  await expect(record(page, `${pump(PUMPS)} spare`)).toBeInViewport();
  expect(fetches).toBeLessThan(15);

  await record(page, pump(PUMPS)).click();
  await expect(heading(page, pump(PUMPS))).toBeVisible();
  await button(page, 'Back').click();
  await expect(record(page, pump(PUMPS))).toBeInViewport();

  await page.mouse.move(900, 500);
  await page.mouse.wheel(0, -100_000);
  await record(page, `${pump(2)} spare`).focus();
  await wheelDownTo(page, 200);
  await page.keyboard.press('Tab');
  await expect(record(page, pump(3))).toBeFocused();
});
