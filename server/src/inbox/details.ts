import type { RosterEntry } from '@keyround/core/roster/records';
import type { Language, Translated } from '@keyround/core/values/language';
import type { Instant } from '@keyround/core/values/time';
import type { Context } from '../platform/context';
import { remembered } from '../platform/remembered';

const locales: Translated = { en: 'en-GB', es: 'es' };
const TIME = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
const styles = {
  time: TIME,
  dayAndTime: { weekday: 'short', day: 'numeric', month: 'short', ...TIME },
} as const;

/** A notice is stored in every language, since its reader may change theirs. */
export const inEachLanguage = (spell: (language: Language) => string): Translated => ({
  en: spell('en'),
  es: spell('es'),
});

const formatFor = remembered(
  (language: Language, style: keyof typeof styles, timeZone: string) =>
    new Intl.DateTimeFormat(locales[language], { ...styles[style], timeZone }),
);

const spellAs = (style: keyof typeof styles) => (at: Instant, timeZone: string) =>
  inEachLanguage((language) => formatFor(language, style, timeZone).format(new Date(at)));

/** 02:00 */
export const spellTime = spellAs('time');

/** Tue 12 Jan, 02:00 */
export const spellInstant = spellAs('dayAndTime');

type Shift = Pick<RosterEntry, 'name' | 'starts_at' | 'ends_at'>;

/** The first of some shifts at a site, and how many follow. */
export function spellShifts([first, ...rest]: [Shift, ...Shift[]], site: { name: string; timezone: string }) {
  const [from, to] = [spellInstant(first.starts_at, site.timezone), spellTime(first.ends_at, site.timezone)];
  return {
    shift: first.name,
    site: site.name,
    when: inEachLanguage((language) => `${from[language]}–${to[language]}`),
    more: rest.length > 0 ? { en: `, and ${rest.length} more`, es: `, y ${rest.length} más` } : '',
  };
}

export const spellAmount = (amount: string) =>
  inEachLanguage((language) => Number(amount).toLocaleString(locales[language]));

export const siteOf = ({ db }: Context, { orgId, siteId }: { orgId: string; siteId: string }) =>
  db
    .selectFrom('sites')
    .select(['name', 'timezone'])
    .where('org_id', '=', orgId)
    .where('id', '=', siteId)
    .executeTakeFirstOrThrow();

export async function nameOf({ db }: Context, userId: string | null) {
  const user = await db.selectFrom('users').select('name').where('id', '=', userId).executeTakeFirst();
  return user?.name ?? '';
}
