import type { Schedule } from '@keyround/core/pmPlans/schedule';
import type { Translated } from '@keyround/core/values/language';
import { gistOf } from './words';

type Unit = Schedule['interval_unit'];

export const unitWords: Record<string, Translated> = {
  day: { en: 'days', es: 'días' },
  week: { en: 'weeks', es: 'semanas' },
  month: { en: 'months', es: 'meses' },
} satisfies Record<Unit, Translated>;

/** A word with its unit, and how many of those it stands for. "Biweekly" is left out, since it has two meanings. */
const PERIODS: [RegExp, Unit, number?][] = [
  [/^(days?|dias?)$/, 'day'],
  [/^(weeks?|semanas?)$/, 'week'],
  [/^(months?|mes|meses)$/, 'month'],
  [/^(daily|diari[oa])$/, 'day', 1],
  [/^(weekly|semanal)$/, 'week', 1],
  [/^fortnightly$/, 'week', 2],
  [/^(monthly|mensual)$/, 'month', 1],
  [/^bimestral$/, 'month', 2],
  [/^(quarterly|quarters?|trimestral|trimestres?)$/, 'month', 3],
  [/^(halfyearly|semiannual(ly)?|semestral|semestres?)$/, 'month', 6],
  [/^(yearly|annual(ly)?|years?|anual|anos?)$/, 'month', 12],
];

/** Reads "3 months", "every week" or "quarterly", from one cell or from two put together. Either half may be missing. */
export function readInterval(written: string): { interval_count?: number; interval_unit?: Unit } | undefined {
  const [, every, digits, word = ''] = /^(every|cada)? *(?:(\d+)(?:[.,]0{1,2})?)?(\D*)$/i.exec(written) ?? [];
  const implied = every ? 1 : undefined;
  const count = digits ? Number(digits) : implied;
  if (digits && word === '') return { interval_count: count };
  const [, interval_unit, length] = PERIODS.find(([words]) => words.test(gistOf(word))) ?? [];
  return interval_unit && { interval_unit, interval_count: length ? length * (count ?? 1) : count };
}
