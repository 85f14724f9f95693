import { memo } from 'react';
import { View } from 'react-native';
import { unlayered } from '../theme/browserOnly';
import { radius, space } from '../theme/measures';
import type { Tone } from '../theme/palette';
import { makeStyles, styleForEach } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export type PillProps = { label: string; tone?: Tone; icon?: Glyph };

export const Pill = memo(function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const styles = useStyles();
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, styles[tone]]}>
        {icon && <Icon icon={icon} color={tone} size={13} />}
        <Text variant="pill" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ washes }) => ({
  ...styleForEach(washes, (backgroundColor) => ({ backgroundColor })),
  // Keeps the pill as wide as its label in a column, without deciding how a row aligns it.
  hug: { ...unlayered, flexDirection: 'row', maxWidth: '100%' },
  label: unlayered,
  pill: {
    ...unlayered,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: 9,
    paddingVertical: space.tight,
    borderRadius: radius.well,
  },
}));
