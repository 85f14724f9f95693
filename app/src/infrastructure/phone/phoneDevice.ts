import { systemClock } from '@keyround/core/values/time';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import { Plan } from '../../components/map/Plan';
import { withPlanFallback } from '../../components/map/withPlanFallback';
import type { Device } from '../../domain/device';
import { createLocalLocks } from '../common/localLocks';
import { createTelephone } from '../common/telephone';
import { buildSettings } from './buildSettings';
import { camera } from './camera';
import { DateInput } from './DateInput';
import { files } from './files';
import { createLocation } from './location';
import { LongList } from './LongList';
import { navigators } from './navigators';
import { network } from './network';
import { nfc } from './nfc';
import { createNotifications } from './notifications';
import { photoLibrary } from './photos';
import { printer } from './printer';
import { sounds, vibrate } from './signals';
import { photos, secrets, storage } from './storage';
import { StreetMap } from './StreetMap';

export function createPhoneDevice(): Device {
  return {
    kind: 'phone',
    serverUrl: buildSettings.serverUrl,
    clock: systemClock,
    region: () => ({ locale: getLocales()[0].languageTag, timeZone: getCalendars()[0].timeZone ?? 'UTC' }),
    newId: randomUUID,
    secrets,
    storage,
    photos,
    exclusively: createLocalLocks(),
    network,
    links: {
      first: () => Linking.getInitialURL(),
      watch: (listener) => void Linking.addEventListener('url', ({ url }) => listener(url)),
    },
    location: createLocation(systemClock),
    camera,
    photoLibrary,
    nfc,
    files,
    printer,
    sounds,
    vibrate,
    telephone: createTelephone((url) => Linking.openURL(url), { isApple: Platform.OS === 'ios' }),
    notifications: createNotifications(),
    openSettings: () => Linking.openSettings(),
    // Google's view crashes an app that was built without a key.
    Map: buildSettings.hasMapsKey ? withPlanFallback(StreetMap) : Plan,
    DateInput,
    LongList,
    navigators,
  };
}
