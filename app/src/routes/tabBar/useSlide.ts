import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** Under this it is a tap that wobbled. */
const SLIDING_FROM_PT = 16;

type Track = { left: number; tabWidth: number; count: number };

/** Lets a finger run along the tabs, and chooses the one on which it is lifted. */
export function useSlide({ left, tabWidth, count }: Track, onChoose: (index: number) => void) {
  const [under, setUnder] = useState<number>();
  const startX = useRef(0);
  const tabAt = ({ nativeEvent }: GestureResponderEvent) =>
    Math.min(count - 1, Math.max(0, Math.floor((nativeEvent.pageX - left) / tabWidth)));

  const handlers: ViewProps = {
    onStartShouldSetResponderCapture({ nativeEvent }) {
      startX.current = nativeEvent.pageX;
      return false;
    },
    onMoveShouldSetResponder: ({ nativeEvent }) =>
      Math.abs(nativeEvent.pageX - startX.current) > SLIDING_FROM_PT,
    onResponderMove: (event) => setUnder(tabAt(event)),
    onResponderTerminate: () => setUnder(undefined),
    onResponderRelease(event) {
      setUnder(undefined);
      onChoose(tabAt(event));
    },
  };
  return { under, handlers };
}
