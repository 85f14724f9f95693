import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { height, space } from '../../theme/measures';
import type { Tone } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

type Props = {
  bars: readonly { label: string; value: number; figure: string; tone?: Tone; onPress?: () => void }[];
};

const BAR_HEIGHT_PT = 8;

/** Lying bars, for things whose names are too long to stand under a column. At least one value is above zero. */
export function RankedBars({ bars }: Props) {
  const { colors, fills } = useTheme();
  const largest = Math.max(...bars.map(({ value }) => value));
  const shape = { height: BAR_HEIGHT_PT, rx: BAR_HEIGHT_PT / 2 };
  return (
    <View>
      {bars.map(({ label, value, figure, tone = 'accent', onPress }) => {
        const Bar = onPress ? Tappable : View;
        return (
          <Bar key={label} {...(onPress && { onPress })} style={styles.bar}>
            <Row>
              <Text variant="small" numberOfLines={1} fill>
                {label}
              </Text>
              <Text variant="value" evenDigits>
                {figure}
              </Text>
            </Row>
            <Svg aria-hidden width="100%" height={BAR_HEIGHT_PT}>
              <Rect {...shape} width="100%" fill={colors.field} />
              <Rect {...shape} width={`${(100 * value) / largest}%`} fill={fills[tone]} />
            </Svg>
          </Bar>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: height.touch, justifyContent: 'center', gap: space.tight },
});
