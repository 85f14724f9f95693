import { earlierOf, MINUTE_MS, msBetween, plusMs, type Instant } from '@keyround/core/values/time';
import type { Context, RequestContext } from './context';

/** A clock that seems out by less may only have been slow to arrive. */
const TRAVEL_MS = MINUTE_MS / 2;

/** When a write was made. A device's clock that runs ahead can't put it in the future. */
export const madeAt = ({ now }: Context, { at }: { at?: Instant }) => earlierOf(at ?? now, now);

/** A time from the sender's clock, on ours. */
export function onOurClock({ now, deviceTime }: RequestContext, instant: Instant) {
  const behindMs = deviceTime ? msBetween(deviceTime, now) : 0;
  return earlierOf(now, Math.abs(behindMs) > TRAVEL_MS ? plusMs(instant, behindMs) : instant);
}
