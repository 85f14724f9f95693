import { groupBy } from '@keyround/core/values/groupBy';
import type { Translated } from '@keyround/core/values/language';
import { msBetween } from '@keyround/core/values/time';
import { inEachLanguage, nameOf, siteOf, spellShifts, spellTime } from '../inbox/details';
import { notify } from '../inbox/notify';
import type { Context } from '../platform/context';
import { isOrderAtRisk, roundsAtRisk, type Entry } from './risks';

type Absence = [Entry, ...Entry[]];

const ROUNDS_AT_RISK = { en: 'Rounds at risk', es: 'Rondas en riesgo' };
const WORK_AT_RISK = { en: 'Work at risk', es: 'Órdenes en riesgo' };

const sentence = (lead: Translated, items: string[]) =>
  items.length > 0 ? inEachLanguage((language) => ` ${lead[language]}: ${items.join('; ')}.`) : '';

/** A person's shifts at one site make one notice, however many they are. */
const absencesIn = (gaps: Entry[]) =>
  groupBy(
    gaps.toSorted((a, b) => msBetween(b.starts_at, a.starts_at)),
    (gap) => `${gap.user_id} ${gap.site_id} ${gap.on_leave}`,
  ).values();

async function newsOf(ctx: Context, shifts: Absence) {
  const [{ id, org_id: orgId, site_id: siteId, user_id }] = shifts;
  const site = await siteOf(ctx, { orgId, siteId });
  const details = { who: await nameOf(ctx, user_id), ...spellShifts(shifts, site) };
  return { site, news: { orgId, siteId, recordId: id, to: 'managers', except: user_id, details } as const };
}

export async function tellOfGaps(ctx: Context, gaps: Entry[]) {
  for (const shifts of absencesIn(gaps)) {
    const [first] = shifts;
    const { site, news } = await newsOf(ctx, shifts);
    const rounds = (await roundsAtRisk(ctx, first)).map(
      ({ name, times }) => `${name} ${times.map((time) => spellTime(time, site.timezone).en).join(', ')}`,
    );
    const orders = await ctx.db
      .selectFrom('work_orders')
      .select(['number', 'title'])
      .where(isOrderAtRisk(ctx.now, first, shifts.at(-1)))
      .orderBy('due_at')
      .orderBy('number')
      .execute();
    const titles = orders.map(({ number, title }) => `#${number} ${title}`);
    await notify(ctx, first.on_leave ? 'leave_uncovered' : 'no_show', {
      ...news,
      details: {
        ...news.details,
        rounds: sentence(ROUNDS_AT_RISK, rounds),
        orders: sentence(WORK_AT_RISK, titles),
      },
    });
  }
}

export async function tellOfSpareCover(ctx: Context, covered: Entry[]) {
  for (const shifts of absencesIn(covered))
    await notify(ctx, 'cover_spare', (await newsOf(ctx, shifts)).news);
}
