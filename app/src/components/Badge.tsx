import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '../theme/measures';
import { makeStyles } from '../theme/useTheme';
import { Text } from './Text';

type Props = { count?: number; style?: StyleProp<ViewStyle> };

const MAX_SHOWN_COUNT = 99;

/** The name of a control that wears a badge, which is itself hidden from screen readers. */
export const nameWithBadge = (label: string, count?: number) => (count ? `${label} (${count})` : label);

export function Badge({ count, style }: Props) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="pill" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
