import type { DateRange } from '@keyround/core/values/dateRange';
import { groupBy } from '@keyround/core/values/groupBy';
import { sql } from 'kysely';
import { isAnyOf } from '../platform/database/conditions';
import { endOfDay, startOfDay } from '../platform/wallClock';

/** Whether an instant falls on these dates by the clock of its row's site, which must be one of `sites`. */
export function onSiteDates(
  column: `${string}.${string}`,
  { from, to }: DateRange,
  sites: { id: string; timezone: string }[],
) {
  const zones = [...groupBy(sites, (site) => site.timezone)].map(([zone, inZone]) => ({
    ids: inZone.map(({ id }) => id),
    edges: [startOfDay(from, zone), endOfDay(to, zone)],
  }));
  const within = (edges: string[]) =>
    sql<boolean>`${sql.ref(column)} between ${edges[0]} and ${edges.at(-1)}`;
  const [first, second] = zones;
  if (!second) return first ? within(first.edges) : sql<boolean>`false`;
  const siteColumn = column.replace(/\w+$/, 'site_id');
  const inOwnZone = zones.map(({ ids, edges }) => sql`${isAnyOf(siteColumn, ids)} and ${within(edges)}`);
  // The outer bounds are for an index.
  const outer = within(zones.flatMap(({ edges }) => edges).sort());
  return sql<boolean>`(${outer} and (${sql.join(inOwnZone, sql` or `)}))`;
}
