import { expect, it } from 'vitest';
import { textsOf } from './i18n';
import * as laterResources from './laterResources';
import * as resources from './resources';

// "One scan" may leave its count out.
const blanksOf = (texts) =>
  Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [key, new Set(text.match(/\{\{(?!count)\w+\}\}/g))]),
  );

it.each(Object.entries({ ...resources, ...laterResources }))(
  '%s has the same blanks in both languages',
  (_, { en, es }) => {
    expect(blanksOf(es)).toEqual(blanksOf(en));
  },
);

it('fills in people’s text as it is', () => {
  const text = '<b>O’Neil & {{x}} $t(save) $&';
  expect(textsOf('common', 'en')('ago', { span: text })).toBe(`${text} ago`);
});

it('counts in Spanish, up to the millions', () => {
  const t = textsOf('common', 'es');
  expect([0, 1, 1_000_000].map((count) => t('days', { count }))).toEqual(['0 días', '1 día', '1000000 días']);
});
