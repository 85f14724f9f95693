import type { Fix, Location } from '../../../domain/location';
import type { useQueue } from '../../../outbox/useOutbox';

/** The device answers from memory, so this is only for one that doesn't answer at all. */
const LAST_KNOWN_WAIT_MS = 250;
const FOLLOW_MS = 120_000;
const GOOD_ENOUGH_M = 20;

type Queue = ReturnType<typeof useQueue>;

const positionOf = ({ lat, lng, accuracy_m, at }: Fix) => ({ lat, lng, accuracy_m, located_at: at });

/** Sends the first fresh fix, and each that is twice as good. It asks for no permission, whose prompt would hide the screen. */
async function followWithFreshFix(location: Location, queue: Queue) {
  if (!(await location.isUsable())) return;
  let bestM = Infinity;
  const stop = location.watch(
    (fix) => {
      if (fix.accuracy_m > bestM / 2) return;
      bestM = fix.accuracy_m;
      void queue('locateSos', positionOf(fix));
      if (bestM <= GOOD_ENOUGH_M) setTimeout(() => stop());
    },
    () => {},
  );
  setTimeout(stop, FOLLOW_MS);
}

export async function sendSos(location: Location, queue: Queue, site_id: string | undefined) {
  const known = await Promise.race([
    location.lastKnown().catch(() => null),
    new Promise<null>((resolve) => setTimeout(() => resolve(null), LAST_KNOWN_WAIT_MS)),
  ]);
  await queue('raiseAlert', { site_id, ...(known && positionOf(known)) });
  void followWithFreshFix(location, queue).catch(() => {});
}
