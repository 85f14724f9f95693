import type { ReportRow, ReportTotals } from '@keyround/core/reports/contract';
import { DAY_MS, MINUTE_MS } from '@keyround/core/values/time';
import { heading, text } from '../../../print/blocks';
import { breakdowns, shareColumns } from '../../../print/charts';
import { go } from '../../../routes/navigate';
import { joinMeta } from '../../../utils/joinMeta';
import { useRequestWords } from '../../requests/useRequestWords';
import { NO_FIGURE, useReportWords, type ReportLayout } from './layout';
import { useServiceCharts } from './useServiceCharts';

type Order = ReportRow<'service'>;
type Totals = ReportTotals<'service'>;

export function useServiceLayout(): ReportLayout<'service'> {
  const { t, format, dateOf, count, share, partOfWhole } = useReportWords();
  const { category } = useRequestWords();
  const chartsOf = useServiceCharts();

  function timeTaken(minutes: number | null) {
    if (minutes === null) return NO_FIGURE;
    const ms = minutes * MINUTE_MS;
    return ms < 2 * DAY_MS ? format.duration(ms) : t('inDays', { days: format.number(ms / DAY_MS, 1) });
  }

  function figures(totals: Totals) {
    const { hours, patrols, pm_orders, incidents, requests, ratings } = totals;
    const serious = incidents.by_severity.high + incidents.by_severity.critical;
    const ofRequests = (step: 'answered' | 'resolved') =>
      requests.received > 0
        ? t(step, { part: format.number(requests[step]), whole: format.number(requests.received) })
        : t('noRequests');
    return [
      {
        ...share(t('hoursCovered'), hours.covered_min, hours.rostered_min),
        note:
          hours.rostered_min > 0
            ? `${partOfWhole(hours.covered_min / 60, hours.rostered_min / 60)} h`
            : t('noShifts'),
      },
      share(t('roundsCompleted'), patrols.by_status.completed, patrols.due),
      share(t('pmOnTime'), pm_orders.on_time, pm_orders.due),
      count(t('incidentsReported'), incidents.rows, t('seriousCount', { total: format.number(serious) })),
      count(
        t('ordersFinished'),
        totals.rows,
        totals.rows > 0 && t('eachIn', { time: timeTaken(totals.minutes_to_complete) }),
      ),
      { label: t('toAnswer'), value: timeTaken(requests.minutes_to_answer), note: ofRequests('answered') },
      { label: t('toResolve'), value: timeTaken(requests.minutes_to_resolve), note: ofRequests('resolved') },
      ratings.mean === null
        ? { label: t('rating'), value: NO_FIGURE, note: t('noRatings') }
        : {
            label: t('rating'),
            value: partOfWhole(ratings.mean, ratings.by_stars.length),
            note: t('ratingCount', { count: ratings.given }),
          },
    ];
  }

  function printed(totals: Totals) {
    const { trends, wholes, roundsApart } = chartsOf(totals);
    const columnsOf = (shares: (number | null)[]) =>
      totals.spans.map(({ from }, index) => ({
        label: format.date(from, totals.unit === 'month' ? 'shortMonth' : 'short'),
        figure: shares[index] == null ? NO_FIGURE : format.percent(shares[index]),
        share: shares[index] ?? 0,
      }));
    return [
      ...trends.map(({ title, shares }) =>
        shareColumns(joinMeta([title, t(`by.${totals.unit}`)]), columnsOf(shares)),
      ),
      breakdowns(wholes, format.number),
      roundsApart !== false && text(roundsApart, 'footnote'),
      heading(t('workFinished')),
    ];
  }

  const titleOf = ({ title, source, request_category }: Order) =>
    title ??
    joinMeta([
      t(source === 'request' ? 'fromRequest' : 'fromIncident'),
      request_category && category(request_category).label,
    ]);
  const kind = (order: Order) => t(order.source === 'pm' ? 'preventive' : 'corrective');
  const finished = (order: Order) => dateOf(order, order.completed_at);

  return {
    figures,
    printed,
    columns: [
      { label: t('order'), cell: (order) => `#${order.number} ${titleOf(order)}`, flex: 3.6 },
      { label: t('asset'), cell: (order) => order.asset_name, flex: 2 },
      { label: t('kind'), cell: kind, flex: 1 },
      { label: t('finished'), cell: finished, flex: 1.1, align: 'right' },
    ],
    card: (order) => ({ title: titleOf(order), meta: [finished(order), kind(order), order.asset_name] }),
    open: ({ id }) => go('WorkOrder', { id }),
  };
}
