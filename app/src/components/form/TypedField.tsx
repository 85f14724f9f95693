import { useId } from 'react';
import type { FieldValues } from 'react-hook-form';
import { InputBox, type InputBoxProps } from '../InputBox';
import { Field } from './Field';
import type { FieldProps, useField } from './useField';
import type { Submission } from './useSubmitForm';

export type TypedFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<InputBoxProps, 'placeholder' | 'icon' | 'autoFocus' | 'autoCapitalize' | 'autoComplete' | 'inputMode'>;

type Props = InputBoxProps &
  Omit<FieldProps<FieldValues>, 'form' | 'name'> & { form: Submission; field: ReturnType<typeof useField> };

/** What text and number fields share. */
export function TypedField({
  form,
  field: { error, focusRef, onBlur },
  label,
  hint,
  optional,
  disabled,
  ...input
}: Props) {
  const noteId = useId();
  return (
    <Field label={label} hint={hint} optional={optional} error={error} noteId={noteId}>
      <InputBox
        {...input}
        {...(!input.multiline && { onSubmitEditing: form.submit, blurOnSubmit: false, enterKeyHint: 'done' })}
        ref={focusRef}
        aria-label={label}
        aria-describedby={(error ?? hint) ? noteId : undefined}
        invalid={error !== undefined}
        readOnly={disabled}
        onBlur={onBlur}
      />
    </Field>
  );
}
