import { priorities, type Priority } from '@keyround/core/workOrders/records';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ChipsField } from '../../components/form/ChipsField';
import { SelectField } from '../../components/form/SelectField';
import type { FieldProps } from '../../components/form/useField';
import { ChoiceChip } from '../../components/list/ChoiceChip';
import { optionsOf } from '../../components/sheet/options';
import { useTexts } from '../../i18n/useTexts';
import { useAssigneeOptions } from './useAssigneeOptions';

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'>;
type ChipProps = { value: Priority | undefined; onChange: (priority: Priority | undefined) => void };

function usePriorityChoice() {
  const t = useTexts('workOrders');
  return { label: t('priority'), options: optionsOf(priorities, (priority) => t(`priority.${priority}`)) };
}

export function PriorityField<Values extends FieldValues>(field: Props<Values>) {
  return <ChipsField {...field} {...usePriorityChoice()} />;
}

export function PriorityChip(chip: ChipProps) {
  return <ChoiceChip {...chip} {...usePriorityChoice()} />;
}

export function AssigneeField<Values extends FieldValues>({
  siteId,
  ...field
}: Props<Values> & { siteId?: string }) {
  const t = useTexts('workOrders');
  const options = useAssigneeOptions(siteId, useWatch({ control: field.form.control, name: field.name }));
  return (
    <SelectField optional {...field} label={t('assignee')} placeholder={t('nobody')} options={options} />
  );
}
