import type { ReportRow } from '@keyround/core/reports/contract';
import { go } from '../../../routes/navigate';
import { useMember } from '../../../session/useSession';
import { useReportWords, type ReportLayout } from './layout';

type Order = ReportRow<'maintenance-cost'>;

export function useCostLayout(): ReportLayout<'maintenance-cost'> {
  const { t, format, dateOf, site, siteColumn, count } = useReportWords();
  const { currency } = useMember().organization;
  const money = (amount: string) => format.money(amount, currency);
  const finished = (order: Order) => dateOf(order, order.completed_at);

  function summed(
    label: string,
    field: 'labour_hours' | 'labour_cost' | 'parts_cost' | 'cost',
    inWords = money,
  ) {
    const figure = (amounts: Pick<Order, typeof field>) => inWords(amounts[field]);
    return { label, sortKey: field, cell: figure, total: figure, flex: 1.1, align: 'right' } as const;
  }

  return {
    figures: (totals) => [
      { label: t('totalCost'), value: money(totals.cost) },
      {
        label: t('labour'),
        value: money(totals.labour_cost),
        note: `${format.number(totals.labour_hours)} h`,
      },
      { label: t('parts'), value: money(totals.parts_cost) },
      count(t('ordersFinished'), totals.rows),
      { label: t('cancelledCost'), value: money(totals.cancelled_cost), note: t('apart') },
      { label: t('openCost'), value: money(totals.open_cost), note: t('apart') },
    ],
    columns: [
      { label: t('order'), sortKey: 'number', cell: ({ number, title }) => `#${number} ${title}`, flex: 3.2 },
      { label: t('finished'), sortKey: 'time', cell: finished, flex: 1.2 },
      ...siteColumn,
      { label: t('asset'), cell: (order) => order.asset_name, flex: 1.8 },
      { ...summed(t('hours'), 'labour_hours', format.number), flex: 0.8 },
      summed(t('labour'), 'labour_cost'),
      summed(t('parts'), 'parts_cost'),
      summed(t('cost'), 'cost'),
    ],
    card: (order) => ({
      title: order.title,
      meta: [money(order.cost), `#${order.number}`, finished(order), order.asset_name, site(order)],
    }),
    open: ({ id }) => go('WorkOrder', { id }),
  };
}
