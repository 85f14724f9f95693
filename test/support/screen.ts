import { expect } from '@playwright/test';
import { join } from 'node:path';
import { accessFaults } from './accessFaults';

// Screens that are covered stay in the page. These find only what a person can see or a screen reader can reach.
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { name });
/** The screen in front. */
export const screen = (page) => page.getByRole('main');
export const sheet = (page) => page.getByRole('dialog').last();
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
/** A list's card or table row, by how its title starts. */
export const record = (page, title) => screen(page).getByRole('button', { name: new RegExp(`^${title}`) });

/** Adds a form's first photo, from the camera. */
export async function takePhoto(page) {
  await button(page, 'Take photo').click();
  await button(sheet(page), 'Take photo').click();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
}

const SCREENSHOT_SIZES = [
  { width: 390, height: 844, colorScheme: 'light' },
  { width: 320, height: 844, colorScheme: 'dark' },
  { width: 1440, height: 844, colorScheme: 'light' },
];
const LAYOUT_MS = 350;

async function saveScreenshots(page, name) {
  const original = page.viewportSize();
  for (const { colorScheme, ...size } of SCREENSHOT_SIZES) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_MS);
    await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}-${size.width}.png`) });
  }
  await page.setViewportSize(original);
}

/** Checks the screen for access faults and sideways scroll. With SCREENSHOTS set to a folder, saves it there in three sizes. */
export async function inspect(page, name) {
  if (process.env.SCREENSHOTS) await saveScreenshots(page, name);
  expect.soft(await accessFaults(page), `access faults on ${name}`).toEqual([]);
  expect
    .soft(
      await page.evaluate('document.documentElement.scrollWidth > innerWidth'),
      `sideways scroll on ${name}`,
    )
    .toBe(false);
}

export async function slideToStart(page, route) {
  const { x, y, width, height } = await button(page, `Start ${route}`).boundingBox();
  await page.mouse.move(x + height / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - height / 2, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
