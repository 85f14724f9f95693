import { can } from '@keyround/core/access/permissions';
import { routeSorts } from '@keyround/core/patrolRoutes/contract';
import { MINUTE_MS } from '@keyround/core/values/time';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import { Chip } from '../../components/Chip';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/useTexts';
import { useFormat } from '../../i18n/useFormat';
import { go, useParams } from '../../routes/navigate';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { useMember } from '../../session/useSession';
import { SiteChip } from '../sites/SiteChip';
import { useScheduleWords } from './useScheduleWords';

export function RoutesScreen() {
  const t = useTexts('patrolRoutes');
  const patrols = useTexts('patrols');
  const common = useTexts('common');
  const format = useFormat();
  const schedule = useScheduleWords();
  const sites = useSites();
  const mayCreate = can(useMember().role, 'routes.manage');
  const [{ q, archived }, setFilters] = useParams<'Routes'>();
  const { order, sortable } = useSort(routeSorts);
  const routes = usePages('listRoutes', { q, archived, site_id: sites.chosen?.id, ...order });
  const create = () => go('NewRoute');

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      scroll={false}
      actions={mayCreate && <RoundButton icon={Add} label={t('new')} variant="accent" onPress={create} />}
    >
      <PagedList
        query={routes}
        header={
          <>
            <Menu>
              <MenuItem icon={Location} label={t('checkpoints')} onPress={() => go('Checkpoints')} />
            </Menu>
            <FilterBar
              search={{
                placeholder: t('search'),
                value: q,
                onChange: (text) => setFilters({ q: text || undefined }),
              }}
            >
              <SiteChip />
              <Chip
                label={t('archived')}
                selected={Boolean(archived)}
                onPress={() => setFilters({ archived: archived ? undefined : 'true' })}
              />
            </FilterBar>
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
        filtered={Boolean(q ?? archived)}
        onClearFilters={() => setFilters({ q: undefined, archived: undefined })}
        empty={{
          icon: Map1,
          title: t('empty.title'),
          message: t('empty.message'),
          action: mayCreate && { label: t('empty.action'), onPress: create },
        }}
      />
    </Screen>
  );
}
