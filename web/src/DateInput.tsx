import type { DateInputProps } from '@keyround/app/src/domain/dateInput';
import { height } from '@keyround/app/src/theme/measures';
import { typeface, typography } from '@keyround/app/src/theme/typography';
import { useTheme } from '@keyround/app/src/theme/useTheme';
import { useState, type CSSProperties } from 'react';

const PICKER_BUTTON_PX = 22;

/** A browser writes the value in its own language, so the app's caption covers that until the field is entered. */
export function DateInput({ mode, value, caption, onChange, accessibilityLabel }: DateInputProps) {
  const { inks, scheme } = useTheme();
  const [isEntered, setEntered] = useState(false);
  return (
    <div style={frame}>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={value ?? ''}
        // Without a limit the year takes six digits.
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setEntered(true)}
        onBlur={() => setEntered(false)}
        style={{ ...bare, color: value ? inks.text : inks.secondary, colorScheme: scheme }}
      />
      {value && !isEntered && (
        <span aria-hidden style={{ ...cover, color: inks.text }}>
          {caption}
        </span>
      )}
    </div>
  );
}

const lettering = { ...typography.input, fontFamily: typeface.fontFamily };

const frame: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  backgroundColor: 'inherit',
};

const cover: CSSProperties = {
  ...lettering,
  position: 'absolute',
  inset: `0 ${PICKER_BUTTON_PX}px 0 0`,
  display: 'flex',
  alignItems: 'center',
  whiteSpace: 'nowrap',
  backgroundColor: 'inherit',
  pointerEvents: 'none',
};

// The browser highlights the part being typed, which shows the focus.
const bare = {
  ...lettering,
  flex: 1,
  minWidth: 0,
  minHeight: height.touch,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
};
