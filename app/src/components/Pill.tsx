import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/measures';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export type PillProps = { label: string; tone?: Tone; icon?: Glyph };

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { washes } = useTheme();
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: washes[tone] }]}>
        {icon && <Icon icon={icon} color={tone} size={13} />}
        <Text variant="pill" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its label in a column, without deciding how a row aligns it.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: 9,
    paddingVertical: space.tight,
    borderRadius: radius.well,
  },
});
