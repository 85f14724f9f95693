import type { ReportType } from '@keyround/core/reports/contract';
import { rangeInWords } from '../../components/period/periods';
import { useDevice } from '../../domain/device';
import { heading, table, text } from '../../print/blocks';
import { figureTiles } from '../../print/charts';
import { printDocument } from '../../print/document';
import { usualPaper } from '../../print/pages';
import type { ReportData } from '../../services/reports';
import { useSites } from '../../services/sites';
import { useMember } from '../../session/useSession';
import { joinMeta } from '../../utils/joinMeta';
import { useReportWords, type ReportProps } from './layouts/layout';

export function useReportPrintout<Type extends ReportType>({ type, layout, filters }: ReportProps<Type>) {
  const { t, common, format } = useReportWords();
  const { clock, region } = useDevice();
  const { organization } = useMember();
  const { byId, zoneOf } = useSites();
  const site = byId(filters.site_id);
  const kind: ReportType = type;
  // The owner's report is read like a letter, and the others are wide tables.
  const landscape = kind !== 'service';

  return ({ totals, items }: ReportData<Type>) => {
    const { columns } = layout;
    const lastLine = columns.map(({ total }, index) => (index === 0 ? t('total') : (total?.(totals) ?? '')));
    const rows = table({
      columns,
      rows: items.map((item) => columns.map(({ cell }) => cell(item) ?? '')),
      totals: columns.some(({ total }) => total) ? lastLine : undefined,
    });
    const scope = joinMeta([site?.name ?? common('allSites'), rangeInWords(format, filters)]);
    const stamp = joinMeta([
      t('prepared', { when: format.dateTime(clock.now(), zoneOf(site?.id)) }),
      site ? t('zone', { zone: site.timezone }) : t('ownZones'),
    ]);
    return printDocument({
      name: [t(`title.${kind}`), site?.name, filters.from, filters.to].filter(Boolean).join(' '),
      paper: usualPaper(region().locale),
      landscape,
      organization: organization.name,
      title: t(`title.${kind}`),
      subtitle: `${scope}\n${stamp}`,
      runningTitle: joinMeta([t(`title.${kind}`), scope]),
      blocks: [
        figureTiles(layout.figures(totals), landscape ? 6 : 4),
        ...(layout.printed?.(totals) ?? []),
        items.length > 0 ? rows : text(t('empty.title')),
        heading(t('method')),
        text(t(`method.${kind}`), 'footnote'),
      ],
    });
  };
}
