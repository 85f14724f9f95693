import type { FieldValues } from 'react-hook-form';
import { CheckRow } from '../CheckRow';
import { Stack } from '../Stack';
import { FieldNote } from './Field';
import { useField, type FieldProps } from './useField';

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'optional'>;

export function SwitchField<Values extends FieldValues>({ form, name, hint, ...row }: Props<Values>) {
  const { value, onChange, focusRef, error } = useField(form, name);
  return (
    <Stack gap="tight">
      <CheckRow
        {...row}
        ref={focusRef}
        role="switch"
        meta={hint}
        checked={value === true}
        onPress={() => onChange(value !== true)}
      />
      <FieldNote error={error} />
    </Stack>
  );
}
