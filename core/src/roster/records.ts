import { z } from 'zod';
import { roles } from '../access/roles';
import * as reply from '../api/replies';

export const leaveKinds = ['holiday', 'sick', 'unpaid', 'other'] as const;
export type LeaveKind = (typeof leaveKinds)[number];

export const shiftTemplate = z.object({
  id: reply.id,
  site_id: reply.id,
  name: z.string(),
  start_time: reply.wallTime,
  end_time: reply.wallTime,
  grace_min: z.number(),
  archived: z.boolean(),
});
export type ShiftTemplate = z.output<typeof shiftTemplate>;

export const rosterEntry = z.object({
  id: reply.id,
  template_id: reply.id,
  site_id: reply.id,
  user_id: reply.id,
  date: reply.date,
  name: z.string(),
  starts_at: reply.instant,
  ends_at: reply.instant,
  grace_min: z.number(),
  on_leave: z.boolean(),
  arrived_at: reply.instant.nullable(),
});
export type RosterEntry = z.output<typeof rosterEntry>;

export const leave = z.object({
  id: reply.id,
  user_id: reply.id,
  kind: z.enum(leaveKinds),
  from: reply.date,
  to: reply.date,
  note: z.string(),
});
export type Leave = z.output<typeof leave>;

const weekRow = z.object({
  id: reply.id,
  name: z.string(),
  role: z.enum(roles),
  /** False for someone who has been deactivated or moved off the site. */
  available: z.boolean(),
  scheduled_min: z.number(),
  /** Rostered at other sites in the same week. */
  elsewhere_min: z.number(),
  entries: z.array(
    rosterEntry
      .pick({
        id: true,
        template_id: true,
        date: true,
        name: true,
        starts_at: true,
        ends_at: true,
        on_leave: true,
      })
      .extend({ overlaps: z.boolean() }),
  ),
  leaves: z.array(leave),
});
export type WeekRow = z.output<typeof weekRow>;

export const rosterWeek = z.object({ templates: z.array(shiftTemplate), people: z.array(weekRow) });

const personDay = z.object({ user_id: reply.id, name: z.string(), date: reply.date });

/** What adding shifts did or, in a dry run, would do. */
export const rosterOutcome = z.object({
  created: z.number(),
  already_there: z.number(),
  /** The other shift's times. Its site is null where the caller does not manage it. */
  overlaps: z.array(
    personDay.extend({ site_id: reply.id.nullable(), starts_at: reply.instant, ends_at: reply.instant }),
  ),
  on_leave: z.array(personDay),
  /** Those who become members of the site. */
  joining: z.array(personDay.omit({ date: true })),
});
export type RosterOutcome = z.output<typeof rosterOutcome>;
