import type { OrderSort } from '@keyround/core/workOrders/contract';
import type { OrderSummary } from '@keyround/core/workOrders/records';
import type { Column } from '../../components/list/declaration';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useOrderWords } from './useOrderWords';

const priorityInks = { low: 'secondary', medium: 'text', high: 'warning', urgent: 'danger' } as const;

export function useOrderColumns({ withAssignee }: { withAssignee: boolean }) {
  const t = useTexts('workOrders');
  const common = useTexts('common');
  const words = useOrderWords();
  const sites = useSites();
  const columns: (Column<OrderSummary, OrderSort> | false)[] = [
    { label: t('field.title'), cell: (order) => order.title, flex: 2.4, sortKey: 'title' },
    { label: t('number'), cell: (order) => order.number || '', flex: 0.6, sortKey: 'number' },
    { label: t('asset'), sortKey: 'asset', cell: (order) => order.asset_code, flex: 0.9 },
    !sites.chosen && {
      label: common('site'),
      sortKey: 'site',
      cell: (order) => sites.nameOf(order.site_id),
      flex: 1.2,
    },
    withAssignee && {
      label: t('assignee'),
      sortKey: 'assignee',
      cell: (order) => order.assignee_name,
      flex: 1.2,
    },
    {
      label: t('priority'),
      cell: ({ priority }) => (
        <Text variant="small" color={priorityInks[priority]}>
          {t(`priority.${priority}`)}
        </Text>
      ),
      flex: 1,
      sortKey: 'priority',
    },
    { label: t('due'), cell: words.due, flex: 1.2, sortKey: 'due' },
    {
      label: t('cost'),
      cell: ({ cost }) => (Number(cost) ? words.money(cost) : ''),
      flex: 0.8,
      align: 'right',
      sortKey: 'cost',
    },
  ];
  return columns.filter((column) => column !== false);
}
