import type { FieldValues } from 'react-hook-form';
import type { OptionValue } from '../sheet/options';
import { useField, type FieldProps } from './useField';

export type ChoiceFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  /** The value is a list. */
  multiple?: boolean;
};

/** A field that holds one of its options, or a list of them. */
export function useChoiceField<Values extends FieldValues>({
  form,
  name,
  multiple,
}: ChoiceFieldProps<Values>) {
  const { value, onChange, focusRef, error } = useField(form, name);
  const chosen = [value ?? []].flat().filter((each) => each !== '') as OptionValue[];
  const toggled = (option: OptionValue) =>
    chosen.includes(option) ? chosen.filter((each) => each !== option) : [...chosen, option];
  return {
    chosen,
    focusRef,
    error,
    pick: (option: OptionValue) => onChange(multiple ? toggled(option) : option),
    clear: () => onChange(null),
  };
}
