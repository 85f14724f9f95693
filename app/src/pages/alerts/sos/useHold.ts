import { SOS_HOLD_MS } from '@keyround/core/alerts/rules';
import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDevice } from '../../../domain/device';

/** A thumb slides a long way on someone who is running. */
const DRIFT_PT = 160;
const PULSE_MS = 500;

/** The gesture alone decides when the hold is complete. `share` only shows how far it has come. */
export function useHold({ onComplete, onLetGo }: { onComplete: () => void; onLetGo: () => void }) {
  const { vibrate } = useDevice();
  const [isHeld, setIsHeld] = useState(false);
  const [share, setShare] = useState(0);

  useEffect(() => {
    if (!isHeld) return;
    const startedMs = performance.now();
    let frame = requestAnimationFrame(function draw() {
      setShare(Math.min(1, (performance.now() - startedMs) / SOS_HOLD_MS));
      frame = requestAnimationFrame(draw);
    });
    vibrate('tick');
    const pulse = setInterval(() => vibrate('tick'), PULSE_MS);
    return () => {
      cancelAnimationFrame(frame);
      clearInterval(pulse);
      setShare(0);
    };
  }, [isHeld, vibrate]);

  const gesture = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(SOS_HOLD_MS)
    .maxDistance(DRIFT_PT)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setIsHeld(true))
    .onStart(() => {
      onComplete();
      setIsHeld(false);
      vibrate('thud');
    })
    .onFinalize((_event, completed) => {
      setIsHeld(false);
      if (!completed) onLetGo();
    });

  return { gesture, isHeld, share };
}
