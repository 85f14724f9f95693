import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';

type Props = {
  /** From 0 to 1. */
  share: number;
  /** What the ring shows, in words. */
  label: string;
  tone?: Tone;
  size?: number;
  /** Drawn in the middle. */
  children?: ReactNode;
};

export function Ring({ share, label, tone = 'accent', size = 88, children }: Props) {
  const { colors, fills } = useTheme();
  const strokeWidth = size / 8;
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.track} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={fills[tone]}
            strokeLinecap="round"
            strokeDasharray={[Math.min(1, share) * circumference, circumference]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center', justifyContent: 'center' } });
