import { SOS_HOLD_MS } from '@keyround/core/alerts/rules';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useDevice } from '../../../domain/device';

const RELEASES = ['pointerup', 'keyup'];

/** A phone says nothing more of a touch whose view has gone. */
function watchForRelease(onRelease: () => void) {
  if (Platform.OS !== 'web') return () => {};
  RELEASES.forEach((type) => addEventListener(type, onRelease, true));
  return () => RELEASES.forEach((type) => removeEventListener(type, onRelease, true));
}

/** Counts out a hold whose button has gone. Where nobody can tell whether it is still held, it is sent. */
export function useInterruptedHold(send: () => void) {
  const { vibrate } = useDevice();
  const [sinceMs, setSinceMs] = useState<number | null>(null);

  const complete = useEffectEvent(() => {
    setSinceMs(null);
    send();
    vibrate('thud');
  });

  useLayoutEffect(() => {
    if (sinceMs === null) return;
    const timer = setTimeout(() => complete(), sinceMs + SOS_HOLD_MS - performance.now());
    const stopWatching = watchForRelease(() => setSinceMs(null));
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [sinceMs]);

  return { sinceMs, carryOn: (began: number) => setSinceMs(began), callOff: () => setSinceMs(null) };
}
