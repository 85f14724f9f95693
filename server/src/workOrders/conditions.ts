import type { Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { Given } from '../platform/database/conditions';
import { atOwnSites, inOrganization, type Viewer } from '../platform/scope';

// Conditions on `work_orders`. The Overview's tallies count the same, which its tests hold them to.

export const visibleTo = (caller: Viewer) =>
  caller.role === 'technician'
    ? sql<boolean>`(${inOrganization(caller, 'work_orders')} and work_orders.assignee_id = ${caller.id})`
    : atOwnSites(caller, 'work_orders');

/** Neither done nor cancelled. */
export const isOpenOrder = sql<boolean>`(work_orders.closed_at is null)`;

export const isUnassignedOrder = sql<boolean>`(${isOpenOrder} and work_orders.assignee_id is null)`;

/** As the indexes by due time have it. */
export const dueOrNever = sql<Instant>`coalesce(work_orders.due_at, 'infinity')`;

export const isOverdueOrder = (now: Given<Instant>) =>
  sql<boolean>`(${isOpenOrder} and ${dueOrNever} < ${now})`;

/** PM compliance's denominator: preventive orders that are done or whose original due time has passed. */
export const countsForCompliance = (now: Instant) =>
  sql<boolean>`(work_orders.plan_date is not null and (work_orders.completed_at is not null or work_orders.plan_due_at < ${now}))`;

/** Its numerator. */
export const wasDoneAsPlanned = sql<boolean>`(work_orders.plan_date is not null and (work_orders.completed_at <= work_orders.plan_due_at) is true)`;
