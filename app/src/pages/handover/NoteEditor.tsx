import { noteForm } from '@keyround/core/handover/contract';
import { NoteSheet } from '../../components/form/NoteSheet';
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

export function NoteEditor({ text, save, ...sheet }: Props) {
  const t = useTexts('handover');
  const common = useTexts('common');
  return (
    <NoteSheet
      {...sheet}
      name="text"
      label={common('note')}
      rule={noteForm.shape.text}
      startWith={text}
      onSubmit={(typed) => save(typed).then(() => toast.success(t('saved')))}
    />
  );
}
