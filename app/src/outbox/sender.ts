import type { Lane } from './queuedWrite';

const URGENT_RETRY_MS = 5000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

const retryDelayMs = (lane: Lane, failures: number) =>
  lane === 'urgent' ? URGENT_RETRY_MS : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);

/** Runs one lane's `drain` when woken, never twice at once, and again later for as long as it fails. */
export function createSender(lane: Lane, drain: () => Promise<void>, closed: AbortSignal) {
  let running: Promise<void> | undefined;
  let woken = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  closed.addEventListener('abort', () => clearTimeout(timer));

  async function run() {
    while (woken) {
      woken = false;
      clearTimeout(timer);
      try {
        await drain();
        failures = 0;
      } catch {
        // Nothing is lost: the item that failed is still first in its lane.
        if (!closed.aborted) timer = setTimeout(() => void wake(), retryDelayMs(lane, ++failures));
      }
    }
    running = undefined;
  }

  function wake() {
    woken = true;
    return (running ??= run());
  }

  return wake;
}

/**
 * An SOS does not wait out a request that hangs: another starts beside it every 5 s, and the first answer counts.
 * It fails only when no attempt is left in the air.
 */
export function insist<Answer>(attempt: () => Promise<Answer>) {
  let timer: ReturnType<typeof setInterval>;
  let inTheAir = 0;
  return new Promise<Answer>((resolve, reject) => {
    function start() {
      inTheAir += 1;
      attempt().then(resolve, (error: Error) => --inTheAir === 0 && reject(error));
    }
    timer = setInterval(start, URGENT_RETRY_MS);
    start();
  }).finally(() => clearInterval(timer));
}
