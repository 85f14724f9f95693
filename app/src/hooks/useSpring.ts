import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { motion } from '../theme/motion';
import { useTheme } from '../theme/useTheme';

/** An animated value that springs to each new target, or jumps there under reduced motion. */
export function useSpring(target: number) {
  const { reducedMotion } = useTheme();
  const [value] = useState(() => new Animated.Value(target));
  const lastTarget = useRef(target);
  useEffect(() => {
    if (lastTarget.current === target) return;
    lastTarget.current = target;
    if (reducedMotion) value.setValue(target);
    else Animated.spring(value, { ...motion.spring, toValue: target }).start();
  }, [reducedMotion, target, value]);
  return value;
}
