import { useEffect, useState } from 'react';
import { useDevice } from '../domain/device';

/** The device's time, read again at an interval. */
export function useNow(everyMs: number) {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);
  return now;
}
