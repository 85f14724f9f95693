import { z } from 'zod';
import { roles } from '../access/roles';
import * as reply from '../api/replies';

const lastSeen = z.object({
  kind: z.enum(['checkpoint', 'job']),
  name: z.string().describe('The checkpoint’s name, or the work order’s title.'),
  location: z.string().describe('Where the job is, if its asset or request says.'),
  at: reply.instant,
});
export type LastSeen = z.output<typeof lastSeen>;

const person = z.object({
  user_id: reply.id,
  name: z.string(),
  role: z.enum(roles),
  phone: z.string(),
  last_seen: lastSeen.nullable(),
});

export const personOnSite = person.extend({
  site_id: reply.id,
  stay_id: reply.id,
  since: reply.instant,
  claimed: z.boolean().describe('The check-in is the person’s word, not yet approved.'),
  overdue: z.boolean().describe('They may have left without checking out.'),
});
export type PersonOnSite = z.output<typeof personOnSite>;

const evacuee = person.extend({
  since: reply.instant.nullable().describe('Null for someone on a shift or a round who has no check-in.'),
  left_at: reply.instant.nullable().describe('A check-out made before the evacuation ended.'),
  accounted_for: z.boolean(),
  marked_by_name: z.string().nullable(),
  marked_at: reply.instant.nullable(),
});
export type Evacuee = z.output<typeof evacuee>;

const evacuationFacts = z.object({
  id: reply.id,
  site_id: reply.id,
  started_at: reply.instant,
  started_by_name: z.string(),
  ended_at: reply.instant.nullable(),
  ended_by_name: z.string().nullable(),
  note: z.string(),
});

export const evacuation = evacuationFacts.extend({ people: z.array(evacuee) });
export type Evacuation = z.output<typeof evacuation>;

export const evacuationResult = evacuationFacts.extend({
  ended_at: reply.instant,
  headcount: z.number(),
  accounted_for: z.number(),
});

export const assignee = z.object({
  id: reply.id,
  name: z.string(),
  role: z.enum(roles),
  on_site: z.boolean(),
  open_orders: z.number().describe('At the caller’s sites.'),
  on_leave_until: reply.date.nullable(),
});
export type Assignee = z.output<typeof assignee>;
