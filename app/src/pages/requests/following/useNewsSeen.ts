import type { ServiceRequest } from '@keyround/core/requests/records';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useWrite } from '../../../services/useWrite';

/** Someone who is looking at the timeline has had the news, so the inbox stops counting it as unread. */
export function useNewsSeen({ id, steps }: ServiceRequest) {
  const write = useWrite();
  const isShown = useIsFocused();
  // With no signal it simply stays unread.
  const markRead = useEffectEvent(() => void write('markNoticesRead', { record_id: id }).catch(() => {}));
  useEffect(() => {
    if (isShown) markRead();
  }, [isShown, id, steps.length]);
}
