import { siteSorts } from '@keyround/core/sites/contract';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import { Chip } from '../../components/Chip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useSort } from '../../routes/useSort';
import { usePages } from '../../services/useRead';

export function SitesScreen() {
  const t = useTexts('sites');
  const common = useTexts('common');
  const format = useFormat();
  const [{ q, archived }, setFilters] = useParams<'Sites'>();
  const { order, sortable } = useSort(siteSorts);
  const sites = usePages('listSites', { q, archived, ...order });
  const create = () => go('NewSite');

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      scroll={false}
      actions={<RoundButton icon={Add} label={t('new')} variant="accent" onPress={create} />}
    >
      <PagedList
        query={sites}
        header={
          <FilterBar
            search={{
              placeholder: t('search'),
              value: q,
              onChange: (text) => setFilters({ q: text || undefined }),
            }}
          >
            <Chip
              label={t('archived')}
              selected={Boolean(archived)}
              onPress={() => setFilters({ archived: archived ? undefined : 'true' })}
            />
          </FilterBar>
        }
        row={(site) => ({
          title: site.name,
          icon: Buildings,
          meta: [format.metres(site.radius_m), site.address_note],
          pill: site.selfie_required && { label: t('selfie') },
        })}
        {...sortable}
        columns={[
          { label: common('name'), sortKey: 'name', cell: (site) => site.name },
          { label: t('addressNote'), cell: (site) => site.address_note, flex: 2 },
          { label: t('timeZone'), sortKey: 'timezone', cell: (site) => site.timezone },
          {
            label: t('radius'),
            sortKey: 'radius_m',
            cell: (site) => format.metres(site.radius_m),
            align: 'right',
          },
        ]}
        onOpen={({ id }) => go('SiteEditor', { id })}
        filtered={Boolean(q ?? archived)}
        onClearFilters={() => setFilters({ q: undefined, archived: undefined })}
        empty={{
          icon: Buildings,
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('empty.action'), onPress: create },
        }}
      />
    </Screen>
  );
}
