import { reportSorts, type ReportType } from '@keyround/core/reports/contract';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { PagedList } from '../../components/list/PagedList';
import { Stack } from '../../components/Stack';
import { useTexts } from '../../i18n/useTexts';
import { useSort } from '../../routes/useSort';
import { useReport } from '../../services/reports';
import { Figures } from './Figures';
import type { ReportProps } from './layouts/layout';

type Props<Type extends ReportType> = ReportProps<Type> & { tools: ReactNode };

/** In a narrower window so many columns would break their words, so the rows stay cards. */
const TABLE_FROM_PT = 1260;

export function TableReport<Type extends ReportType>({ type, layout, filters, tools }: Props<Type>) {
  const t = useTexts('reports');
  const { order, sortable } = useSort<string>(reportSorts[type]);
  const report = useReport(type, filters, order);
  const hasRoom = useWindowDimensions().width >= TABLE_FROM_PT;
  return (
    <PagedList
      query={report}
      header={
        <Stack>
          {tools}
          {report.data && (
            <Figures figures={layout.figures(report.data.totals)} wideColumns={hasRoom ? 6 : 3} />
          )}
        </Stack>
      }
      row={layout.card}
      {...sortable}
      columns={hasRoom ? layout.columns.filter((column) => !column.paperOnly) : undefined}
      onOpen={layout.open}
      empty={{ icon: DocumentText, title: t('empty.title'), message: t(`empty.${type}`) }}
    />
  );
}
