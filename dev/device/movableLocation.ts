import type { Fix, Location } from '@keyround/app/src/domain/location';
import { SECOND_MS, type Clock } from '@keyround/core/values/time';
import type { Controls } from './controls';

const GOOD_ACCURACY_M = 8;
const POOR_ACCURACY_M = 120;
const FIX_EVERY_MS = 2 * SECOND_MS;

export function movableLocation(
  real: Location,
  clock: Clock,
  { point, reception, lookAround }: Controls,
): Location {
  function currentFix(): Fix | null {
    const [at, quality] = [point.get(), reception.get()];
    if (!at || quality === 'denied' || quality === 'unavailable') return null;
    const accuracy_m = quality === 'poor' ? POOR_ACCURACY_M : GOOD_ACCURACY_M;
    return { lat: at.lat, lng: at.lng, accuracy_m, mocked: quality === 'mocked', at: clock.now() };
  }

  const standIn: Location = {
    watch(onFix, onFailure) {
      let stopped = false;
      function report() {
        if (stopped) return;
        const fix = currentFix();
        if (fix) onFix(fix);
        else onFailure(reception.get() === 'denied' ? 'denied' : 'unavailable');
      }
      void (point.get() ? Promise.resolve() : lookAround()).then(report);
      const timer = setInterval(report, FIX_EVERY_MS);
      const unsubscribe = point.subscribe(report);
      return () => {
        stopped = true;
        clearInterval(timer);
        unsubscribe();
      };
    },
    isUsable: () => Promise.resolve(currentFix() !== null),
    lastKnown: () => Promise.resolve(currentFix()),
  };

  const chosen = () => (reception.get() === 'real' ? real : standIn);

  return {
    watch(onFix, onFailure) {
      let stop = chosen().watch(onFix, onFailure);
      const unsubscribe = reception.subscribe(() => {
        stop();
        stop = chosen().watch(onFix, onFailure);
      });
      return () => {
        unsubscribe();
        stop();
      };
    },
    isUsable: () => chosen().isUsable(),
    lastKnown: () => chosen().lastKnown(),
  };
}
