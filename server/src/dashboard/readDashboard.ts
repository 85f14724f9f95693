import type { DashboardFilters, Figures } from '@keyround/core/dashboard/contract';
import { percentage } from '@keyround/core/values/percentage';
import { sql, type Expression } from 'kysely';
import type { MemberContext } from '../platform/context';
import {
  assetsByStatus,
  lowStock,
  openIncidents,
  openWork,
  plannedWork,
  scheduledRuns,
  shiftsByState,
} from './figures';
import { groupedBy, readTogether } from './readTogether';
import { scopeOf, sitesIn, type Scope } from './scope';

const queriesOf = (ctx: MemberContext, scope: Scope) => ({
  work: openWork(ctx, scope),
  planned: plannedWork(ctx, scope),
  assets: assetsByStatus(ctx, scope),
  shifts: shiftsByState(ctx, { site_id: scope.site_id }),
  runs: scheduledRuns(ctx, scope),
  incidents: openIncidents(ctx, scope),
});
type Queries = ReturnType<typeof queriesOf>;
type Counts = { [Name in keyof Queries]?: Queries[Name] extends Expression<infer Row> ? Row : never };

/** A site with no such records has no row. */
const figuresFrom = ({
  work = { open: 0, overdue: 0, unassigned: 0, first_due_at: null },
  planned = { on_time: 0, due: 0 },
  assets = { operational: 0, needs_attention: 0, down: 0, retired: 0 },
  shifts = { present: 0, late: 0, absent: 0, due: 0 },
  runs = { completed: 0, due: 0 },
  incidents = { open: 0, serious: 0 },
}: Counts): Figures => ({
  work_orders: { open: work.open, overdue: work.overdue },
  unassigned_work_orders: work.unassigned,
  overdue_since: work.overdue > 0 && work.first_due_at ? new Date(work.first_due_at).toISOString() : null,
  pm_compliance: percentage(planned.on_time, planned.due),
  pm_orders: planned,
  assets,
  attendance: shifts,
  patrol_completion: percentage(runs.completed, runs.due),
  patrol_runs: runs,
  open_incidents: incidents.open,
  serious_incidents: incidents.serious,
});

const rowOf = <Row>(query: Expression<Row>) => sql<Row>`(select to_json(counted) from ${query} as counted)`;

export async function getDashboard(ctx: MemberContext, filters: DashboardFilters) {
  const scope = await scopeOf(ctx, filters);
  const { work, planned, assets, shifts, runs, incidents } = queriesOf(ctx, scope);
  const { stock, ...counts } = await readTogether(ctx, {
    work: rowOf(work),
    planned: rowOf(planned),
    assets: rowOf(assets),
    shifts: rowOf(shifts),
    runs: rowOf(runs),
    incidents: rowOf(incidents),
    stock: rowOf(lowStock(ctx)),
  });
  return { from: scope.from, to: scope.to, ...figuresFrom(counts), ...stock };
}

const bySite = <Row>(query: Parameters<typeof groupedBy<Row>>[1]) => groupedBy(sql`site_id`, query);

export async function compareSites(ctx: MemberContext, filters: DashboardFilters) {
  const queries = queriesOf(ctx, { ...(await scopeOf(ctx, filters)), bySite: true });
  const sites = await sitesIn(ctx, filters)
    .select(['id', 'name'])
    .where('archived', '=', false)
    .orderBy('sort_name')
    .execute();
  const { work, planned, assets, shifts, runs, incidents } = await readTogether(ctx, {
    work: bySite(queries.work),
    planned: bySite(queries.planned),
    assets: bySite(queries.assets),
    shifts: bySite(queries.shifts),
    runs: bySite(queries.runs),
    incidents: bySite(queries.incidents),
  });
  const figuresAt = (id: string) =>
    figuresFrom({
      work: work[id],
      planned: planned[id],
      assets: assets[id],
      shifts: shifts[id],
      runs: runs[id],
      incidents: incidents[id],
    });
  return { sites: sites.map((site) => ({ ...site, ...figuresAt(site.id) })) };
}
