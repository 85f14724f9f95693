import type { Run } from '@keyround/core/patrols/contract';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Columns } from '../../components/detail/Columns';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { Screen } from '../../components/screen/Screen';
import { QueryState } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { useNewsSeen } from '../inbox/useNewsSeen';
import { RunIncidents } from '../incidents/RunIncidents';
import { RunMap } from './RunMap';
import { RunSummary } from './RunSummary';
import { RunTimeline } from './RunTimeline';
import { Suspicion } from './Suspicion';

/** A run as evidence. */
export function RunScreen() {
  const t = useTexts('patrols');
  const [{ id }] = useParams<'PatrolRun'>();
  useNewsSeen(id);
  const run = useRead('getRun', { id });
  return (
    <Screen
      title={t('run')}
      subtitle={useSites().nameOf(run.data?.site_id)}
      width="wide"
      onRefresh={run.refetch}
    >
      <QueryState query={run}>{(loaded) => <RunDetail run={loaded} />}</QueryState>
    </Screen>
  );
}

function RunDetail({ run }: { run: Run }) {
  const t = useTexts('patrols');
  const routeLabel = useTexts('patrolRoutes')('route');
  const aside = (
    <>
      <Card title={t('timeline')}>
        <RunTimeline run={run} />
      </Card>
      <Menu>
        <MenuItem
          icon={Map1}
          label={routeLabel}
          value={run.route_name}
          onPress={() => go('Route', { id: run.route_id })}
        />
      </Menu>
    </>
  );
  return (
    <Columns aside={aside}>
      <RunSummary run={run} />
      <Suspicion run={run} />
      {run.unverified && <Banner tone="neutral" message={t('unverified')} />}
      <Card>
        <RunMap run={run} />
      </Card>
      <RunIncidents runId={run.id} />
    </Columns>
  );
}
