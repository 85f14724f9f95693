import type { DateInputProps } from '@keyround/app/src/domain/dateInput';
import { height } from '@keyround/app/src/theme/measures';
import { typeface, typography } from '@keyround/app/src/theme/typography';
import { useTheme } from '@keyround/app/src/theme/useTheme';

export function DateInput({ mode, value, onChange, accessibilityLabel }: DateInputProps) {
  const { inks, scheme } = useTheme();
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={value ?? ''}
      // Without a limit the year takes six digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value || null)}
      style={{ ...bare, color: value ? inks.text : inks.secondary, colorScheme: scheme }}
    />
  );
}

// The browser highlights the part being typed, which shows the focus.
const bare = {
  ...typography.input,
  fontFamily: typeface.fontFamily,
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  minHeight: height.touch,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
};
