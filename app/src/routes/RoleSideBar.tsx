import { goTo } from './navigate';
import { listFor } from './reachable';
import type { ScreenName } from './screen';
import { screens } from './screens';
import { SideBar } from './tabBar/SideBar';
import { useMenu } from './useMenu';

type Props = { current: ScreenName | undefined };

/** It stands beside the whole stack, so it stays while a record is open, and marks that record's list. */
export function RoleSideBar({ current }: Props) {
  const { tabs, more, profile } = useMenu();
  const items = [...tabs.flatMap(({ members }) => members), ...more];
  const keys = [...items, profile].map(({ key }) => key);
  const selected = !current || keys.includes(current) ? current : listFor(screens[current].path, keys);
  return <SideBar items={items} profile={profile} selected={selected} onSelect={goTo} />;
}
