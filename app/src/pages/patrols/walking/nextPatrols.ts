import type { RouteToWalk } from '@keyround/core/patrols/contract';
import { isMissedBy } from '@keyround/core/patrols/slots';
import type { Instant } from '@keyround/core/values/time';

export interface NextPatrol {
  route: RouteToWalk;
  /** Its next scheduled time that can still be made. */
  slot: Instant | undefined;
}

const urgencyOf = ({ slot }: NextPatrol) => (slot ? Date.parse(slot) : Number.MAX_SAFE_INTEGER);

/** Each route's next round, soonest first. Those with none scheduled come last. */
export const nextPatrols = (routes: readonly RouteToWalk[], now: Instant): NextPatrol[] =>
  routes
    .map((route) => ({ route, slot: route.free_slots.find((slot) => !isMissedBy(slot, now)) }))
    .sort((a, b) => urgencyOf(a) - urgencyOf(b));
