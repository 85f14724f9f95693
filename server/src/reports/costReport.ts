import { sql, type Expression, type NotNull, type SelectQueryBuilder } from 'kysely';
import { countAll, ordersIn } from '../dashboard/figures';
import type { MemberContext } from '../platform/context';
import { lookUp } from '../platform/database/lookUp';
import { byKeys, byNameOf } from '../platform/database/orders';
import { rowsAfter, type Stretch } from '../platform/database/paging';
import { onSiteDates } from '../sites/onSiteDates';
import { isOpenOrder } from '../workOrders/conditions';
import { defineReport, inOrder, type ReportScope } from './report';

export const ordersDoneIn = (ctx: MemberContext, scope: ReportScope) =>
  ordersIn(ctx, scope).where(onSiteDates('work_orders.completed_at', scope, scope.sites));

export const listedOrders = (ctx: MemberContext, scope: ReportScope) =>
  ordersDoneIn(ctx, scope)
    .select(['id', 'site_id', 'number', 'source', 'completed_at'])
    .select(lookUp('assets', 'name', 'work_orders.asset_id').as('asset_name'))
    .$narrowType<{ completed_at: NotNull }>();

// An order's cost is rounded once, as a whole. Labour takes the odd fraction of a coin, so that the two always add up.
const partsCost = sql<string>`round(parts_cost, scale(cost))`;
const labourCost = sql<string>`cost - ${partsCost}`;
const sumOf = (amount: Expression<unknown>) => sql<string>`coalesce(sum(${amount}), 0)`;

const number = sql.ref('number');
export const byCompletion = byKeys([sql.ref('completed_at'), number]);

/** An index holds the figures of a period's orders, so only those of the page are read whole. */
const byFigure =
  (figure: Expression<unknown>) => (ctx: MemberContext, sorted: Pick<Stretch, 'direction'>) => ({
    ...byKeys([figure, number])(ctx, sorted),
    shortlist: <DB, Table extends keyof DB, Row>(
      query: SelectQueryBuilder<DB, Table, Row>,
      wanted: Stretch,
    ) =>
      sql<boolean>`number = any(array${rowsAfter(query.clearSelect().select(number.as('number')), [figure, number], wanted)})`,
  });

const sorts = {
  time: byCompletion,
  number: byKeys([number]),
  site: byNameOf('sites', 'work_orders.site_id', [number]),
  labour_hours: byFigure(sql.ref('labour_hours')),
  labour_cost: byFigure(labourCost),
  parts_cost: byFigure(partsCost),
  cost: byKeys([sql.ref('cost'), number]),
};

function rows(ctx: MemberContext, scope: ReportScope) {
  const orders = listedOrders(ctx, scope)
    .select(['title', 'labour_hours', 'labour_rate', 'cost'])
    .select([
      labourCost.as('labour_cost'),
      partsCost.as('parts_cost'),
      lookUp('assets', 'code', 'work_orders.asset_id').as('asset_code'),
      lookUp('users', 'name', 'work_orders.assignee_id').as('assignee_name'),
    ]);
  return inOrder(ctx, orders, sorts);
}

function totals(ctx: MemberContext, scope: ReportScope) {
  const spent = ordersIn(ctx, scope).select(sumOf(sql`cost`).as('cost'));
  const cancelled = spent
    .where(onSiteDates('work_orders.closed_at', scope, scope.sites))
    .where('completed_at', 'is', null);
  return ordersDoneIn(ctx, scope)
    .select([
      countAll.as('rows'),
      sumOf(sql`labour_hours`).as('labour_hours'),
      sql<string>`${sumOf(sql`cost`)} - ${sumOf(partsCost)}`.as('labour_cost'),
      sumOf(partsCost).as('parts_cost'),
      sumOf(sql`cost`).as('cost'),
      sql<string>`${cancelled}`.as('cancelled_cost'),
      sql<string>`${spent.where(isOpenOrder)}`.as('open_cost'),
    ])
    .executeTakeFirstOrThrow();
}

export const costReport = defineReport({
  type: 'maintenance-cost',
  rows,
  totals,
  columns: (site) => [
    { header: 'Completed', text: (order) => site.time(order, order.completed_at) },
    { header: 'Site', text: site.name },
    { header: 'Work order', number: (order) => order.number },
    { header: 'Title', text: (order) => order.title },
    { header: 'Source', text: (order) => order.source },
    { header: 'Asset code', text: (order) => order.asset_code },
    { header: 'Asset', text: (order) => order.asset_name },
    { header: 'Assignee', text: (order) => order.assignee_name },
    { header: 'Labour hours', number: (order) => order.labour_hours },
    { header: 'Labour rate', number: (order) => order.labour_rate },
    { header: 'Labour cost', number: (order) => order.labour_cost },
    { header: 'Parts cost', number: (order) => order.parts_cost },
    { header: 'Cost', number: (order) => order.cost },
    { header: 'Time zone', text: site.zone },
  ],
});
