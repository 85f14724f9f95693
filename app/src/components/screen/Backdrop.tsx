import { memo, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

type Props = {
  /** The edge of the window that its parent touches. */
  edge?: 'left' | 'right';
};

/** The page colour under two soft glows. They span the window, so a screen and the side bar meet with no seam. */
export const Backdrop = memo(function Backdrop({ edge = 'right' }: Props) {
  const { width } = useWindowDimensions();
  const { colors, glow } = useTheme();
  // A gradient shared with a hidden screen would not be drawn, so each backdrop has its own.
  const id = useId();
  const glows = [
    { id: `${id}top`, cx: 80, cy: 6, r: 62, opacity: glow.topOpacity },
    { id: `${id}bottom`, cx: 20, cy: 76, r: 60, opacity: glow.bottomOpacity },
  ];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles[edge], { backgroundColor: colors.page }]}>
      <Svg width={width} height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {glows.map(({ opacity, ...circle }) => (
            <RadialGradient key={circle.id} {...circle} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={glow.color} stopOpacity={opacity} />
              <Stop offset={0.5} stopColor={glow.color} stopOpacity={opacity * 0.4} />
              <Stop offset={1} stopColor={glow.color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map((each) => (
          <Rect key={each.id} width={100} height={100} fill={`url(#${each.id})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  left: { alignItems: 'flex-start', overflow: 'hidden' },
  right: { alignItems: 'flex-end', overflow: 'hidden' },
});
