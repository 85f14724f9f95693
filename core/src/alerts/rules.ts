import { MINUTE_MS, msBetween, plusMs, SECOND_MS, type Instant } from '../values/time';

export const SOS_HOLD_MS = 3 * SECOND_MS;
/** Unacknowledged for this long, the sender is offered every other way to get help. */
export const UNANSWERED_MS = 30 * SECOND_MS;
export const RESEND_MS = 2 * MINUTE_MS;
export const DRILL_MS = 10 * MINUTE_MS;

/** A send that was a little late keeps the rhythm. After an outage there is one send, not all the missed ones. */
export const nextSendAt = (dueAt: Instant, sentAt: Instant) =>
  plusMs(msBetween(dueAt, sentAt) < RESEND_MS / 2 ? dueAt : sentAt, RESEND_MS);

/** An open check-in, or a run under way. */
export interface Presence {
  site_id: string;
  since: Instant;
}

export const newestPresence = (presences: readonly Presence[]) =>
  [...presences].sort((a, b) => msBetween(a.since, b.since))[0];

/** A position as people read it out, and as any phone opens it. */
export const spellPosition = (lat: number, lng: number) => `${lat.toFixed(5)},${lng.toFixed(5)}`;
export const mapLink = (lat: number, lng: number) =>
  `https://www.google.com/maps/search/?api=1&query=${spellPosition(lat, lng)}`;
