import type { Page } from '@keyround/core/api/replies';
import type { ReportQuery, ReportType } from '@keyround/core/reports/contract';
import { checkRange } from '@keyround/core/values/dateRange';
import { groupBy } from '@keyround/core/values/groupBy';
import type { Instant } from '@keyround/core/values/time';
import { sql, type Compilable, type SelectQueryBuilder } from 'kysely';
import { sitesIn, type Scope } from '../dashboard/scope';
import type { MemberContext } from '../platform/context';
import { csvDownload, type CsvColumn } from '../platform/csv/csvDownload';
import { fromSnapshot } from '../platform/csv/fromSnapshot';
import { wallTextIn } from '../platform/csv/wallText';
import { everyRow } from '../platform/database/batches';
import { notFound } from '../platform/database/conditions';
import { PLAN_EACH_TIME } from '../platform/database/connection';
import { readPage, type Order } from '../platform/database/paging';

export interface ReportScope extends Scope {
  sites: { id: string; name: string; timezone: string }[];
}

interface Rows<Row> {
  query: Compilable;
  page(paging: ReportQuery): Promise<Page<Row>>;
  all(): AsyncIterable<Row>;
}

type Ordering<DB, Table extends keyof DB> = (
  ctx: MemberContext,
  sorted: Pick<ReportQuery, 'direction'>,
) => Order<DB, Table>;

/** A report's rows. Its pages take any of these orders, and its file is oldest first. */
export function inOrder<DB, Table extends keyof DB, Row>(
  ctx: MemberContext,
  query: SelectQueryBuilder<DB, Table, Row>,
  orders: NoInfer<Record<string, Ordering<DB, Table>> & { time: Ordering<DB, Table> }>,
): Rows<Row> {
  // A day at one site and a year at fifty want different plans.
  const planned = query.modifyFront(sql.raw(PLAN_EACH_TIME));
  return {
    query,
    page: (paging) => readPage(planned, paging, (orders[paging.sort] ?? orders.time)(ctx, paging)),
    all: () => everyRow(planned, orders.time(ctx, { direction: 'asc' })),
  };
}

export async function reportScope(ctx: MemberContext, { site_id, from, to }: Scope): Promise<ReportScope> {
  checkRange({ from, to });
  const sites = await sitesIn(ctx, { site_id }).select(['id', 'name', 'timezone']).execute();
  if (site_id && sites.length === 0) throw notFound();
  return { site_id, from, to, sites };
}

type AtSite = { site_id: string };

/** What a row's site adds to it. */
export function siteCells({ sites }: ReportScope) {
  const byId = new Map(
    [...groupBy(sites, (site) => site.timezone)].flatMap(([zone, inZone]) => {
      const wallText = wallTextIn(zone);
      return inZone.map((site) => [site.id, { ...site, wallText }] as const);
    }),
  );
  return {
    name: (row: AtSite) => byId.get(row.site_id)?.name ?? '',
    zone: (row: AtSite) => byId.get(row.site_id)?.timezone,
    time: (row: AtSite, at: Instant | null) => at && byId.get(row.site_id)?.wallText(at),
  };
}
type SiteCells = ReturnType<typeof siteCells>;

export const csvName = (type: ReportType, { from, to }: ReportScope) => `${type}-${from}-${to}.csv`;

export async function reportPage<Row extends AtSite, Totals>(
  scope: ReportScope,
  query: ReportQuery,
  rows: Rows<Row>,
  readTotals: () => Promise<Totals>,
) {
  const site = siteCells(scope);
  const [{ items, next_cursor }, totals] = await Promise.all([
    rows.page(query),
    query.cursor ? null : readTotals(),
  ]);
  const named = items.map((row) => ({ ...row, site_name: site.name(row) }));
  return { from: scope.from, to: scope.to, totals, items: named, next_cursor };
}

export interface Report<Row, Totals> {
  type: ReportType;
  rows: (ctx: MemberContext, scope: ReportScope) => Rows<Row>;
  totals: (ctx: MemberContext, scope: ReportScope) => Promise<Totals>;
  /** Headings and codes are the same in every language, since spreadsheets and other programs are built on them. */
  columns: (site: SiteCells) => CsvColumn<NoInfer<Row>>[];
}

export const defineReport = <Row, Totals>(report: Report<Row, Totals>) => report;

/** The handler of a report whose page and file hold the same rows. */
export const serveReport =
  <Row extends AtSite, Totals>(report: Report<Row, Totals>) =>
  async (ctx: MemberContext, query: ReportQuery) => {
    const scope = await reportScope(ctx, query);
    if (query.format !== 'csv')
      return reportPage(scope, query, report.rows(ctx, scope), () => report.totals(ctx, scope));
    const columns = report.columns(siteCells(scope));
    return fromSnapshot(ctx, (snapshot) =>
      csvDownload(csvName(report.type, scope), columns, report.rows(snapshot, scope).all()),
    );
  };
