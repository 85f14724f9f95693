import { assetStatuses } from '@keyround/core/assets/contract';
import type { BoardState } from '@keyround/core/attendance/records';
import { isSerious, severities } from '@keyround/core/incidents/rules';
import { settledStatuses } from '@keyround/core/patrols/contract';
import { sql, type Expression } from 'kysely';
import { boardShifts } from '../attendance/board';
import { shiftState } from '../attendance/conditions';
import { filteredIncidents } from '../incidents/visibleIncidents';
import type { MemberContext } from '../platform/context';
import { isAnyOf, matching } from '../platform/database/conditions';
import { inOrganization } from '../platform/scope';
import { datedWithin } from '../roster/scope';
import {
  countsForCompliance,
  isOpenOrder,
  isOverdueOrder,
  isUnassignedOrder,
  visibleTo,
  wasDoneAsPlanned,
} from '../workOrders/conditions';
import type { Scope } from './scope';
import { talliedAs, tallies } from './tallies';

// Each figure is a query of one row, built from the conditions of the list that its tile opens.
// Grouped by site or by date, the same query gives the comparison and the trends.

export const countAll = sql<number>`count(*)`;
const countOf = (condition: Expression<boolean>) => sql<number>`count(*) filter (where ${condition})`;

export const ordersIn = ({ db, caller }: MemberContext, { site_id }: Scope) =>
  db.selectFrom('work_orders').where(visibleTo(caller)).where(matching({ site_id }));

export const openWork = (ctx: MemberContext, scope: Scope) =>
  ordersIn(ctx, scope)
    .where(isOpenOrder)
    .select([
      countAll.as('open'),
      countOf(isOverdueOrder(ctx.now)).as('overdue'),
      countOf(isUnassignedOrder).as('unassigned'),
      sql<string | null>`min(due_at)`.as('first_due_at'),
    ]);

export const plannedWork = (ctx: MemberContext, scope: Scope) =>
  ordersIn(ctx, scope)
    .where(datedWithin('plan_date', scope))
    .where(countsForCompliance(ctx.now))
    .select([countOf(wasDoneAsPlanned).as('on_time'), countAll.as('due')]);

export const assetsByStatus = (ctx: MemberContext, scope: Scope) =>
  tallies(ctx, 'asset', scope).select(assetStatuses.map((status) => talliedAs(status).as(status)));

export const scheduledRuns = (ctx: MemberContext, scope: Scope) =>
  tallies(ctx, 'scheduled_run', scope)
    .where(datedWithin('date', scope))
    .select([talliedAs('completed').as('completed'), talliedAs(...settledStatuses).as('due')]);

const countedStates = ['present', 'late', 'absent', 'due'] as const satisfies BoardState[];

/** Today's, unless dates are given. */
export function shiftsByState(ctx: MemberContext, filters: Partial<Scope>) {
  const shifts = boardShifts(ctx, filters)
    .select(['site_id', 'date', shiftState(ctx.now).as('state')])
    // Keeps PostgreSQL from working out the state once for every count.
    .offset(sql.lit(0));
  return ctx.db
    .selectFrom(shifts.as('shift'))
    .select(countedStates.map((state) => countOf(sql`state = ${sql.lit(state)}`).as(state)));
}

export const openIncidents = (ctx: MemberContext, { site_id }: Scope) =>
  filteredIncidents(ctx, { site_id, open: true }).select([
    countAll.as('open'),
    countOf(isAnyOf('severity', severities.filter(isSerious))).as('serious'),
  ]);

/** Stock belongs to no site. */
export const lowStock = ({ db, caller }: MemberContext) =>
  db
    .selectFrom('parts')
    .where(inOrganization(caller, 'parts'))
    .where(sql<boolean>`low_stock`)
    .select([countAll.as('low_stock_parts'), countOf(sql`qty = 0`).as('used_up_parts')]);
