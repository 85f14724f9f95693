import { SOS_HOLD_MS } from '@keyround/core/alerts/rules';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Gesture, State } from 'react-native-gesture-handler';
import { useDevice } from '../../../domain/device';
import { createSignal, useSignal } from '../../../utils/signal';

/** A thumb slides a long way on someone who is running. */
const DRIFT_PT = 160;

interface Outcomes {
  onComplete: () => void;
  onLetGo: () => void;
  /** The button went from under a finger that was still down, because its screen closed or was covered. */
  onInterrupted: (sinceMs: number) => void;
}

function createHoldStart() {
  const since = createSignal<number | null>(null);
  return { ...since, mark: () => since.set(performance.now()) };
}

/** The gesture alone decides when the hold is complete. `sinceMs` is when it began, by `performance.now`. */
export function useHold({ onComplete, onLetGo, onInterrupted }: Outcomes) {
  const { vibrate } = useDevice();
  const navigation = useContext(NavigationContext);
  // Not state, which would still say "held" to a button that its own completion removes.
  const [since] = useState(createHoldStart);

  function interrupt() {
    const sinceMs = since.get();
    since.set(null);
    if (sinceMs !== null) onInterrupted(sinceMs);
  }
  const onRemoved = useEffectEvent(interrupt);
  useLayoutEffect(() => () => onRemoved(), []);

  const gesture = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(SOS_HOLD_MS)
    .maxDistance(DRIFT_PT)
    .shouldCancelWhenOutside(false)
    .onBegin(since.mark)
    .onStart(() => {
      since.set(null);
      onComplete();
      vibrate('thud');
    })
    .onFinalize(({ state }, completed) => {
      if (state === State.CANCELLED && navigation?.isFocused() === false) return interrupt();
      since.set(null);
      if (!completed) onLetGo();
    });

  return { gesture, sinceMs: useSignal(since) };
}
