import { z } from 'zod';
import { roles } from '../access/roles';
import * as reply from '../api/replies';
import { photo } from '../photos/contract';
import { leave, rosterEntry } from '../roster/records';

export const attendanceTypes = ['in', 'out'] as const;
export const attendanceStatuses = ['on_time', 'late', 'early_leave', 'unscheduled'] as const;
export type AttendanceStatus = (typeof attendanceStatuses)[number];

const attendanceFlags = [
  'received_late',
  'clock_skew',
  'browser',
  'site_changed',
  'shift_changed',
  'left_site',
] as const;
export type AttendanceFlag = (typeof attendanceFlags)[number];

/** Where a stay's time comes from. A later one here outranks an earlier one. */
export const timeSources = ['claim', 'device', 'manager'] as const;
export type TimeSource = (typeof timeSources)[number];

const stayProblems = ['claimed', 'no_check_out', 'too_long', 'overlap'] as const;
export type StayProblem = (typeof stayProblems)[number];

export const boardStates = ['absent', 'late', 'present', 'due', 'unscheduled', 'on_leave'] as const;
export type BoardState = (typeof boardStates)[number];

export const correctionStatuses = ['pending', 'approved', 'rejected'] as const;

const status = z.enum(attendanceStatuses);
const flags = z.array(z.enum(attendanceFlags));

/** What a device recorded, with the fence that it was judged by. */
export const attendanceRecord = z.object({
  id: reply.id,
  client_id: reply.id,
  stay_id: reply.id,
  user_id: reply.id,
  site_id: reply.id,
  roster_entry_id: reply.id.nullable(),
  type: z.enum(attendanceTypes),
  at: reply.instant,
  received_at: reply.instant,
  lat: z.number(),
  lng: z.number(),
  accuracy_m: z.number(),
  distance_m: z.number(),
  fence_lat: z.number(),
  fence_lng: z.number(),
  fence_radius_m: z.number(),
  selfie_path: z.string().nullable(),
  photos: z.array(photo),
  status,
  flags,
});
export type AttendanceRecord = z.output<typeof attendanceRecord>;

/** One unbroken time on site, as device records and corrections together have it. */
const stay = z.object({
  id: reply.id,
  user_id: reply.id,
  site_id: reply.id,
  date: reply.date,
  roster_entry_id: reply.id.nullable(),
  in_at: reply.instant,
  in_source: z.enum(timeSources),
  in_status: status,
  out_at: reply.instant.nullable(),
  out_source: z.enum(timeSources).nullable(),
  out_status: status.nullable(),
  check_out_id: reply.id.nullable(),
  /** A claim about that time waits for a decision. */
  in_claimed: z.boolean(),
  out_claimed: z.boolean(),
  open: z.boolean(),
  cancelled: z.boolean(),
  /** A manager has vouched for its length. */
  approved: z.boolean(),
  overlapping: z.boolean(),
  /** While set, its hours are left out of the totals. */
  problem: z.enum(stayProblems).nullable(),
  /** If it is still open then, the check-out was probably forgotten. */
  overdue_at: reply.instant,
  flags,
});
export type Stay = z.output<typeof stay>;

export const namedStay = stay.extend({
  user_name: z.string(),
  shift_name: z.string().nullable(),
});

export const correction = z.object({
  id: reply.id,
  stay_id: reply.id,
  user_id: reply.id,
  user_name: z.string(),
  site_id: reply.id,
  kind: z.enum(['claim', 'entry', 'approval', 'cancellation']),
  status: z.enum(correctionStatuses),
  in_at: reply.instant.nullable(),
  out_at: reply.instant.nullable(),
  reason: z.string(),
  at: reply.instant,
  approved_in_at: reply.instant.nullable(),
  approved_out_at: reply.instant.nullable(),
  decided_by: reply.id.nullable(),
  decided_by_name: z.string().nullable(),
  decided_at: reply.instant.nullable(),
  decision_note: z.string(),
});
export type Correction = z.output<typeof correction>;

export const stayDetail = namedStay.extend({
  shifts: z.array(rosterEntry),
  records: z.array(attendanceRecord),
  corrections: z.array(correction),
  may_decide: z.boolean(),
});
export type StayDetail = z.output<typeof stayDetail>;

export const myAttendance = z.object({
  shifts: z.array(rosterEntry),
  leaves: z.array(leave),
  /** Earliest first. */
  stays: z.array(stay),
});
export type MyAttendance = z.output<typeof myAttendance>;

export const boardRow = z.object({
  user_id: reply.id,
  name: z.string(),
  role: z.enum(roles),
  phone: z.string(),
  /** Of the roster entry or, for someone unscheduled, the stay. */
  id: reply.id,
  site_id: reply.id,
  date: reply.date,
  state: z.enum(boardStates),
  shift_name: z.string().nullable(),
  starts_at: reply.instant.nullable(),
  ends_at: reply.instant.nullable(),
  arrived_at: reply.instant.nullable(),
  left_at: reply.instant.nullable(),
  stay_id: reply.id.nullable(),
});
export type BoardRow = z.output<typeof boardRow>;

export const boardCounts = z.record(z.enum([...boardStates, 'on_site', 'to_settle']), z.number());
