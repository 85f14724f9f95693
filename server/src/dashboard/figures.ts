import { assetStatuses } from '@keyround/core/assets/contract';
import type { BoardState } from '@keyround/core/attendance/records';
import { isSerious, severities } from '@keyround/core/incidents/rules';
import { settledStatuses } from '@keyround/core/patrols/contract';
import type { CalendarDate } from '@keyround/core/values/time';
import { sql, type Expression } from 'kysely';
import { boardShifts } from '../attendance/board';
import { shiftState, talliesOfShift } from '../attendance/conditions';
import type { MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { inOrganization } from '../platform/scope';
import { datedWithin } from '../roster/scope';
import {
  countsForCompliance,
  dueOrNever,
  isOverdueOrder,
  visibleTo,
  wasDoneAsPlanned,
} from '../workOrders/conditions';
import type { Scope } from './scope';
import { tallied, talliedAs, tallies, talliesInPeriod, talliesOnceSettled, withCounted } from './tallies';

// Each figure is a query of one row, which equals the length of the list that its tile opens.
// Grouped by site or by date, the same query gives the comparison and the trends.

export const countAll = sql<number>`count(*)`;
const countOf = (condition: Expression<boolean>) => sql<number>`count(*) filter (where ${condition})`;

export const ordersIn = ({ db, caller }: MemberContext, { site_id }: Scope) =>
  db.selectFrom('work_orders').where(visibleTo(caller)).where(matching({ site_id }));

const one = sql<number>`1`.as('count');

/** The tallies know on which day an order falls due, so today's are looked at one by one. */
export function openWork(ctx: MemberContext, scope: Scope) {
  const today = ctx.now.slice(0, 10);
  const overdueSinceToday = ordersIn(ctx, scope)
    .where(isOverdueOrder(ctx.now))
    .where(dueOrNever, '>=', today)
    .select(['site_id', sql`null`.as('date'), sql`'overdue'`.as('status'), one]);
  return withCounted(ctx, tallies(ctx, 'open_order', scope), overdueSinceToday).select([
    talliedAs('assigned', 'unassigned').as('open'),
    tallied(sql`status = 'overdue' or date < ${today}`).as('overdue'),
    talliedAs('unassigned').as('unassigned'),
  ]);
}

export const longestOverdue = (ctx: MemberContext, scope: Scope) =>
  ordersIn(ctx, scope)
    .where(isOverdueOrder(ctx.now))
    .select(sql<string | null>`min(${dueOrNever})`.as('since'));

export const plannedWork = (ctx: MemberContext, scope: Scope) =>
  talliesOnceSettled(ctx, 'planned_order', scope, (date) =>
    ordersIn(ctx, scope)
      .where(datedWithin('plan_date', scope))
      .where('plan_date', '>', date)
      .where(countsForCompliance(ctx.now))
      .select([
        'site_id',
        'plan_date',
        sql`case when ${wasDoneAsPlanned} then 'on_time' else 'missed' end`.as('status'),
        one,
      ]),
  ).select([talliedAs('on_time').as('on_time'), talliedAs('on_time', 'missed').as('due')]);

export const assetsByStatus = (ctx: MemberContext, scope: Scope) =>
  tallies(ctx, 'asset', scope).select(assetStatuses.map((status) => talliedAs(status).as(status)));

export const scheduledRuns = (ctx: MemberContext, scope: Scope) =>
  talliesInPeriod(ctx, 'scheduled_run', scope).select([
    talliedAs('completed').as('completed'),
    talliedAs(...settledStatuses).as('due'),
  ]);

const countedStates = ['present', 'late', 'absent', 'due'] as const satisfies BoardState[];

export function todaysShifts(ctx: MemberContext, { site_id }: Scope) {
  const shifts = boardShifts(ctx, { site_id })
    .select(['site_id', shiftState(ctx.now).as('state')])
    // Keeps PostgreSQL from working out the state once for every count.
    .offset(sql.lit(0));
  return ctx.db
    .selectFrom(shifts.as('shift'))
    .select(countedStates.map((state) => countOf(sql`state = ${sql.lit(state)}`).as(state)));
}

export const recentShifts = (ctx: MemberContext, scope: Scope, after: CalendarDate) =>
  boardShifts(ctx, scope)
    .where('date', '>', after)
    .crossJoinLateral(talliesOfShift(ctx.now).as('counted'))
    .select(['site_id', 'date', 'status', 'count']);

export const shiftsInPeriod = (ctx: MemberContext, scope: Scope) =>
  talliesOnceSettled(ctx, 'shift', scope, (settled) => recentShifts(ctx, scope, settled));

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
    .select([countAll.as('low_stock_parts'), countOf(sql`qty = 0`).as('used_up_parts')]);
