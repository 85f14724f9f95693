/** An ISO 8601 instant. Compare two with `msBetween`, since one instant has many spellings. */
export type Instant = string;
/** `YYYY-MM-DD`: the same day everywhere. */
export type CalendarDate = string;
/** `HH:MM` on the wall at a site. */
export type WallTime = string;

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const msBetween = (from: Instant, to: Instant) => Date.parse(to) - Date.parse(from);
export const isBefore = (earlier: Instant, later: Instant) => msBetween(earlier, later) > 0;
export const earlierOf = (a: Instant, b: Instant) => (isBefore(a, b) ? a : b);

export const laterOf = (a: Instant, b: Instant) => (isBefore(a, b) ? b : a);

export const plusMs = (instant: Instant, ms: number): Instant =>
  new Date(Date.parse(instant) + ms).toISOString();

export const plusDays = (date: CalendarDate, days: number): CalendarDate =>
  plusMs(date, days * DAY_MS).slice(0, 10);
export const daysBetween = (from: CalendarDate, to: CalendarDate) => msBetween(from, to) / DAY_MS;

/** From 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date: CalendarDate) => new Date(date).getUTCDay() || 7;

export function isTimeZone(name: string) {
  // Intl also takes offsets such as "+02:00", which never follow a clock change.
  if (!/^[a-z]/i.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
