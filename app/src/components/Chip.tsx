import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import type { Ref } from 'react';
import { Platform, type View } from 'react-native';
import { useFormat } from '../i18n/useFormat';
import { height, radius } from '../theme/measures';
import { makeStyles } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  icon?: Glyph;
  role?: 'button' | 'radio' | 'checkbox';
  opensSheet?: boolean;
  inCard?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  ref?: Ref<View>;
};

// Phones know no "pressed" state, and browsers allow no "selected" one on a button.
const TOGGLE_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export function Chip({ label, selected, count, icon, role = 'button', opensSheet, inCard, ...rest }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const ink = selected ? 'accent' : 'text';
  const state = opensSheet
    ? { 'aria-haspopup': 'dialog' }
    : { [role === 'button' ? TOGGLE_STATE : 'aria-checked']: selected };
  return (
    <Tappable
      {...rest}
      {...state}
      role={role}
      style={[styles.chip, inCard && styles.inCard, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={ink} size={16} filled={selected} />}
      <Text variant="label" color={ink} numberOfLines={1}>
        {count === undefined ? label : `${label} ${format.number(count)}`}
      </Text>
      {opensSheet && <Icon icon={ArrowDown2} color={ink} size={14} filled />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, washes }) => ({
  chip: {
    minWidth: height.touch,
    maxWidth: 250,
    minHeight: height.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.card,
    outlineOffset: -2,
  },
  inCard: { backgroundColor: colors.field },
  selected: { borderColor: colors.accent, backgroundColor: washes.accent },
}));
