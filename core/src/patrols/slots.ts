import { MINUTE_MS, msBetween, type Instant } from '../values/time';

export const EARLY_START_MS = 15 * MINUTE_MS;
export const MISSED_AFTER_MS = 30 * MINUTE_MS;

export const isMissedBy = (scheduledAt: Instant, at: Instant) =>
  msBetween(scheduledAt, at) >= MISSED_AFTER_MS;

/** Whether a start at that instant can be the run scheduled for this time. */
export const fitsSlot = (scheduledAt: Instant, at: Instant) =>
  msBetween(at, scheduledAt) <= EARLY_START_MS && !isMissedBy(scheduledAt, at);
