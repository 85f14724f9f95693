import { StyleSheet } from 'react-native';
import { space } from '../../theme/measures';
import type { Tone } from '../../theme/palette';
import { Badge, nameWithBadge } from '../Badge';
import { Card } from '../Card';
import type { Glyph } from '../Icon';
import { Text } from '../Text';
import { Well } from '../Well';

type Props = { icon: Glyph; label: string; tone?: Tone; badge?: number; onPress: () => void };

export function ShortcutTile({ icon, label, tone, badge, onPress }: Props) {
  return (
    <Card tile onPress={onPress} aria-label={nameWithBadge(label, badge)} style={styles.tile}>
      <Well icon={icon} tone={tone} size={36} />
      <Badge count={badge} style={styles.badge} />
      <Text variant="label" color="text" align="center" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 10, paddingHorizontal: space.tight },
  badge: { position: 'absolute', top: space.small, left: '50%', marginLeft: space.small },
  label: { alignSelf: 'stretch' },
});
