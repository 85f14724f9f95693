import type { DashboardFilters, Figures } from '@keyround/core/dashboard/contract';
import { percentage } from '@keyround/core/values/percentage';
import { sql, type Expression } from 'kysely';
import type { MemberContext } from '../platform/context';
import {
  assetsByStatus,
  longestOverdue,
  lowStock,
  openIncidents,
  openWork,
  plannedWork,
  scheduledRuns,
  todaysShifts,
} from './figures';
import { groupedBy, readTogether } from './readTogether';
import { scopeOf, sitesIn, type Scope } from './scope';

const queriesOf = (ctx: MemberContext, scope: Scope) => ({
  work: openWork(ctx, scope),
  overdue: longestOverdue(ctx, scope),
  planned: plannedWork(ctx, scope),
  assets: assetsByStatus(ctx, scope),
  shifts: todaysShifts(ctx, scope),
  runs: scheduledRuns(ctx, scope),
  incidents: openIncidents(ctx, scope),
});
type Queries = ReturnType<typeof queriesOf>;
type Counts = { [Name in keyof Queries]?: Queries[Name] extends Expression<infer Row> ? Row : never };

/** A site with no such records has no row. */
const figuresFrom = ({
  work = { open: 0, overdue: 0, unassigned: 0 },
  overdue,
  planned = { on_time: 0, due: 0 },
  assets = { operational: 0, needs_attention: 0, down: 0, retired: 0 },
  shifts = { present: 0, late: 0, absent: 0, due: 0 },
  runs = { completed: 0, due: 0 },
  incidents = { open: 0, serious: 0 },
}: Counts): Figures => ({
  work_orders: { open: work.open, overdue: work.overdue },
  unassigned_work_orders: work.unassigned,
  overdue_since: overdue?.since ? new Date(overdue.since).toISOString() : null,
  pm_compliance: percentage(planned.on_time, planned.due),
  pm_orders: planned,
  assets,
  attendance: shifts,
  patrol_completion: percentage(runs.completed, runs.due),
  patrol_runs: runs,
  open_incidents: incidents.open,
  serious_incidents: incidents.serious,
});

type Query = Parameters<typeof groupedBy>[1];

const mapValues = <From, To>(record: Record<string, From>, change: (value: From) => To) =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, change(value)]));

const rowOf = <Row>(query: Expression<Row>) => sql<Row>`(select to_json(counted) from ${query} as counted)`;

export async function getDashboard(ctx: MemberContext, filters: DashboardFilters) {
  const scope = await scopeOf(ctx, filters);
  const { stock, ...counts } = await readTogether(ctx, {
    stock: rowOf(lowStock(ctx)),
    ...mapValues<Query, unknown>(queriesOf(ctx, scope), rowOf),
  });
  return { from: scope.from, to: scope.to, ...figuresFrom(counts), ...stock };
}

export async function compareSites(ctx: MemberContext, filters: DashboardFilters) {
  const queries = queriesOf(ctx, { ...(await scopeOf(ctx, filters)), bySite: true });
  const sites = await sitesIn(ctx, filters)
    .select(['id', 'name'])
    .where('archived', '=', false)
    .orderBy('sort_name')
    .execute();
  const bySite = await readTogether(
    ctx,
    mapValues(queries, (query: Query) => groupedBy(sql`site_id`, query)),
  );
  const figuresAt = (id: string) => figuresFrom(mapValues(bySite, (counts) => counts[id]));
  return { sites: sites.map((site) => ({ ...site, ...figuresAt(site.id) })) };
}
