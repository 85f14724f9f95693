export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];
export type Translated<T = string> = Record<Language, T>;

/** The first supported language in a locale or an Accept-Language list, else English. */
export function languageOf(locales: string | undefined): Language {
  const asked = (locales ?? '').split(',').map((locale) => locale.trim().slice(0, 2).toLowerCase());
  return asked.find((code): code is Language => languages.includes(code as Language)) ?? 'en';
}
