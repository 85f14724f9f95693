import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { assetStatuses } from '../assets/contract';
import { spanUnits } from './spans';

const count = z.number();
const percentage = z.number().nullable().describe('From 0 to 100, or null where nothing was due.');
const period = z.object({ from: reply.date, to: reply.date });

const figures = z.object({
  work_orders: z.object({ open: count, overdue: count }),
  unassigned_work_orders: count,
  overdue_since: reply.instant.nullable(),
  pm_compliance: percentage,
  pm_orders: z.object({ on_time: count, due: count }),
  assets: z.record(z.enum(assetStatuses), count),
  attendance: z.object({ present: count, late: count, absent: count, due: count }),
  patrol_completion: percentage,
  patrol_runs: z.object({ completed: count, due: count }),
  open_incidents: count,
  serious_incidents: count,
});
export type Figures = z.output<typeof figures>;

const dashboard = figures.extend({ ...period.shape, low_stock_parts: count, used_up_parts: count });
export type Dashboard = z.output<typeof dashboard>;

const siteFigures = figures.extend({ id: reply.id, name: z.string() });
export type SiteFigures = z.output<typeof siteFigures>;

/** The most pressing first. */
export const needKinds = [
  'alerts',
  'no_shows',
  'urgent_orders',
  'failed_repairs',
  'missed_rounds',
  'leave_gaps',
  'requests',
  'corrections',
] as const;
export type NeedKind = (typeof needKinds)[number];

const need = z.object({
  kind: z.enum(needKinds),
  count,
  id: reply.id.describe('This and what follows are of the record that has waited longest.'),
  site_id: reply.id.nullable(),
  title: z.string(),
  since: reply.instant,
});
export type Need = z.output<typeof need>;

export const firstDaySteps = ['site', 'people', 'shift', 'asset', 'checkpoint', 'route', 'patrol'] as const;
export type FirstDayStep = (typeof firstDaySteps)[number];

const bySite = z.object({ site_id: input.id.optional() });
const bySiteAndPeriod = bySite.extend({
  from: input.date.optional().describe('Unless given, the period is 30 days long.'),
  to: input.date.optional().describe('Today, unless given.'),
});
export type DashboardFilters = z.output<typeof bySiteAndPeriod>;

const read = { method: 'GET', permission: 'reports.read', input: bySiteAndPeriod } as const;
const shifts = ['attendance', 'correction', 'roster_entry', 'leave'] as const;
const counted = ['work_order', 'asset', 'patrol_run', 'incident', 'site', ...shifts] as const;

export const dashboardEndpoints = {
  getDashboard: {
    ...read,
    summary:
      'Read the Overview’s figures. The two percentages are of the period, and the rest as they stand now',
    path: '/dashboard',
    reply: dashboard,
    records: [...counted, 'part'],
  },
  compareSites: {
    ...read,
    summary: 'Read the same figures for each site in use, by name',
    path: '/dashboard/sites',
    reply: z.object({ sites: z.array(siteFigures) }),
    records: counted,
  },
  getNeeds: {
    ...read,
    summary: 'Count what waits for a manager, by kind. A kind with nothing waiting is left out',
    path: '/dashboard/needs',
    input: bySite,
    reply: z.object({ needs: z.array(need), missed_within: period }),
    records: ['alert', 'shift_gap', 'work_order', 'incident', 'patrol_run', 'request', ...shifts],
  },
  getWorkTrend: {
    ...read,
    summary: 'Count the work opened and closed in each day, week or month of the period',
    path: '/dashboard/work-trend',
    reply: z.object({
      unit: z.enum(spanUnits),
      spans: z.array(
        period.extend({
          opened: count,
          closed: count.describe('Done or cancelled.'),
          done: count,
          hours_to_complete: z.number().nullable().describe('The mean, from creation to done.'),
        }),
      ),
    }),
    records: ['work_order'],
  },
  getCostTrend: {
    ...read,
    summary: 'Add up the cost of the work done in the period, by month and for the costliest assets',
    path: '/dashboard/cost-trend',
    reply: z.object({
      months: z.array(period.extend({ cost: reply.decimal })),
      assets: z.array(z.object({ id: reply.id, code: z.string(), name: z.string(), cost: reply.decimal })),
    }),
    records: ['work_order', 'asset'],
  },
  getServiceTrend: {
    ...read,
    summary: 'Read punctuality, patrol completion and ratings for each day, week or month of the period',
    path: '/dashboard/service-trend',
    reply: z.object({
      unit: z.enum(spanUnits),
      spans: z.array(
        period.extend({
          arrivals: z.object({ on_time: count, all: count }),
          patrol_runs: figures.shape.patrol_runs,
          ratings: z.object({ stars: count.describe('Their sum.'), given: count }),
        }),
      ),
    }),
    records: ['patrol_run', 'request', ...shifts],
  },
  getFirstDay: {
    summary: 'List the steps of setting up that the organization has taken',
    method: 'GET',
    path: '/dashboard/first-day',
    permission: 'organization.manage',
    reply: z.object({ org_id: reply.id, done: z.array(z.enum(firstDaySteps)) }),
    records: ['site', 'invite', 'user', 'roster_entry', 'asset', 'checkpoint', 'route', 'patrol_run'],
  },
} as const satisfies Endpoints;
