import { StyleSheet, View } from 'react-native';
import { height, radius } from '../../theme/measures';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

type Props = { entries: readonly { label: string; color?: string; figure?: string; onPress?: () => void }[] };

export function Legend({ entries }: Props) {
  return (
    <View style={[styles.legend, entries.some(({ onPress }) => onPress) && styles.withTargets]}>
      {entries.map(({ label, color, figure, onPress }) => {
        const Entry = onPress ? Tappable : View;
        return (
          <Entry key={label} {...(onPress && { onPress })} style={[styles.entry, onPress && styles.target]}>
            {color ? <View style={[styles.dot, { backgroundColor: color }]} /> : null}
            <Text variant="meta">
              {figure ? <Text variant="label" color="text">{`${figure} `}</Text> : null}
              {label}
            </Text>
          </Entry>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  withTargets: { marginVertical: -10, rowGap: 0 },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  target: { minHeight: height.touch },
  dot: { width: 9, height: 9, borderRadius: radius.round },
});
