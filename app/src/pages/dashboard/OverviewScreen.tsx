import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Columns } from '../../components/detail/Columns';
import { FilterBar } from '../../components/list/FilterBar';
import { Screen } from '../../components/screen/Screen';
import { QueryState } from '../../components/states/QueryState';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useIsLiveDown } from '../../live/useLiveChannel';
import { go, useParams } from '../../routes/navigate';
import { useRead } from '../../services/useRead';
import { useSession } from '../../session/useSession';
import { useIsWide } from '../../theme/useIsWide';
import { useSignal } from '../../utils/signal';
import { SearchButton } from '../search/SearchButton';
import { FirstDay } from './FirstDay';
import { NeedsYou } from './NeedsYou';
import { SitesCompared } from './SitesCompared';
import { StatusBars } from './StatusBars';
import { Tiles } from './Tiles';
import { RecentWork } from './trends/WorkTrends';
import { everyMinute, usePeriod } from './usePeriod';

const CHARTS_SIDE_BY_SIDE_FROM_PT = 1200;

export function OverviewScreen() {
  const t = useTexts('dashboard');
  const reports = useTexts('reports');
  const [period] = useParams<'Overview'>();
  const format = useFormat();
  const isWide = useIsWide();
  const sideBySide = useWindowDimensions().width >= CHARTS_SIDE_BY_SIDE_FROM_PT;
  const { cache, reachable } = useSession();
  const [isLiveDown, isReachable] = [useIsLiveDown(), useSignal(reachable)];
  const { today, scope, chips } = usePeriod('30-days');
  const dashboard = useRead('getDashboard', scope, everyMinute);
  const needs = useRead('getNeeds', { site_id: scope.site_id }, everyMinute);
  const refresh = () => cache.queries.invalidateQueries();
  // One banner speaks for both, and its button mends both.
  const shownNeeds = dashboard.error && needs.data ? { ...needs, error: null } : needs;

  return (
    <Screen
      home
      width="full"
      title={t('title')}
      subtitle={[
        format.date(today, isWide ? 'long' : 'withWeekday'),
        isReachable && !isLiveDown && t('live'),
      ]}
      actions={isWide && chips}
      onRefresh={refresh}
    >
      {!isWide && (
        <FilterBar>
          <SearchButton />
          {chips}
        </FilterBar>
      )}
      <FirstDay />
      <QueryState query={dashboard.error ? { ...dashboard, refetch: refresh } : dashboard}>
        {(figures) => (
          <>
            <QueryState query={shownNeeds}>{(data) => <NeedsYou {...data} />}</QueryState>
            <Tiles figures={figures} />
            {!sideBySide && <StatusBars figures={figures} />}
            <Columns aside={sideBySide && <StatusBars figures={figures} />}>
              <RecentWork scope={scope} />
            </Columns>
            {!isWide && (
              <Button
                variant="quiet"
                icon={DocumentText}
                label={reports('title')}
                onPress={() => go('Reports', period)}
              />
            )}
            <SitesCompared scope={scope} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
