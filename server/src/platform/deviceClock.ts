import { earlierOf, MINUTE_MS, msBetween, plusMs, type Instant } from '@keyround/core/values/time';
import type { Context, RequestContext } from './context';

/** A clock that seems out by less may only have been slow to arrive. */
const TRAVEL_MS = MINUTE_MS / 2;

/** When a write was made. A device's clock that runs ahead can't put it in the future. */
export const madeAt = ({ now }: Context, { at }: { at?: Instant }) => earlierOf(at ?? now, now);

/** How far the sender's clock seems to be behind ours. It is negative for one that runs ahead. */
export const clockBehindMs = ({ now, deviceTime }: Context & Partial<RequestContext>) =>
  msBetween(deviceTime ?? now, now);

/** A time from the sender's clock, on ours. A clock that is out by no more than `allowanceMs` is taken as right. */
export function onOurClock(ctx: RequestContext, instant: Instant, allowanceMs = TRAVEL_MS) {
  const behindMs = clockBehindMs(ctx);
  return earlierOf(ctx.now, Math.abs(behindMs) > allowanceMs ? plusMs(instant, behindMs) : instant);
}

/** For holding a record against an edit: one from a clock that runs ahead was made that much earlier than it says. */
export const atTheEarliest = (ctx: RequestContext, at: Instant) =>
  plusMs(at, Math.min(0, clockBehindMs(ctx)));
