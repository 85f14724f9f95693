import { assetStatuses } from '@keyround/core/assets/contract';
import type { BoardState } from '@keyround/core/attendance/records';
import { isSerious, severities } from '@keyround/core/incidents/rules';
import { settledStatuses } from '@keyround/core/patrols/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { inOrganization } from '../platform/scope';
import { dueOrNever, isOverdueOrder, visibleTo } from '../workOrders/conditions';
import type { Scope } from './scope';
import { talliedAs, tallies, talliesInPeriod } from './tallies';

// Each figure is a query of one row, which equals the length of the list that its tile opens.
// Grouped by site or by date, the same query gives the comparison and the trends.

export const countAll = sql<number>`count(*)`;

export const ordersIn = ({ db, caller }: MemberContext, { site_id }: Scope) =>
  db.selectFrom('work_orders').where(visibleTo(caller)).where(matching({ site_id }));

export const openWork = (ctx: MemberContext, scope: Scope) =>
  tallies(ctx, 'open_order', scope).select([
    talliedAs('assigned', 'unassigned').as('open'),
    talliedAs('overdue').as('overdue'),
    talliedAs('unassigned').as('unassigned'),
  ]);

export const longestOverdue = (ctx: MemberContext, scope: Scope) =>
  ordersIn(ctx, scope)
    .where(isOverdueOrder(ctx.now))
    .select(sql<string | null>`min(${dueOrNever})`.as('since'));

export const plannedWork = (ctx: MemberContext, scope: Scope) =>
  talliesInPeriod(ctx, 'planned_order', scope).select([
    talliedAs('on_time').as('on_time'),
    talliedAs('on_time', 'missed').as('due'),
  ]);

export const assetsByStatus = (ctx: MemberContext, scope: Scope) =>
  tallies(ctx, 'asset', scope).select(assetStatuses.map((status) => talliedAs(status).as(status)));

export const scheduledRuns = (ctx: MemberContext, scope: Scope) =>
  talliesInPeriod(ctx, 'scheduled_run', scope).select([
    talliedAs('completed').as('completed'),
    talliedAs(...settledStatuses).as('due'),
  ]);

const countedStates = ['present', 'late', 'absent', 'due'] as const satisfies BoardState[];

export const todaysShifts = (ctx: MemberContext, scope: Scope) =>
  tallies(ctx, 'todays_shift', scope).select(countedStates.map((state) => talliedAs(state).as(state)));

export const openIncidents = (ctx: MemberContext, scope: Scope) =>
  tallies(ctx, 'open_incident', scope).select([
    talliedAs(...severities).as('open'),
    talliedAs(...severities.filter(isSerious)).as('serious'),
  ]);

/** Stock belongs to no site. */
export const lowStock = ({ db, caller }: MemberContext) =>
  db
    .selectFrom('parts')
    .where(inOrganization(caller, 'parts'))
    .where(sql<boolean>`low_stock`)
    .select([
      countAll.as('low_stock_parts'),
      sql<number>`count(*) filter (where qty = 0)`.as('used_up_parts'),
    ]);
