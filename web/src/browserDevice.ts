import type { Device } from '@keyround/app/src/domain/device';
import { createLocalLocks } from '@keyround/app/src/infrastructure/common/localLocks';
import { createTelephone } from '@keyround/app/src/infrastructure/common/telephone';
import { systemClock } from '@keyround/core/values/time';
import { createCamera } from './camera/camera';
import { DateInput } from './DateInput';
import { files } from './files';
import { links } from './links';
import { LongList } from './list/LongList';
import { createLocation } from './location';
import { createMap } from './map/createMap';
import { navigators } from './navigators';
import { network } from './network';
import { newId } from './newId';
import { createNotifications } from './notifications';
import { photoLibrary } from './photos';
import { printer } from './printer';
import { sounds, vibrate } from './signals';
import { createStores } from './storage';

const openLink = (url: string) => Promise.resolve(window.location.assign(url));

export function createBrowserDevice(serverUrl: string): Device {
  return {
    kind: 'browser',
    serverUrl,
    clock: systemClock,
    region: () => ({
      locale: navigator.language,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    newId,
    ...createStores(),
    // A page served over plain HTTP has no Web Locks.
    exclusively: window.isSecureContext
      ? (lock, work) => navigator.locks.request(lock, () => work())
      : createLocalLocks(),
    network,
    links,
    location: createLocation(systemClock),
    camera: createCamera(),
    photoLibrary,
    nfc: {
      state: () => Promise.resolve('absent'),
      showsSheet: false,
      listen: () => () => undefined,
      openSwitch: () => Promise.resolve(),
    },
    files,
    printer,
    sounds,
    vibrate,
    telephone: createTelephone(openLink, { isApple: /iPhone|iPad|Macintosh/.test(navigator.userAgent) }),
    notifications: createNotifications(),
    openSettings: null,
    Map: createMap(serverUrl),
    DateInput,
    LongList,
    navigators,
  };
}
