import type { Clock } from '@keyround/core/values/time';
import { createContext, useContext } from 'react';
import type { DateInput } from './dateInput';
import type { Location } from './location';
import type { MapView } from './map';
import type { Network } from './network';
import type { KeyValueStore, PhotoStore, SecretStore } from './storage';

/** Everything that differs between a phone, a browser and development. An entry point hands it to the app. */
export interface Device {
  kind: 'phone' | 'browser';
  clock: Clock;
  /** The person's preferred locale and the device's time zone, as first guesses for settings. */
  region(): { locale: string; timeZone: string };
  newId(): string;
  secrets: SecretStore;
  storage: KeyValueStore;
  photos: PhotoStore;
  /** Runs `work` while nothing else, in any tab, holds the lock of that name. */
  exclusively<T>(lock: string, work: () => Promise<T>): Promise<T>;
  network: Network;
  location: Location;
  Map: MapView;
  DateInput: DateInput;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice() {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('The entry point handed in no device.');
  return device;
}
