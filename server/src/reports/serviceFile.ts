import type { ReportRow, ReportTotals } from '@keyround/core/reports/contract';
import { csvDownload } from '../platform/csv/csvDownload';
import { csvName, siteCells, type ReportScope } from './report';

type Order = Omit<ReportRow<'service'>, 'site_name'>;
type Line = { section: string; item: string; value?: number | null; order?: Order };

function figureLines(totals: ReportTotals<'service'>) {
  const { hours, patrols, incidents, ratings } = totals;
  const { due, extra, suspect, unverified } = patrols;
  const sections: Record<string, Record<string, number | null>> = {
    hours: { covered: hours.covered_min / 60, rostered: hours.rostered_min / 60 },
    patrols: {
      percent_completed: totals.patrol_completion,
      due,
      ...patrols.by_status,
      extra,
      suspect,
      unverified,
    },
    incidents: { reported: incidents.rows },
    incidents_by_category: incidents.by_category,
    incidents_by_severity: incidents.by_severity,
    preventive_work: { percent_on_time: totals.pm_compliance, ...totals.pm_orders },
    requests: totals.requests,
    ratings: { given: ratings.given, mean: ratings.mean },
    work_orders: { finished: totals.rows, minutes_to_complete: totals.minutes_to_complete },
  };
  return Object.entries(sections).flatMap(([section, figures]) =>
    Object.entries(figures).map(([item, value]): Line => ({ section, item, value })),
  );
}

const titleOf = ({ title, source, request_category }: Order) =>
  title ??
  (source === 'request'
    ? ['Occupant’s request', request_category].filter(Boolean).join(': ')
    : 'Reported fault');

/** A line for each figure, then one for each work order. */
export function serviceFile(
  scope: ReportScope,
  totals: ReportTotals<'service'>,
  orders: AsyncIterable<Order>,
) {
  const site = siteCells(scope);
  async function* lines(): AsyncIterable<Line> {
    yield* figureLines(totals);
    for await (const order of orders) yield { section: 'finished_work', item: titleOf(order), order };
  }
  return csvDownload(
    csvName('service', scope),
    [
      { header: 'Site', text: () => scope.sites[0]?.name },
      { header: 'Section', text: ({ section }) => section },
      { header: 'Item', text: ({ item }) => item },
      { header: 'Value', number: ({ value }) => value && Number(value.toFixed(2)) },
      { header: 'Work order', number: ({ order }) => order?.number },
      { header: 'Asset', text: ({ order }) => order?.asset_name },
      { header: 'Completed', text: ({ order }) => order && site.time(order, order.completed_at) },
    ],
    lines(),
  );
}
