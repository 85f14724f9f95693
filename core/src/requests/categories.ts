import type { Language } from '../values/language';
import { searchText } from '../values/searchText';

export const MAX_CATEGORIES = 30;
export const OTHER_CATEGORY = 'Other';

/** Stored under their English names, so that one category stays one whoever chose it. */
const spanishNames = {
  Plumbing: 'Fontanería',
  'Lights and power': 'Luz y enchufes',
  'Heating and cooling': 'Frío y calor',
  'Doors and locks': 'Puertas y cerraduras',
  Cleaning: 'Limpieza',
  [OTHER_CATEGORY]: 'Otra cosa',
};

export type UsualCategory = keyof typeof spanishNames;
export const usualCategories = Object.keys(spanishNames) as UsualCategory[];

/** The usual category with this name, in either language. */
export const usualCategory = (name: string) =>
  usualCategories.find((usual) => [usual, spanishNames[usual]].map(searchText).includes(searchText(name)));

/** An organization's own categories read the same in every language. */
export function categoryName(name: string, language: Language) {
  const usual = usualCategory(name);
  if (!usual) return name;
  return language === 'es' ? spanishNames[usual] : usual;
}
