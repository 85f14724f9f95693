import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useFormat } from '../../i18n/useFormat';
import { radius } from '../../theme/measures';
import type { Tone } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { Stack } from '../Stack';
import { Legend } from './Legend';

type Part = { label: string; value: number; tone: Tone; onPress?: () => void };
type Props = {
  parts: readonly Part[];
  /** Figures that follow in the legend, but are no part of the whole. */
  apart?: readonly Omit<Part, 'tone'>[];
};

const BAR_HEIGHT_PT = 14;

const sumOf = (parts: readonly Part[]) => parts.reduce((sum, { value }) => sum + value, 0);

/** Parts of a whole. The legend under the bar says the same in words. */
export function StackedBar({ parts, apart = [] }: Props) {
  const { colors, fills } = useTheme();
  const format = useFormat();
  const drawn = parts.filter(({ value }) => value > 0);
  const startOf = (index: number) => `${(100 * sumOf(drawn.slice(0, index))) / sumOf(drawn)}%`;
  return (
    <Stack>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.track }]}>
        <Svg width="100%" height={BAR_HEIGHT_PT}>
          {drawn.map(({ label, tone }, index) => (
            <Rect key={label} x={startOf(index)} width="100%" height="100%" fill={fills[tone]} />
          ))}
          {drawn.slice(1).map(({ label }, index) => (
            <Line
              key={label}
              x1={startOf(index + 1)}
              x2={startOf(index + 1)}
              y2="100%"
              stroke={colors.card}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </View>
      <Legend
        entries={[...parts.map((part) => ({ ...part, color: fills[part.tone] })), ...apart].map((entry) => ({
          ...entry,
          figure: format.number(entry.value),
        }))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: radius.round, overflow: 'hidden' } });
