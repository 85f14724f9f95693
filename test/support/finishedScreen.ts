import { expect, test } from '@playwright/test';
import { join } from 'node:path';
import { fitFaults } from './fit';
import { expectUsable, foremost, goTo } from './screen';
import { whenQuiet } from './signal';
import { wordingFaults, wordsOf } from './wording';

const drawnState = (page) =>
  foremost(page).evaluate(async (front) => {
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    return {
      text: front.textContent,
      isLoading: front.querySelector('[role=progressbar]:not([aria-valuenow])') !== null,
    };
  });

/** Waits until the screen or sheet in front has all that it shows, and gives its text. */
export async function whenSettled(page, name) {
  let before = await drawnState(page);
  await expect(async () => {
    const { text } = before;
    await whenQuiet(page, 20);
    expect((before = await drawnState(page))).toEqual({ text, isLoading: false });
  }, `${name} settles`).toPass({ intervals: [30], timeout: 20_000 });
  return before.text;
}

export async function visit(page, { name, path }) {
  await goTo(page, path);
  return whenSettled(page, name);
}

/** The buttons in front whose name starts with a text such as `parts:adjust`, or with a record's own words. */
export const control = ({ page, language }, words) =>
  foremost(page).getByRole('button', { name: wordsOf(words, language) });

/** Checks what is in front. With SCREENSHOTS set to a folder, saves it there under its look's name. */
export function expectFinished({ page, role, language, checksFit, lookName }, state) {
  const name = `${lookName()}/${role}-${state}`;
  return test.step(name, async () => {
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });
    expect.soft(await wordingFaults(foremost(page), language), `wording on ${name}`).toEqual([]);
    if (checksFit) expect.soft(await fitFaults(foremost(page)), `fit on ${name}`).toEqual([]);
    await expectUsable(page, name);
  });
}
