import { SECOND_MS, type CalendarDate, type Instant, type WallTime } from '@keyround/core/values/time';
import { cached, cachedRecently } from './cached';

type Reading = Readonly<{ date: CalendarDate; time: WallTime; seconds: string }>;

// A list asks about the same instants on each render, and Intl is slow enough for that to show.
const readerIn = cached((timeZone: string) => {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
  });
  return cachedRecently((second: number): Reading => {
    const parts = format.formatToParts(new Date(second * SECOND_MS));
    const part = (type: Intl.DateTimeFormatPartTypes) =>
      parts.find((each) => each.type === type)?.value ?? '';
    return {
      date: `${part('year')}-${part('month')}-${part('day')}`,
      time: `${part('hour')}:${part('minute')}`,
      seconds: part('second'),
    };
  });
});

/** What the calendar and the clock show in a time zone at an instant. */
export const wallClock = (at: Instant, timeZone: string) =>
  readerIn(timeZone)(Math.floor(Date.parse(at) / SECOND_MS));
