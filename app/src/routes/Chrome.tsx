import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { ScreenChromeContext } from '../components/screen/chrome';
import { Segments } from '../components/screen/Segments';
import { Avatar } from '../components/Avatar';
import { ForemostControl } from '../components/sheet/foremost';
import { AlertPins } from '../pages/alerts/AlertPins';
import { useHasSosButton } from '../pages/alerts/Emergencies';
import { InboxBell } from '../pages/inbox/InboxBell';
import { SearchButton } from '../pages/search/SearchButton';
import { ConnectionBanner } from '../pages/sync/ConnectionBanner';
import { IsShownContext } from '../services/useRead';
import { useCan, useMember } from '../session/useSession';
import { useIsWide } from '../theme/useIsWide';
import { goBack, goTo } from './navigate';
import { useMenu } from './useMenu';

type Props = { name: string; children: ReactNode };

const siblingsOf = (name: string, tabs: ReturnType<typeof useMenu>['tabs']) =>
  tabs.find(({ members }) => members.some(({ key }) => key === name))?.members ?? [];

function Siblings({ name }: { name: string }) {
  const siblings = siblingsOf(name, useMenu().tabs);
  return (
    <Segments items={siblings} selected={siblings.find(({ key }) => key === name)?.key} onSelect={goTo} />
  );
}

function Banners({ name }: { name: string }) {
  if (!useIsFocused()) return null;
  return (
    <>
      <AlertPins screen={name} />
      {name !== 'Sync' && <ConnectionBanner />}
    </>
  );
}

/** Stopping and starting reads renders both screens again, so it waits until the move has been drawn. */
function ReadsWhileShown({ children }: { children: ReactNode }) {
  return <IsShownContext value={useDeferredValue(useIsFocused())}>{children}</IsShownContext>;
}

/** A screen's `layout`. With a new function on each move, it would draw every open screen again. */
export const inChrome = ({ route, children }: { route: { name: string }; children: ReactNode }) => (
  <ReadsWhileShown>
    <Chrome name={route.name}>{children}</Chrome>
  </ReadsWhileShown>
);

/** What stands around every screen of a member's: the way back, sibling screens, and the app-wide controls. */
function Chrome({ name, children }: Props) {
  const me = useMember();
  const isWide = useIsWide();
  const { tabs, profile } = useMenu();
  const isTop = useNavigation().getState()?.type === 'tab';
  const siblings = siblingsOf(name, tabs);
  const hasTabBar = !isWide && (siblings.length > 0 || name === profile.key);
  const hasSos = useHasSosButton();
  const hasBell = (isWide || hasTabBar) && name !== 'Inbox' && !tabs.some(({ key }) => key === 'Inbox');
  const hasSearch = useCan('reports.read') && isWide && name !== 'Search';

  const isHome = name === tabs[0]?.key;
  const hasSiblings = !isWide && siblings.length > 1;

  // Every open screen would otherwise be drawn again on each move.
  const chrome = useMemo(
    () => ({
      hasTabBar,
      onBack: hasTabBar || (isWide && isTop) ? undefined : goBack,
      leading: !isWide && isHome && <Avatar name={me.name} />,
      trailing: (hasSearch || hasBell || hasSos) && (
        <>
          {hasSearch && <SearchButton />}
          {hasBell && <InboxBell />}
          {hasSos && <ForemostControl />}
        </>
      ),
      banner: <Banners name={name} />,
      subNavigation: hasSiblings && <Siblings name={name} />,
    }),
    [name, me.name, isWide, isTop, isHome, hasTabBar, hasSearch, hasBell, hasSos, hasSiblings],
  );
  return <ScreenChromeContext value={chrome}>{children}</ScreenChromeContext>;
}
