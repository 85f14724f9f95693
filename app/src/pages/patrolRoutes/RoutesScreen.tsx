import { routeSorts } from '@keyround/core/patrolRoutes/contract';
import { MINUTE_MS } from '@keyround/core/values/time';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import { Chip } from '../../components/Chip';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { useTexts } from '../../i18n/useTexts';
import { useFormat } from '../../i18n/useFormat';
import { go, useParams } from '../../routes/navigate';
import { useToggle } from '../../routes/useFilters';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { useCan } from '../../session/useSession';
import { CatalogueScreen } from '../CatalogueScreen';
import { SiteChip } from '../sites/SiteChip';
import { useScheduleWords } from './useScheduleWords';

export function RoutesScreen() {
  const t = useTexts('patrolRoutes');
  const patrols = useTexts('patrols');
  const common = useTexts('common');
  const format = useFormat();
  const schedule = useScheduleWords();
  const sites = useSites();
  const mayCreate = useCan('routes.manage');
  const [{ q, archived }] = useParams<'Routes'>();
  const onlyArchived = useToggle('archived');
  const { order, sortable } = useSort(routeSorts);
  const routes = usePages('listRoutes', { q, archived, site_id: sites.chosen?.id, ...order });

  return (
    <CatalogueScreen
      texts="patrolRoutes"
      subtitle={t('subtitle')}
      icon={Map1}
      query={routes}
      onCreate={mayCreate && (() => go('NewRoute'))}
      aboveFilters={
        <Menu>
          <MenuItem icon={Location} label={t('checkpoints')} onPress={() => go('Checkpoints')} />
        </Menu>
      }
      chips={
        <>
          <SiteChip />
          <Chip label={t('archived')} {...onlyArchived} />
        </>
      }
      row={(route) => ({
        title: route.name,
        icon: Map1,
        meta: [
          !sites.chosen && sites.nameOf(route.site_id),
          patrols('checkpointCount', { count: route.checkpoint_ids.length }),
          schedule.summary(route),
        ],
      })}
      {...sortable}
      columns={[
        { label: t('route'), sortKey: 'name', cell: (route) => route.name },
        { label: common('site'), sortKey: 'site', cell: (route) => sites.nameOf(route.site_id) },
        { label: t('schedule'), cell: schedule.summary, flex: 2 },
        { label: t('order'), cell: (route) => t(route.strict_order ? 'strict' : 'anyOrder') },
        {
          label: t('checkpoints'),
          sortKey: 'checkpoints',
          cell: (route) => route.checkpoint_ids.length,
          align: 'right',
        },
        {
          label: t('duration'),
          sortKey: 'expected_min',
          cell: (route) => format.duration(route.expected_min * MINUTE_MS),
          align: 'right',
        },
      ]}
      onOpen={({ id }) => go('Route', { id })}
    />
  );
}
