import { assignableRoles, priorities, type Priority } from '@keyround/core/workOrders/records';
import type { FieldValues } from 'react-hook-form';
import { ChipsField } from '../../components/form/ChipsField';
import type { FieldProps } from '../../components/form/useField';
import { ChoiceChip } from '../../components/list/ChoiceChip';
import { optionsOf } from '../../components/sheet/options';
import { useTexts } from '../../i18n/useTexts';
import { PersonField } from '../users/PersonPickers';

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

export function AssigneeField<Values extends FieldValues>(field: Props<Values> & { siteId?: string }) {
  const t = useTexts('workOrders');
  return (
    <PersonField
      optional
      {...field}
      label={t('assignee')}
      placeholder={t('nobody')}
      roles={assignableRoles}
    />
  );
}
