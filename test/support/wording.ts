import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

// The app is no ES module package, so Playwright compiles its files only when they are required.
const TEXTS = new URL('../../app/src/i18n/texts/', import.meta.url);
const namespaces = Object.assign({}, ...readdirSync(TEXTS).map((file) => createRequire(TEXTS)(`./${file}`)));
const catalogues = Object.values(namespaces);
// The sample's people have typed some of the fields' examples.
const textsIn = (language) =>
  catalogues
    .flatMap((texts) => Object.entries(texts[language]))
    .filter(([key]) => !/\.(example|placeholder)$/.test(key))
    .map(([, text]) => text);
const [english, spanish] = [new Set(textsIn('en')), new Set(textsIn('es'))];
// A key that is one plain word can't be told from a text.
const keys = new Set(
  catalogues.flatMap(({ en }) => Object.keys(en)).filter((key) => /^[a-z].*[.A-Z]/.test(key)),
);
const RAW_VALUE =
  /[\da-f]{8}-[\da-f]{4}-|\b[a-z]+(_[a-z]+)+\b|\d{4}-\d\d-\d\dT|\{\{|\[object |\b(undefined|null|NaN)\b/;

const isRaw = (text) => keys.has(text) || RAW_VALUE.test(text.replace(/https?:\S+/g, ''));
// Single words are let through, since people name their own records with them.
const isOnlyEnglish = (text) => text.includes(' ') && english.has(text) && !spanish.has(text);

/** Matches what starts with a text such as `parts:adjust`, whatever fills its blanks, or else with these very words. */
export function wordsOf(words, language) {
  const [namespace, key] = words.split(':');
  const text = key ? namespaces[namespace]?.[language][key] : words;
  if (!text) throw new Error(`There is no text ${words}.`);
  return new RegExp(`^${text.replace(/[.?()+]/g, '\\$&').replace(/\{\{.*?\}\}/g, '.+')}`);
}

export const isOwnText = (text) => english.has(text) || spanish.has(text);

/** What a screen shows or gives a screen reader that is a key, an id, an enum's value or in the wrong language. */
export async function wordingFaults(region, language) {
  const texts = await region.evaluate((front) =>
    [...front.querySelectorAll('*')]
      .flatMap((element) => [
        element.childElementCount === 0 && element.textContent,
        element.ariaLabel,
        element.placeholder,
      ])
      .filter(Boolean)
      .join(' · '),
  );
  return texts.split(' · ').filter((text) => isRaw(text) || (language === 'es' && isOnlyEnglish(text)));
}
