import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../session/useSession';
import { useIsWide } from '../theme/useIsWide';
import { Chrome } from './Chrome';
import { topScreensOf } from './menus';
import { goTo } from './navigate';
import { screens } from './screens';
import { TabBar } from './tabBar/TabBar';
import { useMenu } from './useMenu';

const Tabs = createBottomTabNavigator();

export function TopScreens() {
  const { role } = useMember();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <InertWhenCovered>
          <Chrome name={route.name}>{children}</Chrome>
        </InertWhenCovered>
      )}
      tabBar={({ state }) => <RoleTabBar current={state.routeNames[state.index]} />}
    >
      {topScreensOf(role).map((name) => (
        <Tabs.Screen key={name} name={name} component={screens[name].component} />
      ))}
    </Tabs.Navigator>
  );
}

const unpainted: object = { contentVisibility: 'hidden' };

/** In a browser a covered tab stays in the page, where it would still be painted and reached by the keyboard. */
function InertWhenCovered({ children }: { children: ReactNode }) {
  const browserOnly = { inert: !useIsFocused() };
  return (
    <View {...browserOnly} style={[StyleSheet.absoluteFill, browserOnly.inert && unpainted]}>
      {children}
    </View>
  );
}

function RoleTabBar({ current }: { current: string | undefined }) {
  const isWide = useIsWide();
  const { tabs, profile } = useMenu();
  const selected =
    current === profile.key
      ? profile
      : tabs.find(({ members }) => members.some(({ key }) => key === current));
  if (isWide || !selected) return null;
  return <TabBar items={tabs} profile={profile} selected={selected.key} onSelect={goTo} />;
}
