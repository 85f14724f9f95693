import {
  plusDays,
  plusMs,
  SECOND_MS,
  type CalendarDate,
  type Instant,
  type WallTime,
} from '@keyround/core/values/time';
import { Temporal } from 'temporal-polyfill';
import { remembered } from './remembered';

/** A time that the clocks skip moves forward, and one that they repeat is its first occurrence. */
export const instantAt = remembered((date: CalendarDate, time: WallTime, timeZone: string): Instant => {
  const zoned = Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timeZone, {
    disambiguation: 'compatible',
  });
  return new Date(zoned.epochMilliseconds).toISOString();
});

const dateInSecond = remembered((second: string, timeZone: string) =>
  Temporal.Instant.fromEpochMilliseconds(Number(second) * SECOND_MS)
    .toZonedDateTimeISO(timeZone)
    .toPlainDate()
    .toString(),
);

export const dateAt = (instant: Instant, timeZone: string): CalendarDate =>
  dateInSecond(String(Math.floor(Date.parse(instant) / SECOND_MS)), timeZone);

export const startOfDay = (date: CalendarDate, timeZone: string) => instantAt(date, '00:00', timeZone);

/** The day's last millisecond. */
export const endOfDay = (date: CalendarDate, timeZone: string) =>
  plusMs(startOfDay(plusDays(date, 1), timeZone), -1);
