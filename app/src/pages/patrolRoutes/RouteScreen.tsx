import type { PatrolRoute } from '@keyround/core/patrolRoutes/contract';
import { MINUTE_MS } from '@keyround/core/values/time';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { Columns } from '../../components/detail/Columns';
import { Fact } from '../../components/detail/Fact';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { ListRow } from '../../components/list/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { QueryState } from '../../components/states/QueryState';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { useWrite } from '../../services/useWrite';
import { useCan } from '../../session/useSession';
import { ArchiveItem } from '../ArchiveItem';
import { RouteMap } from './RouteMap';
import { useScheduleWords } from './useScheduleWords';

export function RouteScreen() {
  const t = useTexts('patrolRoutes');
  const [{ id }] = useParams<'Route'>();
  const route = useRead('getRoute', { id });
  const mayEdit = useCan('routes.manage');
  return (
    <Screen
      title={t('route')}
      subtitle={useSites().nameOf(route.data?.site_id)}
      width="wide"
      onRefresh={route.refetch}
      actions={
        mayEdit && <RoundButton icon={Edit2} label={t('edit')} onPress={() => go('RouteEditor', { id })} />
      }
    >
      <QueryState query={route}>{(loaded) => <RouteDetail route={loaded} mayEdit={mayEdit} />}</QueryState>
    </Screen>
  );
}

function RouteDetail({ route, mayEdit }: { route: PatrolRoute; mayEdit: boolean }) {
  const t = useTexts('patrolRoutes');
  const patrols = useTexts('patrols');
  const format = useFormat();
  const schedule = useScheduleWords();
  const write = useWrite();
  const duration = [route.expected_min, route.tolerance_min].map((min) => format.duration(min * MINUTE_MS));

  const stops = route.checkpoints.map(({ id, name, instruction }, index) => (
    <ListRow
      key={id}
      icon={Location}
      title={`${index + 1}. ${name}`}
      meta={instruction}
      onPress={() => go('Checkpoint', { id })}
    />
  ));

  const menu = (
    <Menu>
      <MenuItem icon={Clock} label={t('history')} onPress={() => go('Patrols', { route_id: route.id })} />
      {!route.archived && (
        <MenuItem icon={Routing} label={t('walk')} onPress={() => go('MyPatrols', { route_id: route.id })} />
      )}
      {mayEdit && (
        <ArchiveItem
          texts="patrolRoutes"
          record={route}
          save={(archived) => write('editRoute', { id: route.id, archived })}
        />
      )}
    </Menu>
  );

  return (
    <Columns
      aside={
        <>
          {stops}
          {menu}
        </>
      }
    >
      <SummaryCard
        icon={Map1}
        title={route.name}
        meta={[
          patrols('checkpointCount', { count: stops.length }),
          t(route.strict_order ? 'strict' : 'anyOrder'),
        ]}
        pill={route.archived && { label: t('isArchived') }}
      >
        <RouteMap stops={route.checkpoints} />
        <Fact icon={Timer1} label={t('duration')} value={duration.join(' + ')} />
        <Fact icon={Clock} label={t('times')} value={route.times.join(', ') || t('onDemand')} />
        <Fact
          icon={Calendar}
          label={t('weekdays')}
          value={route.times.length > 0 && schedule.days(route.weekdays)}
        />
      </SummaryCard>
    </Columns>
  );
}
