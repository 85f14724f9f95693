import { plusMs, type Instant } from '@keyround/core/values/time';

/** Stands still until it is moved, or let run. */
export function movableClock(start: Instant) {
  let [base, setAtMs, running] = [start, performance.now(), false];
  const now = () => plusMs(base, running ? performance.now() - setAtMs : 0);
  function set(instant: Instant) {
    [base, setAtMs] = [instant, performance.now()];
    return now();
  }
  return {
    now,
    set,
    advance: (ms: number) => set(plusMs(now(), ms)),
    /** From here it also ticks, as a browser's clock beside it must. */
    letRun() {
      set(now());
      running = true;
    },
  };
}
