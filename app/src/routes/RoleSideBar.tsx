import { createSignal, useSignal } from '../utils/signal';
import { goTo, navigationRef, TOP } from './navigate';
import { listFor } from './reachable';
import type { ScreenName } from './screen';
import { screens } from './screens';
import { SideBar } from './tabBar/SideBar';
import { useMenu } from './useMenu';

const currentScreen = createSignal<ScreenName | undefined>(undefined);

export function noteCurrent() {
  const name = navigationRef.getCurrentRoute()?.name;
  currentScreen.set(name === TOP ? undefined : (name as ScreenName | undefined));
}

/** It stands beside the whole stack, so it stays while a record is open, and marks that record's list. */
export function RoleSideBar() {
  const current = useSignal(currentScreen);
  const { tabs, more, profile } = useMenu();
  const byTab = tabs.map(({ members }) => members);
  // Only a manager's menu is long enough to need dividing.
  const groups = more.length > 0 ? [...byTab, more] : [byTab.flat()];
  const keys = [...groups.flat(), profile].map(({ key }) => key);
  const selected = !current || keys.includes(current) ? current : listFor(screens[current].path, keys);
  return <SideBar groups={groups} profile={profile} selected={selected} onSelect={goTo} />;
}
