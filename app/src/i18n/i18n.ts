import { languageOf, languages, type Language } from '@keyround/core/values/language';
import { createInstance } from 'i18next';
import { cached } from '../utils/cached';
import type * as laterResources from './laterResources';
import * as resources from './resources';

type Namespaces = typeof resources & typeof laterResources;
export type Namespace = keyof Namespaces;

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
export type TextKey<Name extends Namespace> = WithoutPlural<keyof Namespaces[Name]['en']> & string;

/** Narrower than i18next's own `t`, whose types slow the compiler down on thousands of keys. */
export type Translate<Name extends Namespace> = (
  key: TextKey<Name>,
  values?: Record<string, string | number>,
) => string;

/** Spanish has a plural form for whole millions, which reads like `_other` when written in digits. */
function withMillions(texts: Record<string, string>) {
  const forMillions = Object.entries(texts)
    .filter(([key]) => key.endsWith('_other'))
    .map(([key, text]) => [key.replace(/_other$/, '_many'), text] as const);
  return { ...texts, ...Object.fromEntries(forMillions) };
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then tells one from other by itself, which suits both languages.
void i18n.init({
  resources: {},
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Texts with no blanks. Every row of a list asks for the same few, and i18next takes long to find one. */
const plainTexts = new Map<string, string>();

export function addTexts(namespaces: Partial<Namespaces>) {
  plainTexts.clear();
  for (const [name, texts] of Object.entries(namespaces))
    for (const language of languages) i18n.addResourceBundle(language, name, withMillions(texts[language]));
}

addTexts(resources);

export const currentLanguage = () => languageOf(i18n.language);

export const setLanguage = (language: Language) => void i18n.changeLanguage(language);

const translatorsIn = cached((language: Language) =>
  cached((name: Namespace) => {
    const t = i18n.getFixedT<string>(language, name);
    const prefix = `${language} ${name} `;
    const plainText = cached((path: string) => t(path.slice(prefix.length)), plainTexts);
    return (key: string, values?: Record<string, string | number>) =>
      values
        ? t(key, { replace: values, count: values.count as number | undefined })
        : plainText(prefix + key);
  }),
);

/** A namespace's `t` for code outside components. */
export const textsOf = <Name extends Namespace>(name: Name, language = currentLanguage()): Translate<Name> =>
  translatorsIn(language)(name);
