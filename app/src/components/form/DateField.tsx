import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useDevice } from '../../domain/device';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useBoxStyles } from '../InputBox';
import { Text } from '../Text';
import { Field } from './Field';
import { useField, type FieldProps } from './useField';

type Props<Values extends FieldValues> = FieldProps<Values> & { mode: 'date' | 'time' };

/** Holds `YYYY-MM-DD`. */
export const DateField = <Values extends FieldValues>(props: FieldProps<Values>) => (
  <PickerField {...props} mode="date" />
);

/** Holds `HH:MM`. */
export const TimeField = <Values extends FieldValues>(props: FieldProps<Values>) => (
  <PickerField {...props} mode="time" />
);

function PickerField<Values extends FieldValues>({ form, name, mode, disabled, ...frame }: Props<Values>) {
  const t = useTexts('common');
  const styles = useBoxStyles();
  const format = useFormat();
  const { DateInput } = useDevice();
  const { value: held, onChange, focusRef, error } = useField(form, name);
  const value = typeof held === 'string' && held !== '' ? held : null;
  const inWords = value && mode === 'date' ? format.date(value) : value;
  const clearable = frame.optional && value !== null && !disabled;
  const caption = inWords ?? t(mode === 'date' ? 'chooseDate' : 'chooseTime');

  return (
    <Field
      {...frame}
      error={error}
      action={clearable && { label: t('clear'), onPress: () => onChange(null) }}
    >
      <View
        ref={focusRef}
        tabIndex={-1}
        style={[styles.box, error !== undefined && styles.invalid, disabled && styles.fixed]}
      >
        {disabled ? (
          <Text variant="input">{inWords}</Text>
        ) : (
          <DateInput
            mode={mode}
            value={value}
            onChange={onChange}
            accessibilityLabel={frame.label}
            caption={caption}
          />
        )}
      </View>
    </Field>
  );
}
