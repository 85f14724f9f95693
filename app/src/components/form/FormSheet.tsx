import { useTexts } from '../../i18n/useTexts';
import { Sheet } from '../sheet/Sheet';
import type { SheetFrameProps } from '../sheet/SheetFrame';
import { Stack } from '../Stack';
import { leaveForm } from './leaving';
import { SubmitButton } from './SubmitButton';
import type { Submission } from './useSubmitForm';

type Props = Omit<SheetFrameProps, 'scroll'> & {
  form: Submission;
  submitLabel?: string;
  destructive?: boolean;
};

/** A small form in a sheet. Mount it, with its form, only while it is open, and close it in `onSubmit`. */
export function FormSheet({ form, submitLabel, destructive, onClose, footer, children, ...sheet }: Props) {
  const t = useTexts('common');
  return (
    <Sheet
      {...sheet}
      onClose={() => leaveForm(form, onClose)}
      footer={
        <>
          <SubmitButton
            form={form}
            label={submitLabel ?? t('save')}
            variant={destructive ? 'danger' : 'main'}
          />
          {footer}
        </>
      }
    >
      <Stack gap="inset">{children}</Stack>
    </Sheet>
  );
}
