import type { Language, Translated } from '@keyround/core/values/language';

// Text that can't be read is handed on as text that no schema takes for a number, so the form refuses it.

const decimalMarks: Translated = { en: '.', es: ',' };
const thousands: Translated<RegExp> = { en: /^-?[1-9]\d{0,2},\d{3}$/, es: /^-?[1-9]\d{0,2}\.\d{3}$/ };

/** "1,250" in English could be 1250, or 1.25 typed on a keypad that has only a comma. */
export const isAmbiguous = (text: string, language: Language) => thousands[language].test(text.trim());

/** Decimal text with a point, from text typed with a point or a comma. */
export function readDecimal(text: string, language: Language) {
  const typed = text.trim();
  if (typed === '') return null;
  if (isAmbiguous(typed, language)) return typed.replace('.', ',');
  return typed.replace(',', '.').replace(/^(-?\d+)\.$/, '$1');
}

export function readNumber(text: string, language: Language) {
  const decimal = readDecimal(text, language);
  // "1.000" is not taken for 1.
  return decimal !== null && /^-?(\d+|\d*\.(?!000$)\d+)$/.test(decimal) ? Number(decimal) : decimal;
}

/** A stored number as the reader would type it. Padding past two places, as in "20.0000", is dropped. */
export function writeNumber(value: unknown, language: Language) {
  if (typeof value !== 'number' && typeof value !== 'string') return '';
  return String(value)
    .replace(/(\.\d{2,}?)0+$/, '$1')
    .replace('.', decimalMarks[language]);
}
