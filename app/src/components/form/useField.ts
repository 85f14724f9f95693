import { useEffect } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import type { SubmitForm } from './useSubmitForm';

export type FieldProps<Values extends FieldValues> = {
  form: SubmitForm<Values>;
  name: NoInfer<FieldPath<Values>>;
  label: string;
  hint?: string;
  /** Says so beside the label, and lets a choice or date be taken back. */
  optional?: boolean;
  disabled?: boolean;
};

/** Binds a control to a form. Give `focusRef` to whatever should take the focus on an error. */
export function useField<Values extends FieldValues>(
  { control, shownFields }: SubmitForm<Values>,
  name: NoInfer<FieldPath<Values>>,
) {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [name, shownFields]);
  const onChange: (value: unknown) => void = field.onChange;
  const value: unknown = field.value;
  return { value, onChange, onBlur: field.onBlur, focusRef: field.ref, error: fieldState.error?.message };
}
