import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { correction, correctionStatuses, stayDetail } from './records';

const times = { in_at: input.instant.optional(), out_at: input.instant.optional() };
const remark = input.text(input.MAX_NOTE_CHARS).optional();
const records = ['attendance', 'correction'] as const;
const byManager = { method: 'POST', permission: 'attendance.manage', records } as const;

export const correctionEndpoints = {
  claimTime: {
    summary:
      'Claim a time of one’s own. Without stay_id it is a missed check-in, whose stay takes the claim’s id',
    method: 'POST',
    path: '/corrections',
    permission: 'attendance.record',
    input: z.object({ site_id: input.id, stay_id: input.id.optional(), ...times, reason: input.note }),
    reply: correction,
    status: 201,
    records,
  },
  listCorrections: {
    summary: 'List corrections, latest first. Staff get their own',
    method: 'GET',
    path: '/corrections',
    permission: 'attendance.record',
    input: z
      .object({ user_id: input.id, site_id: input.id, status: input.anyOf(correctionStatuses) })
      .partial()
      .extend(input.paging),
    reply: reply.pageOf(correction),
    records: ['correction'],
  },
  getCorrection: {
    summary: 'Read a correction',
    method: 'GET',
    path: '/corrections/{id}',
    permission: 'attendance.record',
    reply: correction,
    records: ['correction'],
  },
  approveClaim: {
    ...byManager,
    summary: 'Approve a claim, as it is or with other times',
    path: '/corrections/{id}/approve',
    input: z.object({ ...times, reason: remark }),
    reply: correction,
  },
  rejectClaim: {
    ...byManager,
    summary: 'Reject a claim',
    path: '/corrections/{id}/reject',
    input: z.object({ reason: input.note }),
    reply: correction,
  },
  recordStay: {
    ...byManager,
    summary: 'Record a check-in for someone, and their check-out if they have left',
    path: '/stays',
    input: z.object({
      user_id: input.id,
      site_id: input.id,
      ...times,
      in_at: input.instant,
      reason: input.note,
    }),
    reply: stayDetail,
    status: 201,
  },
  correctStay: {
    ...byManager,
    summary: 'Record or correct a stay’s times',
    path: '/stays/{id}/correct',
    input: z.object({ ...times, reason: input.note }),
    reply: stayDetail,
  },
  approveStay: {
    ...byManager,
    summary: 'Approve an unusually long stay as it stands',
    path: '/stays/{id}/approve',
    input: z.object({ reason: remark }),
    reply: stayDetail,
  },
  cancelStay: {
    ...byManager,
    summary: 'Make a stay count for nothing. Its records are kept, and correcting it brings it back',
    path: '/stays/{id}/cancel',
    input: z.object({ reason: input.note }),
    reply: stayDetail,
  },
} as const satisfies Endpoints;
