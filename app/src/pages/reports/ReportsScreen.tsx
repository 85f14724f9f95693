import { reportTypes, type ReportType } from '@keyround/core/reports/contract';
import { checkRange, type DateRange } from '@keyround/core/values/dateRange';
import type { Language } from '@keyround/core/values/language';
import { explainFailure } from '../../api/failure';
import { Banner } from '../../components/Banner';
import { FilterBar } from '../../components/list/FilterBar';
import { rangeInWords } from '../../components/period/periods';
import { Screen } from '../../components/screen/Screen';
import { Segments } from '../../components/screen/Segments';
import { Row } from '../../components/Stack';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { useParams } from '../../routes/navigate';
import type { ReportFilters } from '../../services/reports';
import { useSites } from '../../services/sites';
import { useIsWide } from '../../theme/useIsWide';
import { usePeriod } from '../dashboard/usePeriod';
import { ExportButtons } from './ExportButtons';
import type { ReportLayout, ReportProps } from './layouts/layout';
import { useAttendanceLayout } from './layouts/useAttendanceLayout';
import { useCostLayout } from './layouts/useCostLayout';
import { useIncidentLayout } from './layouts/useIncidentLayout';
import { usePatrolLayout } from './layouts/usePatrolLayout';
import { useServiceLayout } from './layouts/useServiceLayout';
import { ServiceReport, SiteChoice } from './ServiceReport';
import { TableReport } from './TableReport';

type Layouts = { [Type in ReportType]: ReportLayout<Type> };

const reportOf = <Type extends ReportType>(
  type: Type,
  layouts: Layouts,
  filters: ReportFilters,
): ReportProps<Type> => ({
  type,
  layout: layouts[type],
  filters,
});

function refusalOf(range: DateRange, language: Language) {
  try {
    checkRange(range);
    return null;
  } catch (problem) {
    return explainFailure(problem, language).message;
  }
}

export function ReportsScreen() {
  const t = useTexts('reports');
  const common = useTexts('common');
  const format = useFormat();
  const isWide = useIsWide();
  const { chosen } = useSites({ withArchived: true });
  const [params, setParams] = useParams<'Reports'>();
  const { chips, scope } = usePeriod('30-days', { withArchived: true });
  const refusal = refusalOf(scope, useLanguage());
  const layouts: Layouts = {
    attendance: useAttendanceLayout(),
    patrol: usePatrolLayout(),
    incidents: useIncidentLayout(),
    'maintenance-cost': useCostLayout(),
    service: useServiceLayout(),
  };

  const type = reportTypes.find((each) => each === params.type) ?? 'attendance';
  const report = reportOf(type, layouts, scope);
  const lacksSite = type === 'service' && !chosen;
  const isTable = type !== 'service' && !refusal;
  const exports = !refusal && !lacksSite && <ExportButtons {...report} />;
  const phoneTools = !isWide && (
    <>
      <FilterBar>{chips}</FilterBar>
      {exports}
    </>
  );

  function withoutTable() {
    if (refusal) return <Banner tone="danger" message={refusal} />;
    return lacksSite ? <SiteChoice /> : <ServiceReport {...reportOf('service', layouts, scope)} />;
  }

  return (
    <Screen
      title={t('title')}
      subtitle={[chosen?.name ?? common('allSites'), rangeInWords(format, scope)]}
      actions={isWide && exports}
      scroll={!isTable}
      width="full"
    >
      <Row gap="small" wrap>
        <Segments
          label={t('type')}
          items={reportTypes.map((key) => ({ key, label: t(`type.${key}`) }))}
          selected={type}
          onSelect={(key) => setParams({ type: key })}
        />
        {isWide && chips}
      </Row>
      {isTable ? (
        <TableReport key={type} {...report} tools={phoneTools} />
      ) : (
        <>
          {phoneTools}
          {withoutTable()}
        </>
      )}
    </Screen>
  );
}
