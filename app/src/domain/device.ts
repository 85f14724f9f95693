import type { Clock } from '@keyround/core/values/time';
import { createContext, useContext } from 'react';
import type { Camera } from './camera';
import type { DateInput } from './dateInput';
import type { Files } from './files';
import type { Links } from './links';
import type { Location } from './location';
import type { LongList } from './longList';
import type { MapView } from './map';
import type { Navigators } from './navigators';
import type { Network } from './network';
import type { Nfc } from './nfc';
import type { Notifications } from './notifications';
import type { PhotoLibrary } from './photo';
import type { Printer } from './printer';
import type { Sounds, Vibrate } from './signals';
import type { KeyValueStore, PhotoStore, SecretStore } from './storage';
import type { Telephone } from './telephone';
import type { Updates } from './updates';

/** Everything that differs between a phone, a browser and development. An entry point hands it to the app. */
export interface Device {
  kind: 'phone' | 'browser';
  /** With no slash at the end. Null on a phone built without one: the app asks for it. */
  serverUrl: string | null;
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
  links: Links;
  location: Location;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  nfc: Nfc;
  files: Files;
  printer: Printer;
  sounds: Sounds;
  vibrate: Vibrate;
  telephone: Telephone;
  notifications: Notifications;
  /** Opens this app's page in the system's settings. Null in browsers, where screens explain instead. */
  openSettings: (() => Promise<void>) | null;
  /** Absent on phones, which their stores update. */
  updates?: Updates;
  Map: MapView;
  DateInput: DateInput;
  LongList: LongList;
  navigators: Navigators;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice() {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('The entry point handed in no device.');
  return device;
}
