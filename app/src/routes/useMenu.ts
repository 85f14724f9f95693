import { useMemo } from 'react';
import { useTexts } from '../i18n/useTexts';
import { useUnreadCount } from '../services/inbox';
import { useMember } from '../session/useSession';
import { menus } from './menus';
import type { ScreenName } from './screen';
import { screens } from './screens';
import type { Destination } from './tabBar/destination';

/** The role's menu, in the reader's language. */
export function useMenu() {
  const t = useTexts('shell');
  const { tabs, more } = menus[useMember().role];
  const unread = useUnreadCount();

  return useMemo(() => {
    function destination(key: ScreenName): Destination<ScreenName> {
      const { menu } = screens[key];
      if (!menu) throw new Error(`${key} is in a menu, but has no label or icon.`);
      return { key, icon: menu.icon, label: menu.label(), badge: key === 'Inbox' ? unread : undefined };
    }

    return {
      profile: destination('Profile'),
      more: more.map(destination),
      tabs: tabs.map(({ screens: names, label, icon }) => ({
        ...destination(names[0]),
        ...(label && { label: t(label) }),
        ...(icon && { icon }),
        members: names.map(destination),
      })),
    };
  }, [t, tabs, more, unread]);
}
