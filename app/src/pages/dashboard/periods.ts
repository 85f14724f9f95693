import { date } from '@keyround/core/api/inputs';
import { monthOf, weekOf, type DateRange } from '@keyround/core/values/dateRange';
import { plusDays, type CalendarDate } from '@keyround/core/values/time';

const lastDays = (days: number) => (to: CalendarDate) => ({ from: plusDays(to, 1 - days), to });

/** From a Monday, so that only the week under way is short. */
export const lastWeeks = (weeks: number) => (to: CalendarDate) => ({
  from: plusDays(weekOf(to).from, 7 * (1 - weeks)),
  to,
});

function lastTwelveMonths(to: CalendarDate) {
  const aYearBefore = monthOf(`${Number(to.slice(0, 4)) - 1}${to.slice(4, 8)}01`);
  return { from: plusDays(aYearBefore.to, 1), to };
}

const ranges = {
  today: lastDays(1),
  '7-days': lastDays(7),
  '30-days': lastDays(30),
  'this-month': (to) => ({ ...monthOf(to), to }),
  'last-month': (today) => monthOf(plusDays(monthOf(today).from, -1)),
  '12-weeks': lastWeeks(12),
  '12-months': lastTwelveMonths,
} satisfies Record<string, (today: CalendarDate) => DateRange>;

export type PeriodName = keyof typeof ranges;
export const periodNames = Object.keys(ranges) as PeriodName[];

/** A named period moves on with the calendar, so a bookmark of it never goes stale. */
export type PeriodParams = { period?: PeriodName; from?: string; to?: string };

/** The parameters come from a URL, where anything may have been typed. */
export function periodFrom(params: PeriodParams, usual: PeriodName, today: CalendarDate) {
  const [from, to] = [params.from, params.to].map((end) => date.safeParse(end).data);
  if (from ?? to)
    return { name: 'dates' as const, range: { ...ranges[usual](to ?? today), ...(from && { from }) } };
  const name = periodNames.find((each) => each === params.period) ?? usual;
  return { name, range: ranges[name](today) };
}
