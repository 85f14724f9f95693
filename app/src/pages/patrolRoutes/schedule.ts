import { plusDays, type WallTime } from '@keyround/core/values/time';

const DAY_MIN = 24 * 60;
const A_SUNDAY = '2023-01-01';

const minutesOf = (time: WallTime) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const timeOf = (minutes: number) =>
  [Math.floor(minutes / 60) % 24, minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** From `first`, every so many hours up to `last`, which may lie past midnight. Without one, round the clock. */
export function timesEvery(hours: number, first: WallTime, last?: WallTime | null) {
  const spanMin = (minutesOf(last ?? first) - minutesOf(first) + DAY_MIN) % DAY_MIN || DAY_MIN - 1;
  const length = Math.floor(spanMin / (hours * 60)) + 1;
  return Array.from({ length }, (_, round) => timeOf(minutesOf(first) + round * hours * 60));
}

/** Some date that falls on the weekday, to take its name from. */
export const dateOnWeekday = (weekday: number) => plusDays(A_SUNDAY, weekday);
