import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { Ink } from '../theme/palette';
import { typeface, typography, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Makes it a heading of that level. */
  heading?: 1 | 2 | 3;
  /** Takes the rest of its row, and wraps there. */
  fill?: boolean;
  /** For figures that tick or stand in a column. */
  evenDigits?: boolean;
};

const secondaryVariants: TextVariant[] = ['meta', 'label', 'overline'];

export function Text({ variant = 'body', color, align, heading, fill, evenDigits, style, ...rest }: Props) {
  const { inks } = useTheme();
  const ink = color ?? (secondaryVariants.includes(variant) ? 'secondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        fill && styles.fill,
        evenDigits && styles.evenDigits,
        { color: inks[ink], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { ...typeface, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  fill: { flexGrow: 1, flexBasis: 0 },
  evenDigits: { fontVariant: ['tabular-nums'] },
});
