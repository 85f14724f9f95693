import { isBefore, laterOf, MINUTE_MS, plusMs, type Instant } from '@keyround/core/values/time';

const TRAVEL_MS = 30 * MINUTE_MS;
const STEP_MS = 5 * MINUTE_MS;

const roundedUp = (at: Instant) => new Date(Math.ceil(Date.parse(at) / STEP_MS) * STEP_MS).toISOString();

/** A first offer for the agreed start: a round time within the shift, by which they could be there. */
export function suggestedStart(
  shift: { starts_at: Instant; ends_at: Instant },
  now: Instant,
  isOnSite: boolean,
) {
  const arrival = roundedUp(plusMs(now, isOnSite ? 0 : TRAVEL_MS));
  const soonest = isBefore(arrival, shift.ends_at) ? arrival : now;
  return laterOf(soonest, shift.starts_at);
}
