import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { height, space } from '../../theme/measures';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

type Props = { bars: readonly { label: string; value: number; figure: string; onPress: () => void }[] };

const BAR_HEIGHT_PT = 8;

/** Lying bars, for things whose names are too long to stand under a column. Values are above zero. */
export function RankedBars({ bars }: Props) {
  const { colors } = useTheme();
  const largest = Math.max(...bars.map(({ value }) => value));
  const shape = { height: BAR_HEIGHT_PT, rx: BAR_HEIGHT_PT / 2 };
  return (
    <View>
      {bars.map(({ label, value, figure, onPress }) => (
        <Tappable key={label} onPress={onPress} style={styles.bar}>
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
            <Rect {...shape} width={`${(100 * value) / largest}%`} fill={colors.accent} />
          </Svg>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: height.touch, justifyContent: 'center', gap: space.tight },
});
