import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { browserOnly } from '../theme/browserOnly';
import { motion } from '../theme/motion';
import { useTheme } from '../theme/useTheme';
import { cached } from '../utils/cached';

type Props = {
  /** Its place in a stagger. */
  order?: number;
  risePt?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const USUAL_RISE_PT = 10;

function AnimatedReveal({ order = 0, risePt = USUAL_RISE_PT, style, children }: Props) {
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

const risingBy = cached(
  (translateY: number) =>
    StyleSheet.create({
      own: browserOnly({
        animationKeyframes: [{ from: { opacity: 0, transform: `translateY(${translateY}px)` } }],
        animationDuration: `${motion.entrance.duration}ms`,
        animationTimingFunction: 'cubic-bezier(0.33, 1, 0.68, 1)',
        animationFillMode: 'backwards',
      }),
    }).own,
);

/** In a browser, `Animated` would render and paint every frame while the screen is at its busiest. */
function StyledReveal({ order = 0, risePt = USUAL_RISE_PT, style, children }: Props) {
  const [moves] = useState(!useTheme().reducedMotion);
  const delay = order > 0 && browserOnly({ animationDelay: `${order * motion.staggerMs}ms` });
  return <View style={[style, moves && [risingBy(risePt), delay]]}>{children}</View>;
}

/** Fades and rises once, when first drawn. It takes taps from the start. */
export const Reveal = Platform.OS === 'web' ? StyledReveal : AnimatedReveal;
