import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { space } from '../../theme/measures';
import { useIsWide } from '../../theme/useIsWide';
import type { Figure } from './layouts/layout';

type Props = { figures: Figure[]; wideColumns: number };

/** A report's totals, in one card. */
export function Figures({ figures, wideColumns }: Props) {
  const across = useIsWide() ? wideColumns : 2;
  return (
    <Card style={styles.card}>
      {figures.map(({ label, value, note }) => (
        <View key={label} accessible style={[styles.figure, { width: `${100 / across}%` }]}>
          <Text variant="compactTitle" evenDigits>
            {value}
          </Text>
          <Text variant="label" color="text">
            {label}
          </Text>
          {note ? <Text variant="meta">{note}</Text> : null}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0 },
  figure: { paddingRight: space.small },
});
