import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { height, radius } from '../theme/measures';
import { typeface, typography } from '../theme/typography';
import { makeStyles, useTheme } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  icon?: Glyph;
  trailing?: ReactNode;
  invalid?: boolean;
  /** It stands on the page rather than in a card. */
  onPage?: boolean;
  ref?: Ref<TextInput>;
};

/** A text input in its box, for use outside a form too. */
export function InputBox({ icon, trailing, invalid, onPage, onFocus, onBlur, ...input }: InputBoxProps) {
  const styles = useBoxStyles();
  const { colors, inks, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        onPage && styles.onPage,
        focused && styles.focused,
        invalid && styles.invalid,
        input.readOnly && styles.fixed,
      ]}
    >
      {icon && <Icon icon={icon} />}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={inks.secondary}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline]}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const BORDER_PT = 2;

export const useBoxStyles = makeStyles(({ colors, inks }) => ({
  box: {
    minHeight: height.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radius.card,
    borderWidth: BORDER_PT,
    borderColor: 'transparent',
    backgroundColor: colors.field,
  },
  onPage: { backgroundColor: colors.card },
  focused: { borderColor: colors.accent, backgroundColor: colors.card },
  invalid: { borderColor: inks.danger },
  fixed: { borderColor: colors.hairline, backgroundColor: 'transparent' },
  input: {
    ...typeface,
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: height.field - 2 * BORDER_PT,
    padding: 0,
    color: inks.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: 14, verticalAlign: 'top' },
  trailing: { marginRight: -8 },
}));
