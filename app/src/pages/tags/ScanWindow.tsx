import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, space } from '../../theme/measures';
import { motion } from '../../theme/motion';
import type { Tone } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';

const SHARE_OF_VIEW = 0.66;
const MAX_SIDE_PT = 300;
const ARM_PT = 20;
const SWEEP_MS = 1600;
const CORNER_PT = radius.tile;

const turn = (dx: number, dy: number) =>
  `a${CORNER_PT} ${CORNER_PT} 0 0 1 ${dx * CORNER_PT} ${dy * CORNER_PT}`;

/** Dims the camera's picture around a square, with brackets and a sweeping line in the verdict's tone. */
export function ScanWindow({ tone }: { tone: Tone }) {
  const { colors, fills } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const side = Math.min(Math.min(width, height) * SHARE_OF_VIEW, MAX_SIDE_PT);
  const [left, top] = [(width - side) / 2, (height - side) / 2];
  const [right, bottom] = [left + side, top + side];
  const edge = side - 2 * CORNER_PT;
  const reach = CORNER_PT + ARM_PT;

  const hole = `M${left} ${top + CORNER_PT}${turn(1, -1)}h${edge}${turn(1, 1)}v${edge}${turn(-1, 1)}h${-edge}${turn(-1, -1)}z`;
  const brackets = [
    `M${left} ${top + reach}v${-ARM_PT}${turn(1, -1)}h${ARM_PT}`,
    `M${right - reach} ${top}h${ARM_PT}${turn(1, 1)}v${ARM_PT}`,
    `M${right} ${bottom - reach}v${ARM_PT}${turn(-1, 1)}h${-ARM_PT}`,
    `M${left + reach} ${bottom}h${-ARM_PT}${turn(-1, -1)}v${-ARM_PT}`,
  ].join('');

  return (
    <View aria-hidden style={styles.cover} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {edge > 0 && (
        <>
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Path d={`M0 0H${width}V${height}H0z${hole}`} fillRule="evenodd" fill={colors.scrim} />
            <Path d={brackets} fill="none" stroke={fills[tone]} strokeWidth={5} strokeLinecap="round" />
          </Svg>
          <SweepingLine spanPt={side - 2 * space.section} color={fills[tone]} />
        </>
      )}
    </View>
  );
}

function SweepingLine({ spanPt, color }: { spanPt: number; color: string }) {
  const { reducedMotion } = useTheme();
  const [progress] = useState(() => new Animated.Value(0.5));
  useEffect(() => {
    if (reducedMotion) return;
    const sweepTo = (toValue: number) =>
      Animated.timing(progress, {
        ...motion.entrance,
        toValue,
        duration: SWEEP_MS,
        easing: Easing.inOut(Easing.sin),
        isInteraction: false,
      });
    const sweeps = Animated.loop(Animated.sequence([sweepTo(1), sweepTo(0)]), {
      resetBeforeIteration: false,
    });
    sweeps.start();
    return () => sweeps.stop();
  }, [progress, reducedMotion]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-spanPt / 2, spanPt / 2] });
  return (
    <Animated.View
      style={[styles.line, { width: spanPt, backgroundColor: color, transform: [{ translateY }] }]}
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  line: { height: 2, borderRadius: 1 },
});
