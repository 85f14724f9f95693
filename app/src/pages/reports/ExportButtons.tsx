import type { ReportType } from '@keyround/core/reports/contract';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { useDevice } from '../../domain/device';
import { confirm } from '../../feedback/confirm';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { endpointOf, readWholeReport } from '../../services/reports';
import { useDownload } from '../../services/useDownload';
import { useAction } from '../../services/useWrite';
import { useSession } from '../../session/useSession';
import { useIsWide } from '../../theme/useIsWide';
import type { ReportProps } from './layouts/layout';
import { useReportPrintout } from './useReportPrintout';

/** Some eighty pages. */
const MAX_PDF_ROWS = 2000;

export function ExportButtons<Type extends ReportType>(report: ReportProps<Type>) {
  const { type, filters } = report;
  const t = useTexts('reports');
  const { number } = useFormat();
  const { api } = useSession();
  const { printer } = useDevice();
  const isWide = useIsWide();
  const download = useDownload();
  const printoutOf = useReportPrintout(report);

  const csv = useAction(() =>
    download(
      endpointOf(type),
      { ...filters, format: 'csv' },
      { name: `${type}-${filters.from}-${filters.to}.csv`, mimeType: 'text/csv' },
    ),
  );
  const pdf = useAction(async () => {
    const whole = await readWholeReport(api, type, filters, MAX_PDF_ROWS);
    if (typeof whole !== 'number') return printer.sharePdf(printoutOf(whole));
    const message = t('tooLong.message', { rows: number(whole), limit: number(MAX_PDF_ROWS) });
    if (await confirm({ title: t('tooLong.title'), message, confirmLabel: t('csv') })) csv.run();
  });

  return (
    <Row gap="small">
      <Stack fill={!isWide}>
        <Button
          label={t('csv')}
          icon={isWide ? DocumentDownload : undefined}
          variant="quiet"
          compact
          busy={csv.busy}
          onPress={() => csv.run()}
        />
      </Stack>
      <Stack fill={!isWide}>
        <Button
          label={t('pdf')}
          icon={isWide ? Printer : undefined}
          compact
          busy={pdf.busy}
          onPress={() => pdf.run()}
        />
      </Stack>
    </Row>
  );
}
