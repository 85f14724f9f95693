import type { OrderSummary } from '@keyround/core/workOrders/records';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { useWrite } from '../../services/useWrite';
import { useAssigneeOptions } from './useAssigneeOptions';

type Props = { orders: OrderSummary[]; onAssigned?: () => void; onClose: () => void };

const sharedBy = (values: (string | null)[]) => (new Set(values).size === 1 && values[0]) || undefined;

/** Picking a person assigns the orders at once. */
export function AssignSheet({ orders, onAssigned, onClose }: Props) {
  const t = useTexts('workOrders');
  const write = useWrite();
  const siteId = sharedBy(orders.map((order) => order.site_id));
  const assigneeId = sharedBy(orders.map((order) => order.assignee_id));

  async function assign(assignee_id: string, name: string) {
    const { assigned } = await write('assignWorkOrders', { ids: orders.map(({ id }) => id), assignee_id });
    if (assigned > 0) toast.success(t('assigned', { count: assigned, name }));
    onAssigned?.();
  }

  return (
    <OptionSheet
      title={t('assignTo')}
      options={useAssigneeOptions(siteId)}
      chosen={assigneeId ? [assigneeId] : []}
      onPick={({ value, label }) => void assign(value, label).catch(toast.failure)}
      onClose={onClose}
    />
  );
}
