import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Fragment, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../domain/device';
import { usePublicApi } from '../session/useSession';
import { useIsWide } from '../theme/useIsWide';
import { useTheme } from '../theme/useTheme';
import { afterFirstScreen, noteScreenShown } from '../utils/afterFirstScreen';
import { inChrome } from './Chrome';
import { loadLaterScreens } from './later';
import { MemberShell } from './MemberShell';
import { navigationRef, TOP } from './navigate';
import { linksFor, reachableScreens, roleOf, type Standing } from './reachable';
import { noteCurrent, RoleSideBar } from './RoleSideBar';
import type { ScreenName } from './screen';
import { screens } from './screens';

type Props = {
  standing: Standing;
  first: ComponentType;
  firstPath?: string;
  /** A path to open, in place of the one that the app was started with. */
  startAt?: string;
};

/** One stack for the whole app, so that a screen has one URL and any screen can open any other. */
export function Navigation({ standing, first, firstPath, startAt }: Props) {
  const { Stack } = useDevice().navigators;
  const { serverUrl } = usePublicApi();
  const { scheme, colors } = useTheme();
  const isWide = useIsWide();
  const isMember = roleOf(standing) !== null;
  const Shell = isMember ? MemberShell : Fragment;
  const linking = linksFor(standing, serverUrl, firstPath);
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  function onReady() {
    noteCurrent();
    noteScreenShown();
    void afterFirstScreen.then(loadLaterScreens);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={startAt ? linking.getStateFromPath?.(startAt, linking.config) : undefined}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ formatter: (_options, route) => pageTitle(route?.name) }}
      onReady={onReady}
      onStateChange={noteCurrent}
    >
      <Shell>
        <View style={[styles.row, { backgroundColor: colors.page }]}>
          {isMember && isWide && <RoleSideBar />}
          <View style={styles.stack}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name={TOP} component={first} />
              {reachableScreens(standing).pushed.map((name) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={screens[name].component}
                  getId={recordIdOf}
                  layout={isMember ? inChrome : undefined}
                />
              ))}
            </Stack.Navigator>
          </View>
        </View>
      </Shell>
    </NavigationContainer>
  );
}

/** Another record of the same kind opens over this one, and a double tap opens it once. */
const recordIdOf = ({ params }: { params?: { id?: string } }) => params?.id;

function pageTitle(name = TOP) {
  const label = name === TOP ? undefined : screens[name as ScreenName].menu?.label();
  return label ? `${label} · Keyround` : 'Keyround';
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
});
