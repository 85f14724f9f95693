import { daysBetween, plusDays, type CalendarDate } from '../values/time';

export const intervalUnits = ['day', 'week', 'month'] as const;

export interface Schedule {
  interval_unit: (typeof intervalUnits)[number];
  interval_count: number;
  next_due: CalendarDate;
  /** The day of the month that a monthly plan keeps, where the month is long enough. */
  anchor_day: number;
}

export const dayOfMonth = (date: CalendarDate) => Number(date.slice(8));

const monthsSinceYearZero = (date: CalendarDate) =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
const stepDays = ({ interval_unit, interval_count }: Schedule) =>
  interval_count * (interval_unit === 'week' ? 7 : 1);

/** The due date so many intervals after `next_due`. */
function dueDateAfter(schedule: Schedule, intervals: number): CalendarDate {
  if (schedule.interval_unit !== 'month') return plusDays(schedule.next_due, intervals * stepDays(schedule));
  const months = monthsSinceYearZero(schedule.next_due) + intervals * schedule.interval_count;
  const [year, month] = [Math.floor(months / 12), months % 12];
  const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  return new Date(Date.UTC(year, month, Math.min(schedule.anchor_day, lastDay))).toISOString().slice(0, 10);
}

/** How many due dates fall on or before `date`. */
function countDueBy(schedule: Schedule, date: CalendarDate) {
  if (date < schedule.next_due) return 0;
  const intervals = Math.floor(
    schedule.interval_unit === 'month'
      ? (monthsSinceYearZero(date) - monthsSinceYearZero(schedule.next_due)) / schedule.interval_count
      : daysBetween(schedule.next_due, date) / stepDays(schedule),
  );
  return dueDateAfter(schedule, intervals) <= date ? intervals + 1 : intervals;
}

/** What the job does for a plan that is due. One that is behind gets a single order, for its newest date. */
export function catchUp(schedule: Schedule, today: CalendarDate) {
  const skipped = countDueBy(schedule, today) - 1;
  return { due: dueDateAfter(schedule, skipped), skipped, next_due: dueDateAfter(schedule, skipped + 1) };
}

/** Both ends included. */
export function dueDatesBetween(schedule: Schedule, from: CalendarDate, to: CalendarDate) {
  const first = countDueBy(schedule, plusDays(from, -1));
  return Array.from({ length: countDueBy(schedule, to) - first }, (_, n) =>
    dueDateAfter(schedule, first + n),
  );
}
