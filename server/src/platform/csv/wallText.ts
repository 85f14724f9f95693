import {
  DAY_MS,
  MINUTE_MS,
  plusDays,
  plusMs,
  type CalendarDate,
  type Instant,
} from '@keyround/core/values/time';
import { Temporal } from 'temporal-polyfill';

const DAY_MINUTES = DAY_MS / MINUTE_MS;
const wallTimes = Array.from({ length: DAY_MINUTES }, (_, minute) =>
  new Date(minute * MINUTE_MS).toISOString().slice(11, 16),
);

const offsetMsAt = (at: Instant, timeZone: string) =>
  Temporal.Instant.fromEpochMilliseconds(Date.parse(at)).toZonedDateTimeISO(timeZone).offsetNanoseconds / 1e6;

/** Asking for an offset, or making a Date, costs more than the rest of a row. A day without a clock change needs neither. */
function writerFor(utcDate: CalendarDate, timeZone: string) {
  const offsetMs = offsetMsAt(utcDate, timeZone);
  if (offsetMs !== offsetMsAt(plusDays(utcDate, 1), timeZone) || offsetMs % MINUTE_MS !== 0)
    return (at: Instant) => plusMs(at, offsetMsAt(at, timeZone)).slice(0, 19).replace('T', ' ');
  const dates = [-1, 0, 1].map((days) => plusDays(utcDate, days));
  return (at: Instant) => {
    const minute =
      DAY_MINUTES + offsetMs / MINUTE_MS + 60 * Number(at.slice(11, 13)) + Number(at.slice(14, 16));
    return `${dates[Math.floor(minute / DAY_MINUTES)]} ${wallTimes[minute % DAY_MINUTES]}${at.slice(16, 19)}`;
  };
}

/** Writes the database's UTC instants as `2027-01-31 22:00:00` in a zone, for spreadsheets. Make one for each file. */
export function wallTextIn(timeZone: string) {
  const writers = new Map<CalendarDate, (at: Instant) => string>();
  return (at: Instant) => {
    const utcDate = at.slice(0, 10);
    let write = writers.get(utcDate);
    if (!write) writers.set(utcDate, (write = writerFor(utcDate, timeZone)));
    return write(at);
  };
}
