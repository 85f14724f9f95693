import type { Location } from '../../../domain/location';

const ANSWER_POLL_MS = 300;

/** Whether location is allowed, asking if need be. It waits for the person's answer, never for a fix. */
export async function askForLocation(location: Location) {
  if (await location.isUsable()) return true;
  let stop = () => {};
  let poll: ReturnType<typeof setInterval> | undefined;
  const allowed = await new Promise<boolean>((resolve) => {
    stop = location.watch(
      () => resolve(true),
      (reason) => resolve(reason !== 'denied'),
    );
    poll = setInterval(
      () => void location.isUsable().then((usable) => usable && resolve(true)),
      ANSWER_POLL_MS,
    );
  });
  stop();
  clearInterval(poll);
  return allowed;
}
