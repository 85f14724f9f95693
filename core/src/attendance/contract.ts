import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { photoEndpoints } from '../photos/contract';
import { MAX_PHOTO_BYTES } from '../photos/limits';
import { correctionEndpoints } from './correctionContract';
import {
  attendanceRecord,
  attendanceStatuses,
  attendanceTypes,
  boardCounts,
  boardRow,
  boardStates,
  myAttendance,
  namedStay,
  stayDetail,
} from './records';

/** Today at each site, unless both dates are given. */
const boardFilters = z.object({ site_id: input.id, from: input.date, to: input.date }).partial();
const shiftsAndStays = ['attendance', 'correction', 'roster_entry', 'leave'] as const;

export const boardSorts = ['state', 'name', 'shift', 'site', 'arrival', 'departure'] as const;
export const staySorts = ['time', 'name', 'site', 'length', 'status'] as const;

export const attendanceEndpoints = {
  recordAttendance: {
    summary: 'Check in or out',
    method: 'POST',
    path: '/attendance',
    permission: 'attendance.record',
    input: z.object({
      ...input.stamp,
      site_id: input.id,
      type: z.enum(attendanceTypes),
      lat: input.latitude,
      lng: input.longitude,
      accuracy_m: input.accuracy,
      mocked: z.boolean().optional(),
      check_in_id: input.id.nullish(),
    }),
    upload: { field: 'selfie', maxBytes: MAX_PHOTO_BYTES, optional: true },
    reply: attendanceRecord,
    status: 201,
    records: ['attendance'],
  },
  listAttendance: {
    summary: 'List what devices recorded, latest first. Staff get their own',
    method: 'GET',
    path: '/attendance',
    permission: 'attendance.record',
    input: z
      .object({
        user_id: input.id,
        site_id: input.id,
        type: z.enum(attendanceTypes),
        status: input.anyOf(attendanceStatuses),
      })
      .partial()
      .extend(input.paging),
    reply: reply.pageOf(attendanceRecord),
    records: ['attendance'],
  },
  getAttendance: {
    summary: 'Read a check-in or check-out',
    method: 'GET',
    path: '/attendance/{id}',
    permission: 'attendance.record',
    reply: attendanceRecord,
    records: ['attendance'],
  },
  getSelfie: photoEndpoints('attendance', { read: 'attendance.record', records: [] }).get,
  getMyAttendance: {
    summary: 'Read one’s own shifts, leave and recent stays, to keep on the device',
    method: 'GET',
    path: '/me/attendance',
    permission: 'attendance.record',
    reply: myAttendance,
    records: shiftsAndStays,
  },
  listStays: {
    summary: 'List stays, latest first. Staff get their own',
    method: 'GET',
    path: '/stays',
    permission: 'attendance.record',
    input: boardFilters
      .extend({ user_id: input.id, q: input.text(), open: input.flag, to_settle: input.flag })
      .partial()
      .extend({ ...input.sorting(staySorts, 'desc'), ...input.paging }),
    reply: reply.pageOf(namedStay),
    records: ['attendance', 'correction'],
  },
  getStay: {
    summary: 'Read a stay with its shifts, device records and corrections',
    method: 'GET',
    path: '/stays/{id}',
    permission: 'attendance.record',
    reply: stayDetail,
    records: ['attendance', 'correction'],
  },
  listBoard: {
    summary: 'List who is absent, late, present, due, unscheduled and on leave',
    method: 'GET',
    path: '/attendance-board',
    permission: 'attendance.manage',
    input: boardFilters
      .extend({ state: input.anyOf(boardStates), q: input.text() })
      .partial()
      .extend({ ...input.sorting(boardSorts), ...input.paging }),
    reply: reply.pageOf(boardRow),
    records: shiftsAndStays,
  },
  getBoardCounts: {
    summary: 'Count the board’s rows in each state, those on site now, and the stays to settle',
    method: 'GET',
    path: '/attendance-board/counts',
    permission: 'attendance.manage',
    input: boardFilters,
    reply: boardCounts,
    records: shiftsAndStays,
  },
  ...correctionEndpoints,
} as const satisfies Endpoints;
