import type { Language, Translated } from '@keyround/core/values/language';
import {
  DAY_MS,
  daysBetween,
  HOUR_MS,
  MINUTE_MS,
  msBetween,
  SECOND_MS,
  type CalendarDate,
  type Clock,
  type Instant,
} from '@keyround/core/values/time';
import { cached, cachedRecently } from '../utils/cached';
import { wallClock } from '../utils/wallClock';
import { textsOf } from './i18n';

// Months are always words, so the day coming first misleads no one.
const dateLocales: Translated = { en: 'en-GB', es: 'es' };

const dateStyles = {
  /** 12 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 12 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Tue 12 Jan */
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday 12 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof dateStyles;

const nearDays = ['yesterday', 'today', 'tomorrow'] as const;
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** 45 min, 2 h, 7 h 30 min */
function duration(ms: number) {
  const minutes = Math.round(Math.abs(ms) / MINUTE_MS);
  const sign = ms < 0 && minutes > 0 ? '-' : '';
  if (minutes < 60) return `${sign}${minutes} min`;
  const hours = `${sign}${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** 0:14, 12:41, 1:02:03 */
function stopwatch(ms: number) {
  const seconds = Math.max(0, Math.floor(ms / SECOND_MS));
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

export function timeFormats(language: Language, clock: Clock) {
  const t = textsOf('common', language);
  const datesIn = cached((style: DateStyle) => {
    const format = new Intl.DateTimeFormat(dateLocales[language], { ...dateStyles[style], timeZone: 'UTC' });
    return cachedRecently((value: CalendarDate) => format.format(new Date(value)));
  });

  /** A date-only value, which is the same in every zone. */
  const date = (value: CalendarDate, style: DateStyle = 'medium') => datesIn(style)(value);

  /** Today, Yesterday, Tue 12 Jan or 12 Jan 2025, as seen from today in the zone. */
  function day(value: CalendarDate, timeZone: string) {
    const today = wallClock(clock.now(), timeZone).date;
    const nearDay = nearDays[daysBetween(today, value) + 1];
    if (nearDay) return t(nearDay);
    return date(value, value.slice(0, 4) === today.slice(0, 4) ? 'withWeekday' : 'medium');
  }

  function roughSpan(ms: number) {
    if (ms >= DAY_MS) return t('days', { count: Math.floor(ms / DAY_MS) });
    return duration(ms - (ms % (ms >= HOUR_MS ? HOUR_MS : MINUTE_MS)));
  }

  return {
    date,
    day,
    duration,
    stopwatch,
    dateOf: (at: Instant, timeZone: string, style?: DateStyle) => date(wallClock(at, timeZone).date, style),
    dayOf: (at: Instant, timeZone: string) => day(wallClock(at, timeZone).date, timeZone),
    /** 17:00 */
    time: (at: Instant, timeZone: string) => wallClock(at, timeZone).time,
    /** 21:54:08 */
    timeWithSeconds(at: Instant, timeZone: string) {
      const wall = wallClock(at, timeZone);
      return `${wall.time}:${wall.seconds}`;
    },
    /** 12 Jan 2027 17:00, for what is printed or kept. */
    dateTime(at: Instant, timeZone: string) {
      const wall = wallClock(at, timeZone);
      return `${date(wall.date)} ${wall.time}`;
    },
    /** Today 17:00, Tue 12 Jan 17:00 */
    when(at: Instant, timeZone: string) {
      const wall = wallClock(at, timeZone);
      return `${day(wall.date, timeZone)} ${wall.time}`;
    },
    /** just now, 3 min ago, in 2 h, 4 days ago */
    ago(at: Instant, now = clock.now()) {
      const elapsedMs = msBetween(at, now);
      if (Math.abs(elapsedMs) < MINUTE_MS) return t('justNow');
      return t(elapsedMs > 0 ? 'ago' : 'fromNow', { span: roughSpan(Math.abs(elapsedMs)) });
    },
    greeting(timeZone: string) {
      const { time } = wallClock(clock.now(), timeZone);
      if (time < '05:00' || time >= '19:00') return t('greeting.evening');
      return t(time < '12:00' ? 'greeting.morning' : 'greeting.afternoon');
    },
  };
}
