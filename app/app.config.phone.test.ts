import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

const unset = {
  EXPO_PUBLIC_SERVER_URL: '',
  GOOGLE_MAPS_ANDROID_KEY: '',
  GOOGLE_MAPS_IOS_KEY: '',
  APP_ID: '',
};

function introspect(settings = {}) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    ...unset,
    ...settings,
  };
  const config = JSON.parse(
    execFileSync(process.execPath, command, { cwd: __dirname, env, encoding: 'utf8' }),
  );
  return { config, ...config._internal.modResults };
}

const configured = {
  EXPO_PUBLIC_SERVER_URL: 'https://keyround.example/',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
};

if (Platform.OS === 'android') {
  it('asks Android only for what the app uses', () => {
    const { config, android } = introspect();
    const asked = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'NFC',
      'VIBRATE',
    ]);
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
    expect(config.extra).toEqual({ hasMapsKey: { android: false, ios: false } });
  });

  it('takes its server, links and Maps key from the build settings', () => {
    const { config, android } = introspect(configured);
    const [application] = android.manifest.manifest.application;
    const links = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $));
    expect(links).toContainEqual({ 'android:scheme': 'keyround' });
    expect(links).toContainEqual({ 'android:scheme': 'https', 'android:host': 'keyround.example' });
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
    expect(config.extra).toEqual({
      serverUrl: 'https://keyround.example',
      hasMapsKey: { android: true, ios: false },
    });
  });
} else {
  it('asks iOS only for what the app uses, with a reason in each language', () => {
    const { config, ios } = introspect();
    const reasons = Object.fromEntries(
      Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
    );
    const asked = [
      'NFCReaderUsageDescription',
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ];
    expect(Object.keys(reasons).sort()).toEqual(asked);
    expect(config.locales.en.ios).toEqual(reasons);
    expect(Object.keys(config.locales.es.ios).sort()).toEqual(asked);
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(ios.entitlements['com.apple.developer.nfc.readersession.formats']).toEqual(['TAG']);
  });

  it("opens the server's links", () => {
    expect(introspect(configured).ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:keyround.example',
    ]);
  });
}
