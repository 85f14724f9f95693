import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useUnreadCount } from '../../services/inbox';
import { useWrite } from '../../services/useWrite';

/**
 * Someone who opens a record has had its news, so the inbox stops counting that as unread. A screen on which later news
 * can't be missed gives `stepsShown` too.
 */
export function useNewsSeen(id: string, stepsShown?: number) {
  const write = useWrite();
  const isShown = useIsFocused();
  // A step may reach the screen before its notice is counted.
  const mayHaveNews = useUnreadCount() > 0 || stepsShown !== undefined;
  const markRead = useEffectEvent(() => {
    // With no signal it simply stays unread.
    if (mayHaveNews) void write('markNoticesRead', { record_id: id }).catch(() => {});
  });
  useEffect(() => {
    if (isShown) markRead();
  }, [isShown, id, stepsShown]);
}
