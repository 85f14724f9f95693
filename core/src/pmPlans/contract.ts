import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { checklistInput, step } from '../workOrders/checklist';
import { priorities } from '../workOrders/records';
import { intervalUnits } from './schedule';

export const MAX_ASSETS_AT_ONCE = 1000;

const planFields = z.object({
  /** Its first line is each order's title, and the rest the description. */
  task: input.note,
  interval_unit: z.enum(intervalUnits),
  interval_count: z.int().min(1).max(365),
  next_due: input.date,
  assignee_id: input.id.nullish(),
  priority: z.enum(priorities).optional(),
  checklist: checklistInput.optional(),
  active: z.boolean().optional(),
});
const planInput = planFields.extend({ asset_id: input.id });

const pmPlan = z.object({
  id: reply.id,
  asset_id: reply.id,
  asset_code: z.string(),
  asset_name: z.string(),
  asset_retired: z.boolean(),
  site_archived: z.boolean(),
  site_id: reply.id,
  task: z.string(),
  interval_unit: z.enum(intervalUnits),
  interval_count: z.number(),
  next_due: reply.date,
  anchor_day: z.number(),
  priority: z.enum(priorities),
  assignee_id: reply.id.nullable(),
  assignee_name: z.string().nullable(),
  checklist: z.array(step),
  active: z.boolean(),
  archived: z.boolean(),
});
export type PmPlan = z.output<typeof pmPlan>;

export const planSorts = ['next_due', 'task', 'asset', 'interval', 'assignee', 'status'] as const;

const ofPlans = { permission: 'pm_plans.manage', records: ['pm_plan'] } as const;

export const pmPlanEndpoints = {
  listPmPlans: {
    ...ofPlans,
    summary: 'List preventive plans, the next due first',
    method: 'GET',
    path: '/pm-plans',
    input: z
      .object({
        q: input.text(),
        site_id: input.id,
        asset_id: input.id,
        active: input.flag,
        /** Those that will make an order in the seven days from this date. */
        week: input.date,
      })
      .partial()
      .extend({
        archived: input.flag.default(false),
        ...input.sorting(planSorts),
        ...input.paging,
      }),
    reply: reply.pageOf(pmPlan),
  },
  getPmForecast: {
    ...ofPlans,
    summary: 'Count the orders that plans will make in each of the coming weeks',
    method: 'GET',
    path: '/pm-plans/forecast',
    input: z.object({ site_id: input.id.optional() }),
    reply: z.object({ weeks: z.array(z.object({ from: reply.date, orders: z.number() })) }),
  },
  getPmPlan: {
    ...ofPlans,
    summary: 'Read a preventive plan',
    method: 'GET',
    path: '/pm-plans/{id}',
    reply: pmPlan,
  },
  createPmPlan: {
    ...ofPlans,
    summary: 'Create a preventive plan',
    method: 'POST',
    path: '/pm-plans',
    input: planInput,
    reply: pmPlan,
    status: 201,
  },
  applyPmPlan: {
    ...ofPlans,
    summary: 'Give each of many assets its own copy of a plan',
    method: 'POST',
    path: '/pm-plans/apply',
    input: planFields.extend({ asset_ids: input.ids(MAX_ASSETS_AT_ONCE).min(1) }),
    reply: z.object({ created: z.number() }),
    status: 201,
  },
  editPmPlan: {
    ...ofPlans,
    summary: 'Edit, pause, resume, archive or restore a preventive plan',
    method: 'PATCH',
    path: '/pm-plans/{id}',
    input: planInput.extend({ archived: z.boolean() }).partial(),
    reply: pmPlan,
  },
  runPmPlans: {
    ...ofPlans,
    summary: 'Create the orders that are due now, as the daily job would',
    method: 'POST',
    path: '/pm-plans/run',
    reply: z.object({ created: z.number() }),
    records: ['pm_plan', 'work_order', 'asset'],
  },
} as const satisfies Endpoints;
