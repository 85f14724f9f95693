import { MINUTE_MS, msBetween, type Instant } from '@keyround/core/values/time';
import type { Context, RequestContext } from './context';

const LATE_AFTER_MS = 15 * MINUTE_MS;
const SKEWED_BEYOND_MS = 2 * MINUTE_MS;

/** The doubts about when a device says that it recorded something. */
export function timingFlags({ now, deviceTime }: Context & Partial<RequestContext>, at: Instant) {
  const flags: ('received_late' | 'clock_skew')[] = [];
  if (msBetween(at, now) > LATE_AFTER_MS) flags.push('received_late');
  const skewMs = Math.max(Math.abs(msBetween(now, deviceTime ?? now)), msBetween(now, at));
  if (skewMs > SKEWED_BEYOND_MS) flags.push('clock_skew');
  return flags;
}
