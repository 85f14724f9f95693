import type { Device } from '../../domain/device';

/** Named locks within one process, granted in the order asked. */
export function createLocalLocks(): Device['exclusively'] {
  const tails = new Map<string, Promise<unknown>>();
  return (lock, work) => {
    const turn = (tails.get(lock) ?? Promise.resolve()).then(() => work());
    tails.set(
      lock,
      turn.catch(() => undefined),
    );
    return turn;
  };
}
