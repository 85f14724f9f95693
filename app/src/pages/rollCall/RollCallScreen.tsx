import { roles } from '@keyround/core/access/roles';
import type { PersonOnSite } from '@keyround/core/rollCall/records';
import People from 'iconsax-react-nativejs/dist/esm/People';
import { Chip } from '../../components/Chip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useTexts } from '../../i18n/useTexts';
import { useParams } from '../../routes/navigate';
import { useSearch } from '../../routes/useFilters';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { sortedBy } from '../../utils/sortedBy';
import { SiteChip } from '../sites/SiteChip';
import { CallButton } from './CallButton';
import { EvacuateButton } from './EvacuateButton';
import { PastEvacuations } from './PastEvacuations';
import { namedLike } from './people';
import { useRollWords } from './useRollWords';

const ranks = {
  name: (person: PersonOnSite) => person.name,
  role: (person: PersonOnSite) => roles.indexOf(person.role),
  last_seen: ({ last_seen }: PersonOnSite) => (last_seen ? Date.parse(last_seen.at) : 0),
  since: (person: PersonOnSite) => Date.parse(person.since),
  status: ({ overdue, claimed }: PersonOnSite) => [overdue, claimed, true].indexOf(true),
};

export function RollCallScreen() {
  const t = useTexts('rollCall');
  const common = useTexts('common');
  const { current: site, loaded } = useSites();
  const [{ view, q }, setParams] = useParams<'RollCall'>();
  const search = useSearch(t('search'));
  const { order, sortable } = useSort(Object.keys(ranks) as [keyof typeof ranks]);
  const words = useRollWords(site?.id);
  const onSite = useRead('listOnSite', site ? { id: site.id } : null);
  const people = onSite.data?.items;

  if (loaded && !site) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon={People} title={t('empty.title')} message={t('noSites.message')} />
      </Screen>
    );
  }

  const roleOf = ({ role }: PersonOnSite) => common(`role.${role}`);
  const filters = (
    <FilterBar search={view ? undefined : search}>
      <SiteChip required />
      <Chip
        label={t('onSite')}
        count={people?.length}
        selected={!view}
        onPress={() => setParams({ view: undefined })}
      />
      <Chip
        label={t('evacuations')}
        selected={Boolean(view)}
        onPress={() => setParams({ view: 'evacuations' })}
      />
    </FilterBar>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={site?.name}
      scroll={false}
      footer={site && <EvacuateButton siteId={site.id} />}
    >
      {view ? (
        <PastEvacuations siteId={site?.id} header={filters} />
      ) : (
        <PagedList
          query={{
            ...onSite,
            data: people && sortedBy(namedLike(people, q), ranks[order.sort], order.direction),
          }}
          header={filters}
          keyOf={(person) => person.user_id}
          row={(person) => ({
            title: person.name,
            avatar: person.name,
            meta: words.lastSeen(person) ?? [roleOf(person), words.presence(person)],
            pill: words.doubt(person),
            trailing: <CallButton name={person.name} phone={person.phone} />,
          })}
          {...sortable}
          columns={[
            { label: common('name'), sortKey: 'name', cell: (person) => person.name },
            { label: common('role'), sortKey: 'role', cell: roleOf },
            { label: t('lastSeen'), sortKey: 'last_seen', cell: words.lastSeen, flex: 3.5 },
            { label: t('checkedIn'), sortKey: 'since', cell: (person) => words.when(person.since) },
            { label: common('phone'), cell: (person) => person.phone, flex: 1.4 },
          ]}
          filtered={Boolean(q)}
          onClearFilters={() => setParams({ q: undefined })}
          empty={{ icon: People, title: t('empty.title'), message: t('empty.message') }}
        />
      )}
    </Screen>
  );
}
