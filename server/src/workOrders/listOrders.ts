import type { Received } from '@keyround/core/api/contract';
import type { OrderFilters } from '@keyround/core/workOrders/contract';
import { orderSummary } from '@keyround/core/workOrders/records';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { jsonPagesOf } from '../platform/database/jsonPages';
import { byKeys, byNameOf, idsOf, isAmong } from '../platform/database/orders';
import { rowsAfter, type Stretch } from '../platform/database/paging';
import { inOrganization } from '../platform/scope';
import { onSiteDates } from '../sites/onSiteDates';
import {
  countsForCompliance,
  dueOrNever,
  isOpenOrder,
  isOverdueOrder,
  isUnassignedOrder,
  visibleTo,
  wasDoneAsPlanned,
} from './conditions';
import { orderSummaries } from './readOrders';
import { answersSearch } from './searchOrders';

const dateColumns = {
  created: 'work_orders.created_at',
  completed: 'work_orders.completed_at',
  planned: 'plan_date',
} as const;
const datedBy = ({ dated, compliance }: OrderFilters) => dated ?? (compliance ? 'planned' : 'created');

const number = sql.ref('number');
const byStatus = [sql.ref('work_orders.status'), number];

/** A list shows "overdue" in place of the status, so those lead. The rest come by the index of statuses. */
function byShownStatus({ now }: MemberContext, { direction }: Pick<Stretch, 'direction'>) {
  const isInTime = sql<boolean>`(not ${isOverdueOrder(now)})`;
  const by = [isInTime, ...byStatus];
  function shortlist<DB, Table extends keyof DB, Row>(
    query: SelectQueryBuilder<DB, Table, Row>,
    wanted: Stretch,
  ) {
    const ids = idsOf(query, 'work_orders');
    const after = wanted.after?.[0] === true ? wanted.after.slice(1) : undefined;
    const overdue = rowsAfter(ids.where(isOverdueOrder(now)), by, wanted);
    const others = rowsAfter(ids.where(isInTime), byStatus, { ...wanted, after });
    return isAmong('work_orders', sql`${overdue} union all ${others}`);
  }
  return { by, direction, shortlist };
}

const sorts = {
  number: byKeys([number]),
  title: byKeys([sql.ref('sort_title'), number]),
  asset: byNameOf('assets', 'work_orders.asset_id', [number]),
  site: byNameOf('sites', 'work_orders.site_id', [number]),
  assignee: byNameOf('users', 'work_orders.assignee_id', [number]),
  priority: byKeys([sql.ref('priority'), number]),
  due: byKeys([dueOrNever, number]),
  cost: byKeys([sql.ref('cost'), number]),
  status: byShownStatus,
};

/** Each site counts its days by its own clock. */
async function fallsInRange({ db, caller }: MemberContext, filters: OrderFilters) {
  const { from = '1800-01-01', to = '2199-12-31' } = filters;
  const dated = datedBy(filters);
  if (dated === 'planned') return sql<boolean>`plan_date between ${from} and ${to}`;
  const sites = await db
    .selectFrom('sites')
    .select(['id', 'timezone'])
    .where(inOrganization(caller, 'sites'))
    .execute();
  return onSiteDates(dateColumns[dated], { from, to }, sites);
}

const whether = (wanted: boolean | undefined, condition: Expression<boolean>) =>
  wanted !== undefined && (wanted ? condition : sql<boolean>`not ${condition}`);

async function conditionsOf(ctx: MemberContext, filters: OrderFilters) {
  const { q, site_id, status, priority, source, source_id, asset_id, assignee_id, compliance } = filters;
  return [
    visibleTo(ctx.caller),
    matching({
      'work_orders.site_id': site_id,
      'work_orders.status': status,
      priority,
      source,
      source_id,
      asset_id,
      assignee_id,
    }),
    whether(filters.open, isOpenOrder),
    whether(filters.overdue, isOverdueOrder(ctx.now)),
    whether(filters.unassigned, isUnassignedOrder),
    compliance && countsForCompliance(ctx.now),
    compliance && compliance !== 'counted' && whether(compliance === 'on_time', wasDoneAsPlanned),
    q && (await answersSearch(ctx, q)),
    (filters.from ?? filters.to) && (await fallsInRange(ctx, filters)),
  ].filter((condition) => typeof condition === 'object');
}

const readOrderPage = jsonPagesOf(orderSummary);

export async function listWorkOrders(ctx: MemberContext, input: Received<'listWorkOrders'>) {
  const conditions = await conditionsOf(ctx, input);
  const orders = orderSummaries(ctx).where((eb) => eb.and(conditions));
  const usualKeys = (input.from ?? input.to) ? [sql.ref(dateColumns[datedBy(input)])] : [];
  const sort = input.sort ? sorts[input.sort] : byKeys([...usualKeys, number]);
  return readOrderPage(ctx.db, orders, input, sort(ctx, input));
}

export const countWorkOrders = (
  { db, caller, now }: MemberContext,
  { site_id }: Received<'countWorkOrders'>,
) =>
  db
    .selectFrom('work_orders')
    .select([
      sql<number>`count(*)`.as('open'),
      sql<number>`count(*) filter (where ${isOverdueOrder(now)})`.as('overdue'),
      sql<number>`count(*) filter (where ${isUnassignedOrder})`.as('unassigned'),
    ])
    .where(visibleTo(caller))
    .where(isOpenOrder)
    .where(matching({ site_id }))
    .executeTakeFirstOrThrow();
