import { noteForm } from '@keyround/core/handover/contract';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';

type Props = {
  title: string;
  message: string;
  text?: string;
  placeholder?: string;
  submitLabel?: string;
  save: (text: string) => Promise<unknown>;
  onClose: () => void;
};

export function NoteEditor({ text = '', placeholder, save, ...sheet }: Props) {
  const t = useTexts('handover');
  const common = useTexts('common');
  const form = useSubmitForm({
    schema: noteForm,
    defaults: { text },
    async onSubmit(note) {
      await save(note.text);
      toast.success(t('saved'));
      sheet.onClose();
    },
  });
  return (
    <FormSheet {...sheet} form={form}>
      <TextField
        form={form}
        name="text"
        kind="multiline"
        label={common('note')}
        placeholder={placeholder}
        autoFocus
      />
    </FormSheet>
  );
}
