import { monthOf, type DateRange } from '@keyround/core/values/dateRange';
import { daysBetween, plusDays } from '@keyround/core/values/time';
import type { Format } from '../../i18n/useFormat';

export const isSameRange = (a: DateRange, b: DateRange) => a.from === b.from && a.to === b.to;

/** The period just before or after: a month beside a month, and otherwise as many days. */
export function stepped(range: DateRange, direction: 1 | -1): DateRange {
  if (isSameRange(range, monthOf(range.from)))
    return monthOf(plusDays(direction > 0 ? range.to : range.from, direction));
  const days = direction * (daysBetween(range.from, range.to) + 1);
  return { from: plusDays(range.from, days), to: plusDays(range.to, days) };
}

/** January 2027, 11 Jan – 17 Jan 2027 */
export function rangeInWords(format: Format, range: DateRange) {
  const { from, to } = range;
  if (from === to) return format.date(from);
  if (isSameRange(range, monthOf(from))) return format.date(from, 'month');
  return `${format.date(from, from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'medium')} – ${format.date(to)}`;
}
