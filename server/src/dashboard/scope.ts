import type { DashboardFilters } from '@keyround/core/dashboard/contract';
import { checkRange, type DateRange } from '@keyround/core/values/dateRange';
import { plusDays } from '@keyround/core/values/time';
import type { MemberContext } from '../platform/context';
import { matching, notFound } from '../platform/database/conditions';
import { dateAt } from '../platform/wallClock';
import { visibleSites } from '../sites/readSites';

const USUAL_PERIOD_DAYS = 30;

/** What figures are counted over. With no site, all of the caller's. */
export interface Scope extends DateRange {
  site_id?: string;
  /** The query is going to be grouped by `site_id`. */
  bySite?: boolean;
}

export const sitesIn = (ctx: MemberContext, { site_id }: DashboardFilters) =>
  visibleSites(ctx)
    .clearSelect()
    .where(matching({ id: site_id }));

/** Checks the site and the period. Across time zones "today" is the latest one, so that no site's day is cut off. */
export async function scopeOf(ctx: MemberContext, filters: DashboardFilters): Promise<Scope> {
  const today = await todayAcross(ctx, filters);
  const to = filters.to ?? today.to;
  const scope = { site_id: filters.site_id, from: filters.from ?? plusDays(to, 1 - USUAL_PERIOD_DAYS), to };
  checkRange(scope);
  return scope;
}

/** The earliest and the latest of the dates that it is now at these sites. */
export async function todayAcross(ctx: MemberContext, filters: DashboardFilters) {
  const zones = await sitesIn(ctx, filters).select('timezone').distinct().execute();
  if (filters.site_id && zones.length === 0) throw notFound();
  const todays = zones.map(({ timezone }) => dateAt(ctx.now, timezone)).sort();
  const from = todays[0] ?? dateAt(ctx.now, 'UTC');
  return { from, to: todays.at(-1) ?? from };
}
