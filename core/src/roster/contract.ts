import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { leave, leaveKinds, rosterEntry, rosterOutcome, rosterWeek, shiftTemplate } from './records';

const MAX_GRACE_MIN = 240;
const MAX_PEOPLE_AT_ONCE = 200;
export const MAX_DATES_AT_ONCE = 92;

const templateFields = z.object({
  name: input.line,
  start_time: input.wallTime,
  end_time: input.wallTime,
  grace_min: z.int().min(0).max(MAX_GRACE_MIN).optional(),
});
const entryFields = z.object({ template_id: input.id, user_id: input.id, date: input.date });
const leaveFields = z.object({
  kind: z.enum(leaveKinds),
  from: input.date,
  to: input.date,
  note: input.text(1000).optional(),
});
const dryRun = z.boolean().optional();
// Adding a shift can match a stay, and make its person a member of the site.
const rosterChange = ['roster_entry', 'attendance', 'user'] as const;

export const rosterEndpoints = {
  listShiftTemplates: {
    summary: 'List shift templates, by start time',
    method: 'GET',
    path: '/shift-templates',
    permission: 'roster.read',
    input: z.object({ site_id: input.id.optional(), archived: input.flag.default(false), ...input.paging }),
    reply: reply.pageOf(shiftTemplate),
    records: ['shift_template'],
  },
  getShiftTemplate: {
    summary: 'Read a shift template',
    method: 'GET',
    path: '/shift-templates/{id}',
    permission: 'roster.read',
    reply: shiftTemplate,
    records: ['shift_template'],
  },
  createShiftTemplate: {
    summary: 'Create a shift template. One that does not end after it starts ends on the next day',
    method: 'POST',
    path: '/shift-templates',
    permission: 'roster.manage',
    input: templateFields.extend({ site_id: input.id }),
    reply: shiftTemplate,
    status: 201,
    records: ['shift_template'],
  },
  editShiftTemplate: {
    summary: 'Edit, archive or restore a template. Only shifts that have not begun follow it',
    method: 'PATCH',
    path: '/shift-templates/{id}',
    permission: 'roster.manage',
    input: templateFields.extend({ archived: z.boolean() }).partial(),
    reply: shiftTemplate,
    records: ['shift_template', 'roster_entry'],
  },
  listRosterEntries: {
    summary: 'List roster entries, earliest first. Staff get their own',
    method: 'GET',
    path: '/roster-entries',
    permission: 'roster.read',
    input: entryFields
      .extend({ site_id: input.id, from: input.date, to: input.date })
      .partial()
      .extend(input.paging),
    reply: reply.pageOf(rosterEntry),
    records: ['roster_entry', 'leave'],
  },
  getRosterEntry: {
    summary: 'Read a roster entry',
    method: 'GET',
    path: '/roster-entries/{id}',
    permission: 'roster.read',
    reply: rosterEntry,
    records: ['roster_entry', 'leave'],
  },
  createRosterEntry: {
    summary: 'Roster one person on one date, from the shift’s start or from an agreed time within it',
    method: 'POST',
    path: '/roster-entries',
    permission: 'roster.manage',
    input: entryFields.extend({ start_time: input.wallTime.optional() }),
    reply: rosterEntry,
    status: 201,
    records: rosterChange,
  },
  editRosterEntry: {
    summary: 'Move a shift that has not been worked to another person, date or template',
    method: 'PATCH',
    path: '/roster-entries/{id}',
    permission: 'roster.manage',
    input: entryFields.partial(),
    reply: rosterEntry,
    records: rosterChange,
  },
  removeRosterEntry: {
    summary: 'Take a person off a shift that has not been worked',
    method: 'DELETE',
    path: '/roster-entries/{id}',
    permission: 'roster.manage',
    reply: rosterEntry,
    records: ['roster_entry'],
  },
  assignShifts: {
    summary: 'Roster several people on several dates',
    method: 'POST',
    path: '/roster/assign',
    permission: 'roster.manage',
    input: z.object({
      template_id: input.id,
      user_ids: input.ids(MAX_PEOPLE_AT_ONCE).min(1),
      dates: z.array(input.date).min(1).max(MAX_DATES_AT_ONCE),
      dry_run: dryRun,
    }),
    reply: rosterOutcome,
    records: rosterChange,
  },
  copyRosterWeek: {
    summary: 'Copy seven days of a site’s roster, or of one shift, to the next seven',
    method: 'POST',
    path: '/roster/copy',
    permission: 'roster.manage',
    input: z.object({
      site_id: input.id,
      from: input.date,
      template_id: input.id.optional(),
      dry_run: dryRun,
    }),
    reply: rosterOutcome,
    records: rosterChange,
  },
  getRosterWeek: {
    summary: 'Read seven days of a site’s roster, a row for each person',
    method: 'GET',
    path: '/roster',
    permission: 'roster.manage',
    input: z.object({ site_id: input.id, from: input.date }),
    reply: rosterWeek,
    records: ['roster_entry', 'shift_template', 'leave', 'user'],
  },
  listLeaves: {
    summary: 'List leave, latest first. Staff get their own',
    method: 'GET',
    path: '/leaves',
    permission: 'roster.read',
    input: z
      .object({ q: input.text(), user_id: input.id, from: input.date, to: input.date })
      .partial()
      .extend(input.paging),
    reply: reply.pageOf(leave.extend({ user_name: z.string() })),
    records: ['leave'],
  },
  recordLeave: {
    summary: 'Record approved leave, both days included',
    method: 'POST',
    path: '/leaves',
    permission: 'roster.manage',
    input: leaveFields.extend({ user_id: input.id }),
    reply: leave,
    status: 201,
    records: ['leave'],
  },
  editLeave: {
    summary: 'Change the kind, dates or note of recorded leave',
    method: 'PATCH',
    path: '/leaves/{id}',
    permission: 'roster.manage',
    input: leaveFields.partial(),
    reply: leave,
    records: ['leave'],
  },
  removeLeave: {
    summary: 'Take recorded leave back',
    method: 'DELETE',
    path: '/leaves/{id}',
    permission: 'roster.manage',
    reply: leave,
    records: ['leave'],
  },
} as const satisfies Endpoints;
