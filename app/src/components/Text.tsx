import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { Ink } from '../theme/palette';
import { typeface, typography, type TextVariant } from '../theme/typography';
import { makeStyles, styleForEach } from '../theme/useTheme';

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
// These are large already, and a figure can't wrap.
const greatestScale: Partial<Record<TextVariant, number>> = { clock: 1.3, figure: 1.5 };

export const Text = memo(function Text(props: Props) {
  const { variant = 'body', color, align, heading, fill, evenDigits, style, ...rest } = props;
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={greatestScale[variant] ?? 2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        variants[variant],
        inks[color ?? (secondaryVariants.includes(variant) ? 'secondary' : 'text')],
        align && styles[align],
        fill && styles.fill,
        evenDigits && styles.evenDigits,
        style,
      ]}
    />
  );
});

const variants = StyleSheet.create(
  styleForEach(typography, (type) => ({
    ...typeface,
    ...type,
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
  })),
);
const useInks = makeStyles(({ inks }) => styleForEach(inks, (color) => ({ color })));

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  fill: { flexGrow: 1, flexBasis: 0 },
  evenDigits: { fontVariant: ['tabular-nums'] },
});
