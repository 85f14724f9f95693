import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../domain/device';
import type { Fix, LocationFailure } from '../domain/location';
import { useOnReturn } from './useOnReturn';

export type LivePosition = { state: 'found'; fix: Fix } | { state: 'waiting' | LocationFailure; fix: null };

const waiting: LivePosition = { state: 'waiting', fix: null };

/** Follows the position while mounted and enabled. Pass the screen's focus, since a covered screen stays mounted. */
export function useLivePosition({ enabled = true } = {}): LivePosition & { retry: () => void } {
  const { location } = useDevice();
  const [position, setPosition] = useState(waiting);
  const [attempt, setAttempt] = useState(0);
  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  useEffect(() => {
    if (!enabled) return;
    const stop = location.watch(
      (fix) => setPosition({ state: 'found', fix }),
      (state) => setPosition({ state, fix: null }),
    );
    return () => {
      stop();
      setPosition(waiting);
    };
  }, [location, enabled, attempt]);

  useOnReturn(() => {
    if (position.state !== 'denied' && position.state !== 'unavailable') return;
    void location.isUsable().then((usable) => usable && retry());
  });

  return { ...position, retry };
}
