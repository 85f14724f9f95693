import type { ReportRow, ReportSort, ReportTotals, ReportType } from '@keyround/core/reports/contract';
import type { Instant } from '@keyround/core/values/time';
import type { RowContent } from '../../../components/list/ListRow';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import type { Block } from '../../../print/blocks';
import type { ReportFilters } from '../../../services/reports';
import { useSites } from '../../../services/sites';

export interface Figure {
  label: string;
  value: string;
  note?: string | false;
}

interface ReportColumn<Row, Totals, SortKey> {
  label: string;
  sortKey?: SortKey;
  cell: (row: Row) => string | null;
  flex: number;
  align?: 'right';
  /** Its figure in the last line of a printed table. */
  total?: (totals: Totals) => string;
  /** Left off the screen, where a pill or the record itself shows it. */
  paperOnly?: boolean;
}

/** How one report reads, on the screen and on paper. */
export interface ReportLayout<Type extends ReportType> {
  figures: (totals: ReportTotals<Type>) => Figure[];
  columns: ReportColumn<ReportRow<Type>, ReportTotals<Type>, ReportSort<Type>>[];
  card: (row: ReportRow<Type>) => RowContent;
  open: (row: ReportRow<Type>) => void;
  /** What is printed between the figures and the table. */
  printed?: (totals: ReportTotals<Type>) => (Block | false)[];
}

export type ReportProps<Type extends ReportType> = {
  type: Type;
  layout: ReportLayout<Type>;
  filters: ReportFilters;
};

export const NO_FIGURE = '–';

type AtSite = { site_id: string; site_name: string };

/** What all layouts word alike. */
export function useReportWords() {
  const t = useTexts('reports');
  const common = useTexts('common');
  const format = useFormat();
  const { chosen, zoneOf } = useSites({ withArchived: true });
  const partOfWhole = (part: number, whole: number) =>
    common('partOfWhole', { part: format.number(part, 1), whole: format.number(whole, 1) });
  return {
    t,
    common,
    format,
    partOfWhole,
    time: (row: AtSite, at: Instant | null) => at && format.time(at, zoneOf(row.site_id)),
    dateTime: (row: AtSite, at: Instant) => format.dateTime(at, zoneOf(row.site_id)),
    dateOf: (row: AtSite, at: Instant) => format.dateOf(at, zoneOf(row.site_id)),
    /** Rows name their site only where there may be several. */
    site: (row: AtSite) => !chosen && row.site_name,
    siteColumn: chosen
      ? []
      : [
          {
            label: common('site'),
            sortKey: 'site' as const,
            cell: (row: AtSite) => row.site_name,
            flex: 1.3,
          },
        ],
    count: (label: string, value: number, note?: string | false): Figure => ({
      label,
      value: format.number(value, 2),
      note,
    }),
    share: (label: string, part: number, whole: number): Figure =>
      whole > 0
        ? { label, value: format.percent(part / whole), note: partOfWhole(part, whole) }
        : { label, value: NO_FIGURE, note: t('nothingDue') },
  };
}
