import { DAY_MS, type Instant } from '@keyround/core/values/time';
import { Temporal } from 'temporal-polyfill';

const offsetAt = (ms: number, timeZone: string) =>
  Temporal.Instant.fromEpochMilliseconds(ms).toZonedDateTimeISO(timeZone).offsetNanoseconds / 1e6;

/** Writes instants as `2027-01-31 22:00:00` in a zone, which spreadsheets read as a date and time. Make one for each file. */
export function wallTextIn(timeZone: string) {
  // Asking for an offset costs more than all the rest of a row. Null marks a day on which the clocks change.
  const offsetsByDay = new Map<number, number | null>();
  return (instant: Instant) => {
    const ms = Date.parse(instant);
    const day = Math.floor(ms / DAY_MS);
    if (!offsetsByDay.has(day)) {
      const atStart = offsetAt(day * DAY_MS, timeZone);
      offsetsByDay.set(day, atStart === offsetAt((day + 1) * DAY_MS, timeZone) ? atStart : null);
    }
    const wall = new Date(ms + (offsetsByDay.get(day) ?? offsetAt(ms, timeZone))).toISOString();
    return `${wall.slice(0, 10)} ${wall.slice(11, 19)}`;
  };
}
