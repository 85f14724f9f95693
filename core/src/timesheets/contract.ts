import { z } from 'zod';
import { roles } from '../access/roles';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';

const period = z.object({ from: input.date, to: input.date, site_id: input.id.optional() });

/** One person's period. Each figure is summed in milliseconds and rounded once. */
const timesheet = z.object({
  user_id: reply.id,
  name: z.string(),
  role: z.enum(roles),
  staff_number: z.string(),
  scheduled_min: z.number(),
  worked_min: z.number(),
  worked_hours: reply.decimal,
  inside_min: z.number(),
  outside_min: z.number(),
  /** Not part of `worked_min`. */
  unsettled_min: z.number(),
  late_count: z.number(),
  late_min: z.number(),
  early_leave_count: z.number(),
  absences: z.number(),
  absent_on: z.array(reply.date),
  leave_days: z.number(),
  /** Stays that wait for a manager. */
  to_settle: z.number(),
});
export type Timesheet = z.output<typeof timesheet>;

const records = ['attendance', 'correction', 'roster_entry', 'leave', 'user'] as const;

export const timesheetSorts = [
  'name',
  'scheduled_min',
  'worked_min',
  'outside_min',
  'unsettled_min',
  'late_min',
  'absences',
  'leave_days',
  'to_settle',
] as const;

export const timesheetEndpoints = {
  listTimesheets: {
    summary: 'List the timesheet of everyone with a shift, a stay or leave in the period, by name',
    method: 'GET',
    path: '/timesheets',
    permission: 'attendance.manage',
    input: period.extend({
      user_id: input.id.optional(),
      q: input.text().optional(),
      ...input.sorting(timesheetSorts),
      ...input.paging,
    }),
    reply: reply.pageOf(timesheet),
    records,
  },
  getTimesheet: {
    summary: 'Read one person’s timesheet. Staff may read their own',
    method: 'GET',
    path: '/timesheets/{user_id}',
    permission: 'attendance.record',
    input: period,
    reply: timesheet,
    records,
  },
  downloadPayroll: {
    summary: 'Download the payroll file: a row for each person, date and site',
    method: 'GET',
    path: '/payroll',
    permission: 'attendance.manage',
    input: period,
    reply: z.never(),
    download: 'text/csv',
    records: [],
  },
} as const satisfies Endpoints;
