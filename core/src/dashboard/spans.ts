import { monthOf, weekOf, type DateRange } from '../values/dateRange';
import { daysBetween, plusDays, type CalendarDate } from '../values/time';

export const spanUnits = ['day', 'week', 'month'] as const;
export type SpanUnit = (typeof spanUnits)[number];

const MOST_SPANS = 14;

const spanAround = { day: (date: CalendarDate) => ({ from: date, to: date }), week: weekOf, month: monthOf };

/** The finest unit whose columns still fit a phone. */
export function unitFor({ from, to }: DateRange): SpanUnit {
  const days = daysBetween(from, to) + 1;
  if (days <= MOST_SPANS) return 'day';
  return days <= MOST_SPANS * 7 ? 'week' : 'month';
}

/** The range cut at the calendar's days, Mondays or months. The first and last span may be short. */
export function spansOf(range: DateRange, unit: SpanUnit) {
  const spans: DateRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const { to } = spanAround[unit](from);
    spans.push({ from, to: to < range.to ? to : range.to });
    from = plusDays(to, 1);
  }
  return spans;
}
