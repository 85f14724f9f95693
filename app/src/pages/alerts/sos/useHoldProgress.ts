import { SOS_HOLD_MS } from '@keyround/core/alerts/rules';
import { SECOND_MS } from '@keyround/core/values/time';
import { useEffect, useState } from 'react';
import { useDevice } from '../../../domain/device';

const PULSE_MS = 500;

const shareSince = (sinceMs: number) => Math.min(1, (performance.now() - sinceMs) / SOS_HOLD_MS);

/** How far a hold has come. The phone pulses meanwhile, for someone who can't look at it. */
export function useHoldProgress(sinceMs: number) {
  const { vibrate } = useDevice();
  const [share, setShare] = useState(() => shareSince(sinceMs));

  useEffect(() => {
    let frame = requestAnimationFrame(function draw() {
      setShare(shareSince(sinceMs));
      frame = requestAnimationFrame(draw);
    });
    vibrate('tick');
    const pulse = setInterval(() => vibrate('tick'), PULSE_MS);
    return () => {
      cancelAnimationFrame(frame);
      clearInterval(pulse);
    };
  }, [sinceMs, vibrate]);

  return { share, seconds: Math.max(1, Math.ceil(((1 - share) * SOS_HOLD_MS) / SECOND_MS)) };
}
