import { Problem } from '../problems/problem';
import { daysBetween, plusDays, weekdayOf, type CalendarDate } from './time';

const MAX_RANGE_DAYS = 366;

/** Site-local dates, both ends included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** Throws for a range that ends before it starts, or is too long for a report. */
export function checkRange({ from, to }: DateRange, maxDays = MAX_RANGE_DAYS) {
  if (to < from) throw new Problem('range_backwards');
  if (daysBetween(from, to) >= maxDays) throw new Problem('range_too_long', { limit: maxDays });
}

export const datesIn = ({ from, to }: DateRange) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => plusDays(from, days));

export const sevenDaysFrom = (from: CalendarDate): DateRange => ({ from, to: plusDays(from, 6) });

/** Monday to Sunday. */
export const weekOf = (date: CalendarDate) => sevenDaysFrom(plusDays(date, 1 - weekdayOf(date)));

export function monthOf(date: CalendarDate): DateRange {
  const firstOf = (day: CalendarDate) => `${day.slice(0, 8)}01`;
  const from = firstOf(date);
  return { from, to: plusDays(firstOf(plusDays(from, 31)), -1) };
}
