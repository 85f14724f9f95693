import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

/** Android's default of 6 MB would not hold a large site's assets beside a shift of unsent records. */
const ANDROID_STORAGE_MB = 200;

const reasons = {
  en: {
    NSCameraUsageDescription:
      'Keyround uses the camera to scan labels, take check-in selfies and photograph work and incidents.',
    NSLocationWhenInUseUsageDescription:
      'Keyround records where you are only when you check in or out, scan a checkpoint, report an incident or send an SOS.',
    NSPhotoLibraryUsageDescription: 'Keyround attaches the photos that you choose to requests and reports.',
    NSLocalNetworkUsageDescription:
      'Keyround connects to your organization’s server when it is on this network.',
    NFCReaderUsageDescription: 'Keyround reads the NFC tags on checkpoints and equipment.',
  },
  es: {
    NSCameraUsageDescription:
      'Keyround usa la cámara para escanear etiquetas, tomar la selfi de entrada y fotografiar trabajos e incidentes.',
    NSLocationWhenInUseUsageDescription:
      'Keyround guarda dónde estás solo cuando registras tu entrada o salida, escaneas un punto de control, informas de un incidente o envías un SOS.',
    NSPhotoLibraryUsageDescription: 'Keyround adjunta las fotos que elijas a solicitudes e informes.',
    NSLocalNetworkUsageDescription:
      'Keyround se conecta al servidor de tu organización cuando está en esta red.',
    NFCReaderUsageDescription: 'Keyround lee las etiquetas NFC de los puntos de control y los equipos.',
  },
};

const setting = (name: string) =>
  (process.env as Record<string, string | undefined>)[name]?.trim() || undefined;

function serverAddress() {
  const address = setting('EXPO_PUBLIC_SERVER_URL');
  if (!address) return undefined;
  if (/^https?:\/\//.test(address) && URL.canParse(address)) return new URL(address);
  throw new Error(`EXPO_PUBLIC_SERVER_URL must look like https://keyround.example.com, not "${address}".`);
}

const withRoomyStorage = (config: ExpoConfig) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_MB),
    );
    return gradle;
  });

/** `assets` leads from the Expo project to this workspace's assets. The settings are in docs/phones.md. */
export function phoneConfig(assets: string): ExpoConfig {
  const server = serverAddress();
  const linkedHosts = server?.protocol === 'https:' ? [server.hostname] : undefined;
  const appId = setting('APP_ID') ?? 'app.keyround';
  const androidGoogleMapsApiKey = setting('GOOGLE_MAPS_ANDROID_KEY');
  const iosGoogleMapsApiKey = setting('GOOGLE_MAPS_IOS_KEY');

  return withRoomyStorage({
    name: 'Keyround',
    slug: 'keyround',
    scheme: 'keyround',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    userInterfaceStyle: 'automatic',
    icon: `${assets}/icon.png`,
    locales: { en: { ios: reasons.en }, es: { ios: reasons.es } },
    extra: {
      serverUrl: server?.origin,
      hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
    },
    ios: {
      bundleIdentifier: appId,
      supportsTablet: true,
      associatedDomains: linkedHosts?.map((host) => `applinks:${host}`),
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: { ...reasons.en, CFBundleAllowMixedLocalizations: true },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      // Records and selfies belong to the employer, not in a person's own cloud backup.
      allowBackup: false,
      googleServicesFile: setting('GOOGLE_SERVICES_FILE'),
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        monochromeImage: `${assets}/adaptive-icon.png`,
        backgroundColor: '#EA7600',
      },
      intentFilters: linkedHosts?.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host },
      })),
      // Expo's template and libraries declare these for features that Keyround does not use.
      blockedPermissions: [
        'ACCESS_WIFI_STATE',
        'READ_EXTERNAL_STORAGE',
        'RECEIVE_BOOT_COMPLETED',
        'SYSTEM_ALERT_WINDOW',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'WRITE_EXTERNAL_STORAGE',
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: Object.keys(reasons) }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: `${assets}/notification-icon.png`,
          color: '#EA7600',
          defaultChannel: 'updates',
          sounds: [`${assets}/sounds/alarm.wav`],
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assets}/splash.png`,
          imageWidth: 120,
          backgroundColor: '#F2F2F7',
          dark: { backgroundColor: '#141210' },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      // The App Store refuses the NDEF entitlement, and a tag's id is read without it.
      ['react-native-nfc-manager', { includeNdefEntitlement: false, selectIdentifiers: ['D2760000850101'] }],
    ],
  });
}

export default () => phoneConfig('./assets');
