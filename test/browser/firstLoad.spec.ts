import { expect } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from '../support/browser';
import { button, heading, inspect, screen, tab } from '../support/screen';

test('Today and the SOS need only the first file, and other screens follow by themselves', async ({
  server,
  openApp,
}) => {
  const { add } = await server.organization();
  const page = await openApp(await add('guard'), { serviceWorkers: 'block' });
  await page.route('**/laterScreens-*', (route) => route.abort());
  await page.reload();
  const sos = page.getByRole('button', { name: /SOS/ });
  await expect(button(page, 'Check in')).toBeVisible();
  await expect(sos).toBeVisible();

  await tab(page, 'Incidents').click();
  await expect(screen(page)).toContainText('connection');
  await expect(sos).toBeVisible();
  await inspect(page, 'screen-not-loaded');
  await page.unrouteAll();
  await expect(heading(page, /^Incidents$/)).toBeVisible();

  await tab(page, 'Incidents').dragTo(tab(page, 'Patrols'), { steps: 4 });
  await expect(page).toHaveURL('/rounds');
});

test('the first file uses none of the words that come later', () => {
  const map = readdirSync('web/source-maps').find((file) => file.startsWith('index-'));
  const { sources, sourcesContent } = JSON.parse(readFileSync(`web/source-maps/${map}`, 'utf8'));
  const used = [...sourcesContent.join().matchAll(/(?:useTexts|textsOf)\('(\w+)'/g)].map(
    ([, namespace]) => namespace,
  );
  expect(used).toContain('alerts');
  expect(
    used.filter((namespace) => !sources.some((file) => file.endsWith(`/texts/${namespace}.ts`))),
  ).toEqual([]);
});
