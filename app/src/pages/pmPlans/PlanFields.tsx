import type { pmPlanEndpoints } from '@keyround/core/pmPlans/contract';
import { intervalUnits } from '@keyround/core/pmPlans/schedule';
import type { ReactNode } from 'react';
import { ChipsField } from '../../components/form/ChipsField';
import { DateField } from '../../components/form/DateField';
import { FormCard } from '../../components/form/FormCard';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import type { FormFor } from '../../components/form/useSubmitForm';
import { optionsOf } from '../../components/sheet/options';
import { Stack } from '../../components/Stack';
import { useTexts } from '../../i18n/useTexts';
import { ChecklistField } from '../workOrders/checklist/ChecklistField';
import { AssigneeField, PriorityField } from '../workOrders/fields';

export type PlanFormProps = { form: FormFor<typeof pmPlanEndpoints.applyPmPlan.input>; siteId?: string };

export function PlanFields({ form, siteId, children }: PlanFormProps & { children?: ReactNode }) {
  const t = useTexts('pmPlans');
  return (
    <Stack>
      <FormCard>
        <TextField form={form} name="task" kind="multiline" label={t('task')} hint={t('task.hint')} />
        {children}
      </FormCard>
      <FormCard title={t('schedule')}>
        <NumberField form={form} name="interval_count" label={t('intervalCount')} />
        <ChipsField
          form={form}
          name="interval_unit"
          label={t('intervalUnit')}
          options={optionsOf(intervalUnits, (unit) => t(`unit.${unit}`))}
        />
        <DateField form={form} name="next_due" label={t('nextDue')} />
      </FormCard>
      <FormCard title={t('eachOrder')}>
        <AssigneeField form={form} name="assignee_id" siteId={siteId} />
        <PriorityField form={form} name="priority" />
      </FormCard>
      <ChecklistField form={form} name="checklist" />
    </Stack>
  );
}
