import type { Fix, Location, LocationFailure } from '@keyround/app/src/domain/location';
import type { Clock } from '@keyround/core/values/time';
import { permissionState } from './permissionState';

/** Browsers report "unavailable" for a moment between two good fixes. */
const DROPOUT_GRACE_MS = 1500;

interface Watcher {
  onFix: (fix: Fix) => void;
  onFailure: (reason: LocationFailure) => void;
}

/** All watchers share one watch, because a second one hears nothing until the device moves. */
export function createLocation(clock: Clock): Location {
  const watchers = new Set<Watcher>();
  let watchId: number | undefined;
  let dropout: number | undefined;
  let latest: Fix | null = null;
  let isTracking = false;

  const fail = (reason: LocationFailure) => [...watchers].forEach((watcher) => watcher.onFailure(reason));

  function onPosition({ coords }: GeolocationPosition) {
    const fix = {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracy_m: coords.accuracy,
      mocked: false,
      at: clock.now(),
    };
    window.clearTimeout(dropout);
    latest = fix;
    isTracking = true;
    [...watchers].forEach((watcher) => watcher.onFix(fix));
  }

  function onError(error: GeolocationPositionError) {
    window.clearTimeout(dropout);
    isTracking = false;
    if (error.code === error.PERMISSION_DENIED) fail('denied');
    else dropout = window.setTimeout(() => fail('unavailable'), DROPOUT_GRACE_MS);
  }

  function stop() {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    window.clearTimeout(dropout);
    isTracking = false;
  }

  return {
    watch(onFix, onFailure) {
      const watcher = { onFix, onFailure };
      watchers.add(watcher);
      if (isTracking) {
        queueMicrotask(() => latest && watchers.has(watcher) && onFix(latest));
      } else {
        stop();
        watchId = navigator.geolocation.watchPosition(onPosition, onError, {
          enableHighAccuracy: true,
          maximumAge: 0,
        });
      }
      return () => {
        if (watchers.delete(watcher) && watchers.size === 0) stop();
      };
    },
    isUsable: async () => (await permissionState('geolocation')) === 'granted',
    lastKnown: () => Promise.resolve(latest),
  };
}
