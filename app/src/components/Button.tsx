import { ActivityIndicator, View } from 'react-native';
import { height, radius, space } from '../theme/measures';
import type { Ink } from '../theme/palette';
import { makeStyles, useTheme } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** What a card, banner or empty state offers to do. */
export type Action = { label: string; onPress: () => void; icon?: Glyph; busy?: boolean };

type Variant = 'main' | 'accent' | 'danger' | 'quiet' | 'link';

type Props = Action & {
  variant?: Variant;
  /** 44 high rather than 56, for actions that aren't taken in gloves. */
  compact?: boolean;
  /** The label's colour on a quiet or link button. */
  color?: Ink;
  disabled?: boolean;
  /** A fuller name, where several buttons share a label. */
  'aria-label'?: string;
};

const labelInks: Record<Variant, Ink> = {
  main: 'onMain',
  accent: 'onAccent',
  danger: 'onMain',
  quiet: 'text',
  link: 'accent',
};

export function Button({ label, onPress, icon, busy, variant = 'main', compact, color, ...rest }: Props) {
  const styles = useStyles();
  const { inks } = useTheme();
  const ink = color ?? labelInks[variant];
  const small = compact ?? variant === 'link';
  const hasWell = icon !== undefined && !small && variant !== 'quiet';
  const sign = busy ? (
    <ActivityIndicator aria-hidden color={inks[ink]} />
  ) : (
    icon && <Icon icon={icon} color={ink} size={hasWell ? 18 : 20} filled={hasWell} />
  );

  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      // Disabling a busy button would drop the keyboard's focus.
      onPress={busy ? undefined : onPress}
      style={[styles.button, small && styles.small, styles[variant], hasWell && styles.withWell]}
    >
      {!hasWell && sign}
      <Text
        variant={small ? 'strong' : 'action'}
        color={ink}
        align={hasWell ? 'left' : 'center'}
        fill={hasWell}
      >
        {label}
      </Text>
      {hasWell && <View style={[styles.well, variant === 'accent' && styles.wellOnAccent]}>{sign}</View>}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: height.action,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: 18,
    paddingVertical: space.small,
    borderRadius: radius.card,
    maxWidth: '100%',
  },
  small: { minHeight: height.touch, paddingHorizontal: space.inset, borderRadius: radius.well },
  withWell: { paddingRight: space.gap },
  main: { backgroundColor: colors.main },
  accent: { backgroundColor: colors.accent, outlineOffset: 2 },
  danger: { backgroundColor: colors.alarm },
  quiet: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  link: { minWidth: height.touch, paddingHorizontal: space.small },
  well: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.onMainWash,
  },
  wellOnAccent: { backgroundColor: colors.onAccentWash },
}));
