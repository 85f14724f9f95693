import type { ReactNode } from 'react';
import { useLiveChannel } from '../live/useLiveChannel';

/** What runs for as long as a member has the app open, whichever screen they are on. */
export function MemberShell({ children }: { children: ReactNode }) {
  useLiveChannel();
  return children;
}
