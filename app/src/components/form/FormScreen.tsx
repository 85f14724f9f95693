import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useTexts } from '../../i18n/useTexts';
import type { Glyph } from '../Icon';
import { Screen, type ScreenProps } from '../screen/Screen';
import { useLeaveGuard } from './leaving';
import { SubmitButton } from './SubmitButton';
import type { Submission } from './useSubmitForm';

type Props = Omit<ScreenProps, 'scroll' | 'onRefresh'> & {
  form: Submission;
  submitLabel?: string;
  submitIcon?: Glyph;
};

/** A screen of `FormCard`s, with the submit button docked and a question before leaving unsaved. */
export function FormScreen({ form, submitLabel, submitIcon = TickCircle, footer, ...screen }: Props) {
  const t = useTexts('common');
  useLeaveGuard(form);
  return (
    <Screen
      {...screen}
      footer={
        <>
          <SubmitButton form={form} label={submitLabel ?? t('save')} icon={submitIcon} />
          {footer}
        </>
      }
    />
  );
}
