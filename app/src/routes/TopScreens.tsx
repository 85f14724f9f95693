import { memo } from 'react';
import { useDevice } from '../domain/device';
import { useMember } from '../session/useSession';
import { useIsWide } from '../theme/useIsWide';
import { inChrome } from './Chrome';
import { topScreensOf } from './menus';
import { goTo, tabRouting } from './navigate';
import { screens } from './screens';
import { TabBar } from './tabBar/TabBar';
import { useMenu } from './useMenu';

export function TopScreens() {
  const { Tabs } = useDevice().navigators;
  const { role } = useMember();
  return (
    <Tabs.Navigator
      {...tabRouting}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <RoleTabBar current={state.routeNames[state.index]} />}
    >
      {topScreensOf(role).map((name) => (
        <Tabs.Screen key={name} name={name} component={screens[name].component} layout={inChrome} />
      ))}
    </Tabs.Navigator>
  );
}

const RoleTabBar = memo(function RoleTabBar({ current }: { current: string | undefined }) {
  const isWide = useIsWide();
  const { tabs, profile } = useMenu();
  const selected =
    current === profile.key
      ? profile
      : tabs.find(({ members }) => members.some(({ key }) => key === current));
  if (isWide || !selected) return null;
  return <TabBar items={tabs} profile={profile} selected={selected.key} onSelect={goTo} />;
});
