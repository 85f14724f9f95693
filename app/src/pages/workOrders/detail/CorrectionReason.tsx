import type { WorkOrder } from '@keyround/core/workOrders/records';
import { isClosed } from '@keyround/core/workOrders/transitions';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '../../../components/form/TextField';
import type { FieldProps } from '../../../components/form/useField';
import { useTexts } from '../../../i18n/useTexts';

type Props<Values extends FieldValues> = Pick<FieldProps<Values>, 'form' | 'name'> & { order: WorkOrder };

/** Asked for only once the order is closed. */
export function CorrectionReason<Values extends FieldValues>({ order, ...field }: Props<Values>) {
  const t = useTexts('workOrders');
  return isClosed(order.status) && <TextField {...field} label={t('correctionReason')} />;
}
