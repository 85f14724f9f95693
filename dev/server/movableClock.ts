import { plusMs, type Instant } from '@keyround/core/values/time';

/** Stands still until it is moved. */
export function movableClock(start: Instant) {
  let now = plusMs(start, 0);
  return {
    now: () => now,
    set: (instant: Instant) => (now = plusMs(instant, 0)),
    advance: (ms: number) => (now = plusMs(now, ms)),
  };
}
