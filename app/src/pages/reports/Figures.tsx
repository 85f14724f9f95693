import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { space } from '../../theme/measures';
import { useIsWide } from '../../theme/useIsWide';
import { IN_COLUMN_SCALE } from '../../theme/useLargeText';
import type { Figure } from './layouts/layout';

type Props = { figures: Figure[]; wideColumns: number };

/** A report's totals, in one card. */
export function Figures({ figures, wideColumns }: Props) {
  const across = useIsWide() ? wideColumns : 2;
  return (
    <Card style={styles.card}>
      {figures.map(({ label, value, note }) => (
        <View key={label} accessible style={[styles.figure, { width: `${100 / across}%` }]}>
          <Text maxFontSizeMultiplier={IN_COLUMN_SCALE} variant="compactTitle" evenDigits>
            {value}
          </Text>
          <Text maxFontSizeMultiplier={IN_COLUMN_SCALE} variant="label" color="text">
            {label}
          </Text>
          {note ? (
            <Text maxFontSizeMultiplier={IN_COLUMN_SCALE} variant="meta">
              {note}
            </Text>
          ) : null}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0 },
  figure: { paddingRight: space.small },
});
