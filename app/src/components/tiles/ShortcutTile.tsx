import { StyleSheet } from 'react-native';
import { space } from '../../theme/measures';
import type { Tone } from '../../theme/palette';
import { Card } from '../Card';
import type { Glyph } from '../Icon';
import { Text } from '../Text';
import { Well } from '../Well';

type Props = { icon: Glyph; label: string; tone?: Tone; onPress: () => void };

export function ShortcutTile({ icon, label, tone, onPress }: Props) {
  return (
    <Card tile onPress={onPress} style={styles.tile}>
      <Well icon={icon} tone={tone} size={36} />
      <Text variant="value" align="center" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 10, paddingHorizontal: space.tight },
  label: { alignSelf: 'stretch' },
});
