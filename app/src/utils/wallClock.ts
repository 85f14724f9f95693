import type { CalendarDate, Instant, WallTime } from '@keyround/core/values/time';
import { cached } from './cached';

const readerIn = cached(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hourCycle: 'h23',
    }),
);

/** What the calendar and the clock show in a time zone at an instant. */
export function wallClock(
  at: Instant,
  timeZone: string,
): { date: CalendarDate; time: WallTime; seconds: string } {
  const parts = readerIn(timeZone).formatToParts(new Date(at));
  const part = (type: Intl.DateTimeFormatPartTypes) => parts.find((each) => each.type === type)?.value ?? '';
  return {
    date: `${part('year')}-${part('month')}-${part('day')}`,
    time: `${part('hour')}:${part('minute')}`,
    seconds: part('second'),
  };
}
