import type { ReactNode } from 'react';
import { useLiveChannel } from '../live/useLiveChannel';
import { Emergencies } from '../pages/alerts/Emergencies';
import { SystemNotices } from '../pages/inbox/SystemNotices';
import { useCan } from '../session/useSession';

/** What runs for as long as a member has the app open, whichever screen they are on. */
export function MemberShell({ children }: { children: ReactNode }) {
  useLiveChannel();
  if (useCan('alerts.raise')) return <Emergencies>{children}</Emergencies>;
  return (
    <>
      {children}
      <SystemNotices />
    </>
  );
}
