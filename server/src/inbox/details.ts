import type { Translated } from '@keyround/core/values/language';
import type { CalendarDate, Instant } from '@keyround/core/values/time';
import type { Context } from '../platform/context';

const DAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;

const inEachLanguage = (value: string, options: Intl.DateTimeFormatOptions): Translated => ({
  en: new Date(value).toLocaleString('en-GB', options),
  es: new Date(value).toLocaleString('es', options),
});

/** Tue 12 Jan */
export const spellDate = (date: CalendarDate) => inEachLanguage(date, { ...DAY, timeZone: 'UTC' });

/** Tue 12 Jan, 02:00 */
export const spellInstant = (at: Instant, timeZone: string) =>
  inEachLanguage(at, { ...DAY, hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone });

export const siteOf = ({ db }: Context, { orgId, siteId }: { orgId: string; siteId: string }) =>
  db
    .selectFrom('sites')
    .select(['name', 'timezone'])
    .where('org_id', '=', orgId)
    .where('id', '=', siteId)
    .executeTakeFirstOrThrow();
