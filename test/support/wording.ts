import { createRequire } from 'node:module';
import { screen } from './screen';

// The app is no ES module package, so Playwright compiles its files only when they are required.
const catalogues = Object.values(createRequire(import.meta.url)('@keyround/app/src/i18n/resources.ts'));
const textsIn = (language) => new Set(catalogues.flatMap((texts) => Object.values(texts[language])));
const [english, spanish] = [textsIn('en'), textsIn('es')];
// A key that is one plain word can't be told from a text.
const keys = new Set(
  catalogues.flatMap(({ en }) => Object.keys(en)).filter((key) => /^[a-z].*[.A-Z]/.test(key)),
);
const RAW_VALUE =
  /[\da-f]{8}-[\da-f]{4}-|\b[a-z]+(_[a-z]+)+\b|\d{4}-\d\d-\d\dT|\{\{|\[object |\b(undefined|null|NaN)\b/;

const isRaw = (text) => keys.has(text) || RAW_VALUE.test(text);
// Single words are let through, since people name their own records with them.
const isOnlyEnglish = (text) => text.includes(' ') && english.has(text) && !spanish.has(text);

/** What the screen shows or gives a screen reader that is a key, an id, an enum's value or in the wrong language. */
export async function wordingFaults(page, locale) {
  const texts = await screen(page).evaluate((main) =>
    [...main.querySelectorAll('*')].flatMap((element) => [
      element.childElementCount === 0 ? element.textContent : '',
      element.getAttribute('aria-label') ?? '',
      element.getAttribute('placeholder') ?? '',
    ]),
  );
  return texts.filter((text) => isRaw(text) || (locale.startsWith('es') && isOnlyEnglish(text)));
}
