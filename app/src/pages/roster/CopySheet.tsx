import { rosterEndpoints } from '@keyround/core/roster/contract';
import type { ShiftTemplate } from '@keyround/core/roster/records';
import type { DateRange } from '@keyround/core/values/dateRange';
import { FormSheet } from '../../components/form/FormSheet';
import { SelectField } from '../../components/form/SelectField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { rangeInWords, stepped } from '../../components/period/periods';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { templateOption } from './templateOption';
import { useAddShifts } from './useAddShifts';

type Props = {
  siteId: string;
  templates: ShiftTemplate[];
  week: DateRange;
  onCopied: (to: DateRange) => void;
  onClose: () => void;
};

const schema = rosterEndpoints.copyRosterWeek.input.pick({ template_id: true });

export function CopySheet({ siteId, templates, week, onCopied, onClose }: Props) {
  const t = useTexts('roster');
  const format = useFormat();
  const addShifts = useAddShifts(siteId);
  const next = stepped(week, 1);
  const form = useSubmitForm({
    schema,
    defaults: {},
    async onSubmit({ template_id }) {
      if (!(await addShifts('copyRosterWeek', { site_id: siteId, from: week.from, template_id }))) return;
      onClose();
      onCopied(next);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('copy.title')}
      message={t('copy.message', { week: rangeInWords(format, next) })}
      submitLabel={t('copy.title')}
      onClose={onClose}
    >
      <SelectField
        form={form}
        name="template_id"
        label={t('shift')}
        placeholder={t('copy.all')}
        options={templates.map(templateOption)}
        optional
      />
    </FormSheet>
  );
}
