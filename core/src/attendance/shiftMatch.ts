import type { RosterEntry } from '../roster/records';
import { HOUR_MS, isBefore, MINUTE_MS, msBetween, SECOND_MS, type Instant } from '../values/time';
import type { AttendanceStatus } from './records';

export const EARLIEST_CHECK_IN_MS = 2 * HOUR_MS;

export type Shift = Pick<RosterEntry, 'id' | 'site_id' | 'date' | 'starts_at' | 'ends_at' | 'grace_min'>;

export const shiftsOverlap = (
  a: Pick<Shift, 'starts_at' | 'ends_at'>,
  b: Pick<Shift, 'starts_at' | 'ends_at'>,
) => isBefore(a.starts_at, b.ends_at) && isBefore(b.starts_at, a.ends_at);

/** The shift that a check-in at `at` belongs to: of those that it could, the one whose start is nearest. */
export function matchShift<S extends Shift>(shifts: readonly S[], at: Instant): S | undefined {
  const distance = (shift: S) => Math.abs(msBetween(shift.starts_at, at));
  return shifts
    .filter((shift) => msBetween(at, shift.starts_at) <= EARLIEST_CHECK_IN_MS && isBefore(at, shift.ends_at))
    .sort(
      (a, b) =>
        distance(a) - distance(b) || msBetween(b.starts_at, a.starts_at) || msBetween(b.ends_at, a.ends_at),
    )[0];
}

// Clocks show whole seconds, so all of 22:10:00 is within ten minutes of 22:00.
export const isPastGrace = (shift: Shift, at: Instant) =>
  msBetween(shift.starts_at, at) >= shift.grace_min * MINUTE_MS + SECOND_MS;

export function checkInStatus(shift: Shift | undefined, at: Instant): AttendanceStatus {
  if (!shift) return 'unscheduled';
  return isPastGrace(shift, at) ? 'late' : 'on_time';
}

export function checkOutStatus(shift: Shift | undefined, at: Instant): AttendanceStatus {
  if (!shift) return 'unscheduled';
  return msBetween(at, shift.ends_at) > shift.grace_min * MINUTE_MS ? 'early_leave' : 'on_time';
}
