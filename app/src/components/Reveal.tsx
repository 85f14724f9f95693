import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, type StyleProp, type ViewStyle } from 'react-native';
import { motion } from '../theme/motion';
import { useTheme } from '../theme/useTheme';

type Props = {
  /** Its place in a stagger. */
  order?: number;
  risePt?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Fades and rises once, when first drawn. It takes taps from the start. */
export function Reveal({ order = 0, risePt = 10, style, children }: Props) {
  const { reducedMotion } = useTheme();
  const [shown] = useState(() => new Animated.Value(reducedMotion ? 1 : 0));
  useEffect(() => {
    const delay = order * motion.staggerMs;
    Animated.timing(shown, {
      ...motion.entrance,
      toValue: 1,
      delay,
      easing: Easing.out(Easing.cubic),
    }).start();
  }, [order, shown]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [risePt, 0] });
  return (
    <Animated.View style={[style, { opacity: shown, transform: [{ translateY }] }]}>{children}</Animated.View>
  );
}
