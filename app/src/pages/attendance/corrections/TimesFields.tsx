import { z } from 'zod';
import { DateField, TimeField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/FormCard';
import { TextField } from '../../../components/form/TextField';
import type { Draft, FormFor, SubmitForm } from '../../../components/form/useSubmitForm';
import { useTexts } from '../../../i18n/useTexts';
import { typedTimes } from './typedTimes';

type TimesForm = FormFor<typeof typedTimes>;

type Props<Values extends Draft<z.input<typeof typedTimes>>> = {
  form: SubmitForm<Values>;
  /** The check-out can be left empty. */
  mayBeOpen: boolean;
};

export function TimesFields<Values extends Draft<z.input<typeof typedTimes>>>({
  mayBeOpen,
  ...props
}: Props<Values>) {
  const t = useTexts('attendance');
  const common = useTexts('common');
  // These fields are in every such form, whatever else it holds.
  const form = props.form as unknown as TimesForm;
  return (
    <>
      <FieldRow>
        <DateField form={form} name="in_date" label={t('form.inDate')} />
        <TimeField form={form} name="in_time" label={t('form.inTime')} />
      </FieldRow>
      <FieldRow>
        <DateField form={form} name="out_date" label={t('form.outDate')} />
        <TimeField form={form} name="out_time" label={t('form.outTime')} optional={mayBeOpen} />
      </FieldRow>
      <TextField form={form} name="reason" kind="multiline" label={common('reason')} />
    </>
  );
}
