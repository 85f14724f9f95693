import { languageOf } from '@keyround/core/values/language';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Connect } from './src/api/api';
import { DeviceContext, type Device } from './src/domain/device';
import { FeedbackHost } from './src/feedback/FeedbackHost';
import { currentLanguage, setLanguage } from './src/i18n/i18n';
import { LanguageProvider } from './src/i18n/LanguageProvider';
import { openStore, useDeviceState } from './src/redux/store';
import { followLinks } from './src/routes/arrivals';
import { Entrance } from './src/routes/Entrance';
import { SessionGate } from './src/session/SessionGate';
import { PublicApiContext } from './src/session/useSession';
import { ThemeProvider } from './src/theme/ThemeProvider';
import { useTheme } from './src/theme/useTheme';

type Props = { device: Device; connect: Connect };

export function App({ device, connect }: Props) {
  const [store, setStore] = useState<Awaited<ReturnType<typeof openStore>>>();
  useEffect(() => {
    void openStore(device.storage).then(async (opened) => {
      await followLinks(device, opened);
      setStore(opened);
    });
  }, [device]);
  if (!store) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <Provider store={store}>
            <LanguageProvider>
              <AsChosen device={device} connect={connect} />
            </LanguageProvider>
          </Provider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The app in the language, appearance and server that this device is set to. */
function AsChosen({ device, connect }: Props) {
  const theme = useDeviceState((state) => state.theme);
  const language = useDeviceState((state) => state.language) ?? languageOf(device.region().locale);
  const typedServerUrl = useDeviceState((state) => state.serverUrl);
  const serverUrl = device.serverUrl ?? typedServerUrl ?? '';
  const api = useMemo(
    () => connect({ serverUrl, clock: device.clock, language: currentLanguage }),
    [connect, device, serverUrl],
  );
  useLayoutEffect(() => setLanguage(language), [language]);

  return (
    <ThemeProvider preference={theme}>
      <PublicApiContext value={api}>
        <SessionGate>
          <Entrance connect={connect} />
        </SessionGate>
      </PublicApiContext>
      <FeedbackHost />
      <ThemedStatusBar />
    </ThemeProvider>
  );
}

function ThemedStatusBar() {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}
