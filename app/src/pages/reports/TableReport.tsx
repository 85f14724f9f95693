import type { ReportType } from '@keyround/core/reports/contract';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import type { ReactNode } from 'react';
import { PagedList } from '../../components/list/PagedList';
import { Stack } from '../../components/Stack';
import { useTexts } from '../../i18n/useTexts';
import { useReport } from '../../services/reports';
import { Figures } from './Figures';
import type { ReportProps } from './layouts/layout';

type Props<Type extends ReportType> = ReportProps<Type> & { tools: ReactNode };

export function TableReport<Type extends ReportType>({ type, layout, filters, tools }: Props<Type>) {
  const t = useTexts('reports');
  const report = useReport(type, filters);
  return (
    <PagedList
      query={report}
      header={
        <Stack>
          {tools}
          {report.data && <Figures figures={layout.figures(report.data.totals)} />}
        </Stack>
      }
      row={layout.card}
      columns={layout.columns.filter((column) => !column.paperOnly)}
      onOpen={layout.open}
      empty={{ icon: DocumentText, title: t('empty.title'), message: t(`empty.${type}`) }}
    />
  );
}
