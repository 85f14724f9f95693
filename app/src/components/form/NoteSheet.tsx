import { MAX_NOTE_CHARS, note, text } from '@keyround/core/api/inputs';
import type { ComponentProps } from 'react';
import { z } from 'zod';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';
import { useSubmitForm } from './useSubmitForm';

type Props = Omit<ComponentProps<typeof FormSheet>, 'form' | 'children'> & {
  label: string;
  placeholder?: string;
  optional?: boolean;
  /** For a text with limits of its own. */
  rule?: z.ZodString;
  startWith?: string;
  /** The endpoint's name for the text, so that the server's refusal of it shows under the field. */
  name?: string;
  onSubmit: (text: string) => unknown;
};

/** Asks for one reason or note, and closes once it is saved. Mount it only while it is open. */
export function NoteSheet({
  label,
  placeholder,
  optional,
  rule,
  startWith = '',
  name = 'note',
  onSubmit,
  ...sheet
}: Props) {
  const form = useSubmitForm({
    schema: z.object({ [name]: rule ?? (optional ? text(MAX_NOTE_CHARS) : note) }),
    defaults: { [name]: startWith },
    async onSubmit(values) {
      await onSubmit(values[name] ?? '');
      sheet.onClose();
    },
  });
  return (
    <FormSheet {...sheet} form={form}>
      <TextField
        form={form}
        name={name}
        kind="multiline"
        label={label}
        placeholder={placeholder}
        optional={optional}
        autoFocus
      />
    </FormSheet>
  );
}
