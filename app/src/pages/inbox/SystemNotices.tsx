import { useEffect, useEffectEvent, useMemo } from 'react';
import { useDevice } from '../../domain/device';
import type { NoticeData } from '../../domain/notifications';
import { useConsent } from '../../hooks/useConsent';
import { latestNotice, useIsLiveDown } from '../../live/useLiveChannel';
import { useMyInbox } from '../../services/inbox';
import { openable, pushReceiver } from '../../services/push';
import { useSession } from '../../session/useSession';
import { useOpenRecord } from './records';

/** Shows live events as the system's notifications, opens the record of one that is tapped, and signs up for push. */
export function SystemNotices({ silent = false }: { silent?: boolean }) {
  const { api, cache } = useSession();
  const { notifications, kind } = useDevice();
  const openRecord = useOpenRecord();
  const push = useMemo(() => pushReceiver(api, notifications), [api, notifications]);
  // A browser shows its prompt only after a click.
  const { consent } = useConsent(notifications, { askAtOnce: kind === 'phone' });
  const hasGateway = useMyInbox().data?.push_gateway ?? false;
  const mayRegister = !useIsLiveDown() && hasGateway && consent === 'granted';

  useEffect(() => {
    if (!mayRegister) return;
    // Where this fails, the link is down, and its return brings another try.
    void notifications
      .deviceToken()
      .then((token) => token && push.register(token))
      .catch(() => {});
  }, [mayRegister, notifications, push]);

  const showLatest = useEffectEvent(() => {
    const notice = latestNotice.get();
    if (notice && !silent) void notifications.show({ ...notice, data: { opens: notice.opens } });
  });
  const openTapped = useEffectEvent(({ opens }: NoticeData) => openRecord(openable.safeParse(opens).data));

  useEffect(() => {
    const stops = [
      latestNotice.subscribe(() => showLatest()),
      notifications.onTap((data) => openTapped(data)),
      push.onReceive(({ opens }) => void cache.refresh(['notice', opens.type])),
    ];
    return () => stops.forEach((stop) => stop());
  }, [notifications, push, cache]);

  return null;
}
