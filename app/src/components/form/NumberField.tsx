import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { space } from '../../theme/measures';
import { Text } from '../Text';
import { TypedField, type TypedFieldProps } from './TypedField';
import { isAmbiguous, readDecimal, readNumber, writeNumber } from './typedNumbers';
import { useField } from './useField';

type Props<Values extends FieldValues> = TypedFieldProps<Values> & {
  /** `whole` and `fractional` give a number. `decimal` gives text, for money and quantities. */
  kind?: 'whole' | 'fractional' | 'decimal';
  /** Shown after the number: "m", "USD". */
  unit?: string;
  /** Offers a keypad with a minus sign. */
  signed?: boolean;
};

const signedKeypad = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const),
};

export function NumberField<Values extends FieldValues>({
  kind = 'whole',
  unit,
  signed,
  form,
  name,
  ...rest
}: Props<Values>) {
  const t = useTexts('common');
  const language = useLanguage();
  const field = useField(form, name);
  const [typed, setTyped] = useState('');
  const read = kind === 'decimal' ? readDecimal : readNumber;
  // What was typed stays as it is ("2,") until something else changes the value.
  const text = Object.is(read(typed, language), field.value) ? typed : writeNumber(field.value, language);
  const error = field.error && isAmbiguous(text, language) ? t('ambiguousNumber') : field.error;

  return (
    <TypedField
      {...(signed ? signedKeypad : { inputMode: kind === 'whole' ? 'numeric' : 'decimal' })}
      autoComplete="off"
      {...rest}
      form={form}
      field={{ ...field, error }}
      value={text}
      onChangeText={(next) => {
        setTyped(next);
        field.onChange(read(next, language));
      }}
      trailing={
        unit && (
          <Text color="secondary" style={styles.unit}>
            {unit}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: space.small } });
