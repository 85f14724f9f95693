import { unitFor } from '@keyround/core/dashboard/spans';
import { FilterBar } from '../../../components/list/FilterBar';
import { rangeInWords } from '../../../components/period/periods';
import { Screen } from '../../../components/screen/Screen';
import { QueryState } from '../../../components/states/QueryState';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useRead } from '../../../services/useRead';
import { useIsWide } from '../../../theme/useIsWide';
import { everyMinute, usePeriod } from '../usePeriod';
import { CostTrends } from './CostTrends';
import { ServiceTrends } from './ServiceTrends';
import { WorkTrends } from './WorkTrends';

export function TrendsScreen() {
  const t = useTexts('dashboard');
  const format = useFormat();
  const isWide = useIsWide();
  const { scope, chips } = usePeriod('12-weeks');
  const work = useRead('getWorkTrend', scope, everyMinute);
  const cost = useRead('getCostTrend', scope, everyMinute);
  const service = useRead('getServiceTrend', scope, everyMinute);
  return (
    <Screen
      width="full"
      title={t('trends')}
      subtitle={[rangeInWords(format, scope), t(`by.${unitFor(scope)}`)]}
      actions={isWide && chips}
      onRefresh={() => Promise.all([work.refetch(), cost.refetch(), service.refetch()])}
    >
      {!isWide && <FilterBar>{chips}</FilterBar>}
      <QueryState query={work}>
        {(workTrend) => (
          <>
            <WorkTrends {...workTrend} />
            <QueryState query={cost}>{(trend) => <CostTrends {...trend} />}</QueryState>
            <QueryState query={service}>{(trend) => <ServiceTrends {...trend} />}</QueryState>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
