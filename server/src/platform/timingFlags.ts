import { MINUTE_MS, msBetween, type Instant } from '@keyround/core/values/time';
import type { Context, RequestContext } from './context';
import { clockBehindMs } from './deviceClock';

const LATE_AFTER_MS = 15 * MINUTE_MS;
const SKEWED_BEYOND_MS = 2 * MINUTE_MS;

/** The doubts about when a device says that it recorded something. */
export function timingFlags(ctx: Context & Partial<RequestContext>, at: Instant) {
  const { now } = ctx;
  const flags: ('received_late' | 'clock_skew')[] = [];
  if (msBetween(at, now) > LATE_AFTER_MS) flags.push('received_late');
  const skewMs = Math.max(Math.abs(clockBehindMs(ctx)), msBetween(now, at));
  if (skewMs > SKEWED_BEYOND_MS) flags.push('clock_skew');
  return flags;
}
