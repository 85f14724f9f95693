import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { createSignal, useSignal } from '../utils/signal';

const NEAR_TOP_PT = 48;
const TURN_PT = 12;

const scrollingDown = createSignal(false);

export const useIsScrollingDown = () => useSignal(scrollingDown);

export const resetScrollDirection = () => scrollingDown.set(false);

/** Props for a screen's scroller, which let the tab bar make way while the reader moves down. */
export function useScrollDirection() {
  const lastOffset = useRef(0);
  return {
    scrollEventThrottle: 48,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const offset = nativeEvent.contentOffset.y;
      if (Math.abs(offset - lastOffset.current) < TURN_PT) return;
      scrollingDown.set(offset > NEAR_TOP_PT && offset > lastOffset.current);
      lastOffset.current = offset;
    },
  };
}
