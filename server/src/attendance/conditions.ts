import type { BoardState, StayProblem } from '@keyround/core/attendance/records';
import { HOUR_MS, plusMs, type Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';

// The definitions that the board, the timesheets and every figure drawn from them share.

/** Two days, one of them lengthened by a clock change. */
const LONGEST_TODAY_MS = 50 * HOUR_MS;

/** Whether the `roster_entries` row starts today at its site, or is still running. */
export const isTodaysShift = (now: Instant) => sql<boolean>`(
  roster_entries.today_until > ${now} and roster_entries.today_until <= ${plusMs(now, LONGEST_TODAY_MS)}
  and roster_entries.today_from <= ${now}
)`;

// These two are of the `roster_entries` row. They are functions in the database, since its tallies use them too.

export const shiftState = (now: Instant) => sql<Exclude<BoardState, 'unscheduled'>>`shift_state(
  roster_entries.starts_at, roster_entries.grace_min, roster_entries.arrived_at, roster_entries.on_leave, ${now}
)`;

export const leftEarly = sql<boolean>`left_early(roster_entries.ends_at, roster_entries.grace_min, roster_entries.left_at)`;

/** Of the `stays` row. */
export const stayProblem = (now: Instant) =>
  sql<StayProblem | null>`coalesce(stays.problem::text, case when stays.open and stays.overdue_at < ${now} then 'no_check_out' end)`;

/** Whether the `stays` row waits for a manager. */
export const needsSettling = (now: Instant) =>
  sql<boolean>`(stays.problem is not null or stays.in_claimed or stays.out_claimed or (stays.open and stays.overdue_at < ${now}))`;
