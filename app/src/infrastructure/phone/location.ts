import { msBetween, SECOND_MS, type Clock } from '@keyround/core/values/time';
import * as Hardware from 'expo-device';
import * as Gps from 'expo-location';
import { Platform } from 'react-native';
import type { Fix, Location, LocationFailure } from '../../domain/location';

const FRESH_MS = 10 * SECOND_MS;

const watchOptions: Gps.LocationOptions = {
  accuracy: Gps.Accuracy.Highest,
  // Someone who stands still at a door must still see the accuracy improve.
  distanceInterval: 0,
  timeInterval: SECOND_MS,
  // Declining Android's offer of network positioning would otherwise stop GPS too.
  mayShowUserSettingsDialog: false,
};

function toFix({ coords, mocked, timestamp }: Gps.LocationObject): Fix | null {
  // iOS marks an invalid position with a negative accuracy, and Android an unknown accuracy with 0.
  if (coords.accuracy === null || coords.accuracy <= 0) return null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy_m: coords.accuracy,
    mocked: mocked === true || !Hardware.isDevice,
    at: new Date(timestamp).toISOString(),
  };
}

export function createLocation(clock: Clock): Location {
  // iOS opens with its cached position. Android stamps fixes by satellite time, which a wrong clock would fail.
  const isCached = (fix: Fix) => Platform.OS === 'ios' && msBetween(fix.at, clock.now()) > FRESH_MS;

  return {
    watch(onFix, onFailure) {
      let stopped = false;
      let subscription: Gps.LocationSubscription | undefined;

      function fail(reason: LocationFailure) {
        if (!stopped) onFailure(reason);
      }

      function report(position: Gps.LocationObject) {
        const fix = toFix(position);
        if (fix && !stopped && !isCached(fix)) onFix({ ...fix, at: clock.now() });
      }

      async function start() {
        const allowed =
          (await Gps.getForegroundPermissionsAsync()).granted ||
          (await Gps.requestForegroundPermissionsAsync()).granted;
        if (!allowed) return fail('denied');
        if (!(await Gps.hasServicesEnabledAsync())) return fail('unavailable');
        if (stopped) return;
        subscription = await Gps.watchPositionAsync(watchOptions, report, () => fail('unavailable'));
        if (stopped) subscription.remove();
      }

      start().catch(() => fail('unavailable'));
      return () => {
        stopped = true;
        subscription?.remove();
      };
    },
    isUsable: async () =>
      (await Gps.getForegroundPermissionsAsync()).granted && Gps.hasServicesEnabledAsync(),
    async isApproximate() {
      const { granted, ios, android } = await Gps.getForegroundPermissionsAsync();
      return granted && (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse');
    },
    async lastKnown() {
      // It rejects without permission.
      const position = await Gps.getLastKnownPositionAsync().catch(() => null);
      return position && toFix(position);
    },
  };
}
