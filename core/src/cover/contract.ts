import { z } from 'zod';
import { roles } from '../access/roles';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { orderSummary } from '../workOrders/records';

export const gapReasons = ['no_show', 'leave'] as const;

/** A rostered shift that lacks its person. */
const shiftGap = z.object({
  id: reply.id.describe('The roster entry’s.'),
  site_id: reply.id,
  user_id: reply.id,
  user_name: z.string(),
  role: z.enum(roles),
  phone: z.string(),
  shift_name: z.string(),
  date: reply.date,
  starts_at: reply.instant,
  ends_at: reply.instant,
  reason: z.enum(gapReasons),
  status: z
    .enum(['open', 'filled', 'dismissed', 'withdrawn'])
    .describe('Withdrawn means that the person has checked in, or is expected again.'),
});
export type ShiftGap = z.output<typeof shiftGap>;

const roundsAtRisk = z.object({ route_id: reply.id, name: z.string(), times: z.array(reply.instant) });
export type RoundsAtRisk = z.output<typeof roundsAtRisk>;

const gapDetail = shiftGap.extend({
  arrived_at: reply.instant.nullable(),
  settled_by_name: z.string().nullable(),
  settled_at: reply.instant.nullable(),
  cover: z
    .object({ id: reply.id, user_id: reply.id, user_name: z.string(), starts_at: reply.instant })
    .nullable()
    .describe('The roster entry of whoever covers.'),
  rounds: z.array(roundsAtRisk),
  orders: z.array(orderSummary),
});
export type GapDetail = z.output<typeof gapDetail>;

const candidate = z.object({
  id: reply.id,
  name: z.string(),
  phone: z.string(),
  belongs: z.boolean().describe('Anyone else becomes a member of the site by covering.'),
  on_site: z.boolean(),
  week_min: z.number().describe('Rostered at any site from that Monday to Sunday, without leave.'),
});
export type Candidate = z.output<typeof candidate>;

export const coverInput = z.object({
  user_id: input.id,
  start_time: input.wallTime.describe('The time agreed with them, within the shift.'),
  move_orders: z.boolean().default(true),
});

const gaps = ['shift_gap', 'roster_entry', 'attendance', 'leave'] as const;

export const gapSorts = ['time', 'name', 'role', 'site', 'reason'] as const;

export const coverEndpoints = {
  listShiftGaps: {
    summary: 'List the shifts that wait for cover, earliest first',
    method: 'GET',
    path: '/shift-gaps',
    permission: 'roster.manage',
    input: z
      .object({ site_id: input.id, user_id: input.id, reason: z.enum(gapReasons) })
      .partial()
      .extend({ ...input.sorting(gapSorts), ...input.paging }),
    reply: reply.pageOf(shiftGap),
    records: gaps,
  },
  getShiftGap: {
    summary: 'Read what a shift’s absence puts at risk, or what became of it',
    method: 'GET',
    path: '/shift-gaps/{id}',
    permission: 'roster.manage',
    reply: gapDetail,
    records: [...gaps, 'work_order', 'patrol_run'],
  },
  listCoverCandidates: {
    summary: 'List who could cover: the site’s own people first, then by the fewest hours that week',
    method: 'GET',
    path: '/shift-gaps/{id}/candidates',
    permission: 'roster.manage',
    input: z.object({ q: input.text().optional(), ...input.paging }),
    reply: reply.pageOf(candidate),
    records: [...gaps, 'user'],
  },
  coverShift: {
    summary: 'Roster someone in the absent person’s place, move the orders at risk to them, and tell them',
    method: 'POST',
    path: '/shift-gaps/{id}/cover',
    permission: 'roster.manage',
    input: coverInput,
    reply: gapDetail,
    records: [...gaps, 'work_order', 'user'],
  },
  dismissShiftGaps: {
    summary: 'Leave shifts without cover',
    method: 'POST',
    path: '/shift-gaps/dismiss',
    permission: 'roster.manage',
    input: z.object({ ids: input.ids(input.MAX_PAGE_ITEMS).min(1) }),
    reply: z.object({ dismissed: z.number() }),
    records: ['shift_gap'],
  },
} as const satisfies Endpoints;
