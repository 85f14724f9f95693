import { staffRoles } from '@keyround/core/access/roles';
import * as input from '@keyround/core/api/inputs';
import { Problem } from '@keyround/core/problems/problem';
import { MAX_DATES_AT_ONCE, rosterEndpoints } from '@keyround/core/roster/contract';
import type { ShiftTemplate } from '@keyround/core/roster/records';
import { checkRange, datesIn, type DateRange } from '@keyround/core/values/dateRange';
import { weekdayOf } from '@keyround/core/values/time';
import { z } from 'zod';
import { ChipsField } from '../../components/form/ChipsField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FormCard';
import { FormSheet } from '../../components/form/FormSheet';
import { SelectField } from '../../components/form/SelectField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { PersonField } from '../users/PersonPickers';
import { templateOption } from './templateOption';
import { useAddShifts } from './useAddShifts';

type Props = { siteId: string; templates: ShiftTemplate[]; week: DateRange; onClose: () => void };

const schema = rosterEndpoints.assignShifts.input
  .pick({ template_id: true, user_ids: true })
  .extend({ from: input.date, to: input.date, weekdays: z.array(z.int()).min(1) });

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export function AssignSheet({ siteId, templates, week, onClose }: Props) {
  const t = useTexts('roster');
  const format = useFormat();
  const addShifts = useAddShifts(siteId);
  const form = useSubmitForm({
    schema,
    defaults: { template_id: templates[0]?.id, user_ids: [], weekdays: MONDAY_TO_FRIDAY, ...week },
    async onSubmit({ template_id, user_ids, weekdays, ...range }) {
      checkRange(range, MAX_DATES_AT_ONCE);
      const dates = datesIn(range).filter((date) => weekdays.includes(weekdayOf(date)));
      if (dates.length === 0)
        throw new Problem('invalid_input', {}, { weekdays: new Problem('no_such_days') });
      if (await addShifts('assignShifts', { template_id, user_ids, dates })) onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('assign')} submitLabel={t('assign.submit')} onClose={onClose}>
      <SelectField
        form={form}
        name="template_id"
        label={t('shift')}
        options={templates.map(templateOption)}
      />
      <PersonField form={form} name="user_ids" label={t('people')} roles={staffRoles} multiple />
      <ChipsField
        form={form}
        name="weekdays"
        label={t('weekdays')}
        multiple
        options={datesIn(week).map((date) => ({
          value: weekdayOf(date),
          label: format.date(date, 'shortWeekday'),
        }))}
      />
      <FieldRow>
        <DateField form={form} name="from" label={t('from')} />
        <DateField form={form} name="to" label={t('to')} />
      </FieldRow>
    </FormSheet>
  );
}
