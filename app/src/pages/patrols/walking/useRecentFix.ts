import { SECOND_MS } from '@keyround/core/values/time';
import { useEffect, useState } from 'react';
import { useLivePosition } from '../../../hooks/useLivePosition';

const RENEW_AFTER_MS = 15 * SECOND_MS;

/** The latest fix, kept ready so that no scan has to wait for one. */
export function useRecentFix(enabled: boolean) {
  const { state, fix, retry } = useLivePosition({ enabled });
  const [latest, setLatest] = useState(fix);
  if (fix && fix !== latest) setLatest(fix);

  // A browser reports nothing new while it stands still, unless it is asked again.
  useEffect(() => {
    if (!fix) return;
    const timer = setTimeout(retry, RENEW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [fix, retry]);

  return { fix: latest, isDenied: state === 'denied' };
}
