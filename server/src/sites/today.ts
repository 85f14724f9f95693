import { groupBy } from '@keyround/core/values/groupBy';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { dateAt } from '../platform/wallClock';
import { visibleSites } from './readSites';

/** Whether the `date` of a row of this table is today at its own site, among the caller's. */
export async function isTodayAtItsSite(ctx: MemberContext, table: string) {
  const sites = await visibleSites(ctx).clearSelect().select(['id', 'timezone']).execute();
  const days = [...groupBy(sites, (site) => site.timezone)].flatMap(([zone, inZone]) => {
    const date = dateAt(ctx.now, zone);
    return inZone.map(({ id }) => ({ id, date }));
  });
  const [dates, ids] = [days.map(({ date }) => date), days.map(({ id }) => id)];
  const [date, siteId] = [sql.id(table, 'date'), sql.id(table, 'site_id')];
  return sql<boolean>`(
    ${date} = any(${[...new Set(dates)]}) and ${date} = (${dates}::date[])[array_position(${ids}::uuid[], ${siteId})]
  )`;
}
