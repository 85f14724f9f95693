import { expect } from '@playwright/test';
import { join } from 'node:path';
import { accessFaults } from './accessFaults';
import { isThorough } from './depth';

// Screens that are covered stay in the page. These find only what a person can see or a screen reader can reach.
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { name });
/** The screen in front. */
export const screen = (page) => page.getByRole('main');
export const sheet = (page) => page.getByRole('dialog').last();
/** The top sheet, or else the screen in front. */
export const foremost = (page) =>
  page.locator(':is(main, [role=dialog]):not([aria-hidden=true] *):visible').last();
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
/** A list's card or table row, by how its title starts. */
export const record = (page, title) => screen(page).getByRole('button', { name: new RegExp(`^${title}`) });

/** Picks an option from a select's sheet. */
export async function choose(page, select, option) {
  await button(page, select).last().click();
  await sheet(page).getByRole('radio', { name: option }).click();
}

/** Adds a form's first photo, from the camera. */
export async function takePhoto(page) {
  await button(foremost(page), 'Take photo').click();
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

/** Screens clip what is too wide for them, so the page's own width would not show it. */
function findBeyondEdges() {
  const isInScroller = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || isInScroller(element.parentElement));
  const beyond = [...document.querySelectorAll('[dir], [role=button], input')].filter((element) => {
    if (element.closest('[aria-hidden=true]')) return false;
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !isInScroller(element);
  });
  const names = beyond.map((element) => element.ariaLabel ?? element.textContent);
  return document.documentElement.scrollWidth > innerWidth ? ['the page', ...names] : names;
}

export async function expectUsable(page, name) {
  expect.soft(await accessFaults(page), `access faults on ${name}`).toEqual([]);
  expect.soft(await page.evaluate(findBeyondEdges), `too wide on ${name}`).toEqual([]);
}

/** A thorough run checks this state for access faults and sideways scroll. SCREENSHOTS saves it in three sizes. */
export async function inspect(page, name) {
  if (process.env.SCREENSHOTS) await saveScreenshots(page, name);
  if (isThorough) await expectUsable(page, name);
}

export async function slideToStart(page, route) {
  const { x, y, width, height } = await button(page, `Start ${route}`).boundingBox();
  await page.mouse.move(x + height / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - height / 2, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

/** Opens an address without loading the app again, as the browser's back button would. */
export const goTo = (page, address) =>
  page.evaluate(async (url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  }, address);
