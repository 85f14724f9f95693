import { z } from 'zod';
import * as reply from '../api/replies';
import { boardStates } from '../attendance/records';
import { spanUnits } from '../dashboard/spans';
import { incidentCategories, incidentStatuses, severities } from '../incidents/rules';
import { runStatuses, settledStatuses } from '../patrols/contract';
import { orderSources } from '../workOrders/records';

const count = z.number();
const minutes = z.number();
const percentage = z.number().nullable().describe('As on the dashboard: from 0 to 100, or null.');
const atSite = z.object({ id: reply.id, site_id: reply.id, site_name: z.string() });

/** A rostered shift with all the stays that it had, or one unscheduled stay. */
export const attendanceRow = atSite.extend({
  date: reply.date,
  user_id: reply.id,
  user_name: z.string(),
  staff_number: z.string(),
  status: z.enum(boardStates),
  shift_name: z.string().nullable(),
  starts_at: reply.instant.nullable(),
  ends_at: reply.instant.nullable(),
  in_at: reply.instant.nullable().describe('The first check-in.'),
  out_at: reply.instant.nullable().describe('The last check-out.'),
  stays: count,
  arrival_min: minutes.nullable().describe('From the shift’s start. Negative for someone early.'),
  scheduled_hours: reply.decimal,
  worked_hours: reply.decimal,
  unsettled_hours: reply.decimal,
  flags: z.array(z.string()),
});

export const attendanceTotals = z.object({
  rows: count,
  by_status: z.record(z.enum(boardStates), count),
  early_leaves: count,
  scheduled_min: minutes,
  worked_min: minutes,
  unsettled_min: minutes.describe('Not part of `worked_min`.'),
});

export const patrolRow = atSite.extend({
  date: reply.date,
  route_name: z.string(),
  guard_name: z.string().nullable(),
  status: z.enum(runStatuses),
  scheduled_at: reply.instant.nullable().describe('Null for an extra round.'),
  started_at: reply.instant.nullable(),
  ended_at: reply.instant.nullable(),
  scanned_count: count,
  checkpoint_count: count,
  suspect: z.boolean(),
  unverified: z.boolean(),
});

export const patrolTotals = z.object({
  rows: count,
  due: count.describe('Scheduled rounds that have a result.'),
  by_status: z.record(z.enum(settledStatuses), count).describe('Of those due.'),
  extra: count,
  suspect: count,
  unverified: count,
});

export const incidentRow = atSite.extend({
  at: reply.instant,
  category: z.enum(incidentCategories),
  severity: z.enum(severities),
  status: z.enum(incidentStatuses),
  description: z.string(),
  location: z.string(),
  checkpoint_name: z.string().nullable(),
  asset_name: z.string().nullable(),
  reporter_name: z.string(),
  work_order_number: z.number().nullable(),
});

export const incidentTotals = z.object({
  rows: count,
  by_category: z.record(z.enum(incidentCategories), count),
  by_severity: z.record(z.enum(severities), count),
  by_status: z.record(z.enum(incidentStatuses), count),
});

const doneOrder = atSite.extend({
  number: z.number(),
  source: z.enum(orderSources),
  asset_name: z.string().nullable(),
  completed_at: reply.instant,
});

const costs = {
  labour_hours: reply.decimal,
  labour_cost: reply.decimal,
  parts_cost: reply.decimal,
  cost: reply.decimal,
};

export const costRow = doneOrder.extend({
  title: z.string(),
  asset_code: z.string().nullable(),
  assignee_name: z.string().nullable(),
  labour_rate: reply.decimal.nullable(),
  ...costs,
});

export const costTotals = z.object({
  rows: count,
  ...costs,
  cancelled_cost: reply.decimal.describe('Spent on orders cancelled in the period. Not part of `cost`.'),
  open_cost: reply.decimal.describe('Spent so far on orders that are open now. Not part of `cost`.'),
});

export const serviceRow = doneOrder.extend({
  title: z.string().nullable().describe('Null where it was taken from a request or an incident.'),
  request_category: z.string().nullable(),
});

const hours = z
  .object({ covered_min: minutes, rostered_min: minutes })
  .describe('Of shifts that have ended.');
const patrolRuns = z.object({ completed: count, due: count });
const meanMinutes = minutes.nullable().describe('The mean.');

export const serviceTotals = z.object({
  rows: count.describe('The work orders finished.'),
  minutes_to_complete: meanMinutes,
  hours,
  patrol_completion: percentage,
  patrols: patrolTotals,
  pm_compliance: percentage,
  pm_orders: z.object({ on_time: count, due: count }),
  incidents: incidentTotals,
  requests: z.object({
    received: count,
    answered: count,
    resolved: count,
    minutes_to_answer: meanMinutes,
    minutes_to_resolve: meanMinutes,
  }),
  ratings: z.object({
    given: count,
    mean: z.number().nullable(),
    by_stars: z.array(count).describe('From one star to five.'),
  }),
  unit: z.enum(spanUnits),
  spans: z.array(z.object({ from: reply.date, to: reply.date, hours, patrol_runs: patrolRuns })),
});
