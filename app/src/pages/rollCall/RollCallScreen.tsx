import type { PersonOnSite } from '@keyround/core/rollCall/records';
import People from 'iconsax-react-nativejs/dist/esm/People';
import { Chip } from '../../components/Chip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useTexts } from '../../i18n/useTexts';
import { useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { SiteChip } from '../sites/SiteChip';
import { CallButton } from './CallButton';
import { EvacuateButton } from './EvacuateButton';
import { PastEvacuations } from './PastEvacuations';
import { namedLike } from './people';
import { useRollWords } from './useRollWords';

export function RollCallScreen() {
  const t = useTexts('rollCall');
  const common = useTexts('common');
  const { current: site, loaded } = useSites();
  const [{ view, q }, setParams] = useParams<'RollCall'>();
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
  const search = {
    placeholder: t('search'),
    value: q,
    onChange: (text: string) => setParams({ q: text || undefined }),
  };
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
          query={{ ...onSite, data: people && namedLike(people, q) }}
          header={filters}
          keyOf={(person) => person.user_id}
          row={(person) => ({
            title: person.name,
            avatar: person.name,
            meta: [roleOf(person), words.lastSeen(person) ?? words.presence(person)],
            pill: words.doubt(person),
            trailing: <CallButton name={person.name} phone={person.phone} />,
          })}
          columns={[
            { label: common('name'), cell: (person) => person.name },
            { label: common('role'), cell: roleOf },
            { label: t('lastSeen'), cell: words.lastSeen, flex: 3.5 },
            { label: t('checkedIn'), cell: (person) => words.when(person.since) },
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
