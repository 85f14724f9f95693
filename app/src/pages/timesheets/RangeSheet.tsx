import * as input from '@keyround/core/api/inputs';
import { checkRange, type DateRange } from '@keyround/core/values/dateRange';
import { z } from 'zod';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FormCard';
import { FormSheet } from '../../components/form/FormSheet';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { useTexts } from '../../i18n/useTexts';

type Props = { range: DateRange; onChange: (range: DateRange) => void; onClose: () => void };

const schema = z.object({ from: input.date, to: input.date });

export function RangeSheet({ range, onChange, onClose }: Props) {
  const t = useTexts('timesheets');
  const form = useSubmitForm({
    schema,
    defaults: range,
    onSubmit(chosen) {
      checkRange(chosen);
      onChange(chosen);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('period.choose')} submitLabel={t('period.show')} onClose={onClose}>
      <FieldRow>
        <DateField form={form} name="from" label={t('period.from')} />
        <DateField form={form} name="to" label={t('period.to')} />
      </FieldRow>
    </FormSheet>
  );
}
