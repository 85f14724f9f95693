import { expect } from '@playwright/test';
import { once } from 'node:events';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { extname, join } from 'node:path';
import { buildServiceWorker } from '../../web/worker/build.mjs';
import { test } from '../support/browser';
import { installApp } from '../support/installation';
import { button, screen } from '../support/screen';

const MEDIA_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.wasm': 'application/wasm' };

/** Serves a copy of the built app, which the test can turn into a later release. */
async function serveCopy(folder) {
  cpSync('web/dist', folder, { recursive: true });
  const host = createServer(({ url }, response) => {
    const file = join(folder, extname(url) ? url : 'index.html');
    if (!existsSync(file)) return response.writeHead(404).end();
    response.writeHead(200, { 'content-type': MEDIA_TYPES[extname(file)] ?? '' }).end(readFileSync(file));
  }).listen(0, '127.0.0.1');
  await once(host, 'listening');
  return host;
}

test('an update reaches the next load, and a tab that stays open keeps its files', async ({
  context,
}, testInfo) => {
  const folder = testInfo.outputPath('release');
  const host = await serveCopy(folder);
  const url = `http://127.0.0.1:${host.address().port}`;
  const oldTab = await context.newPage();
  await oldTab.goto(url);
  await oldTab.waitForFunction(() => navigator.serviceWorker.controller !== null);

  const sound = readdirSync(folder, { recursive: true }).find((file) => /alarm.*wav$/.test(file));
  rmSync(join(folder, sound));
  const index = join(folder, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('<body>', '<body data-release="next">'));
  await buildServiceWorker(folder);
  await oldTab.evaluate(async () => {
    const takenOver = new Promise((resolve) =>
      navigator.serviceWorker.addEventListener('controllerchange', resolve),
    );
    const asking = setInterval(() => dispatchEvent(new Event('online')), 500);
    await takenOver;
    clearInterval(asking);
  });
  host.close().closeAllConnections();

  const newTab = await context.newPage();
  await newTab.goto(`${url}/patrols`);
  await expect(newTab.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(button(newTab, 'Sign in')).toBeVisible();
  const firstBytes = (file) =>
    fetch(`/${file}`, { headers: { range: 'bytes=0-3' } }).then((reply) => reply.text());
  expect(await oldTab.evaluate(firstBytes, sound)).toBe('RIFF');
});

test('an open tab offers the new release and does not reload by itself', async ({ server, openApp }) => {
  const { add } = await server.organization();
  const page = await openApp(await add('guard'));
  await installApp(page);
  await expect(screen(page)).not.toContainText('A new version is ready.');
  await page.evaluate(() => void navigator.serviceWorker.register('/service-worker.js?next'));
  await expect(screen(page)).toContainText('A new version is ready.');
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
});
