import { height, radius } from '../theme/measures';
import { makeStyles } from '../theme/useTheme';
import { Badge, nameWithBadge } from './Badge';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';

type Props = {
  icon: Glyph;
  /** Read aloud, not shown. */
  label: string;
  onPress: () => void;
  /** `plain` stands on the page, `bare` inside a card or field, and `accent` creates something. */
  variant?: 'plain' | 'accent' | 'bare';
  badge?: number;
  disabled?: boolean;
};

const iconInks = { plain: 'text', accent: 'accent', bare: 'secondary' } as const;

export function RoundButton({ icon, label, variant = 'plain', badge, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Tappable {...rest} aria-label={nameWithBadge(label, badge)} style={[styles.button, styles[variant]]}>
      <Icon icon={icon} color={iconInks[variant]} size={variant === 'accent' ? 24 : 20} />
      <Badge count={badge} style={styles.badge} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, washes }) => ({
  button: {
    width: height.touch,
    height: height.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  plain: { backgroundColor: colors.card },
  accent: { backgroundColor: washes.accent },
  bare: {},
  badge: { position: 'absolute', top: -2, right: -2 },
}));
