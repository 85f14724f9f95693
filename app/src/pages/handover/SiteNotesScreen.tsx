import type { Site } from '@keyround/core/sites/contract';
import Book1 from 'iconsax-react-nativejs/dist/esm/Book1';
import { ChoiceChip } from '../../components/list/ChoiceChip';
import { FilterBar } from '../../components/list/FilterBar';
import { ListRow } from '../../components/list/ListRow';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryState } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { useKept } from '../../outbox/useOutbox';
import { useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useCan } from '../../session/useSession';
import { Happenings } from './Happenings';
import { LeaveNote } from './LeaveNote';
import { ManagedNotes } from './ManagedNotes';
import { NotesToRead } from './NoteCard';
import { useHandover } from './useHandover';

export function SiteNotesScreen() {
  const t = useTexts('handover');
  const manages = useCan('attendance.manage');
  const sites = useKept('getMySites');
  const { active, current } = useSites();
  const [{ site_id }] = useParams<'SiteNotes'>();
  if (current)
    return manages ? (
      <ManagedNotes site={current} />
    ) : (
      <KeptNotes site={active.find(({ id }) => id === site_id) ?? current} />
    );
  return (
    <Screen title={t('title')}>
      <QueryState query={sites}>
        {() => <EmptyState icon={Book1} title={t('noSite.title')} message={t('noSite.message')} />}
      </QueryState>
    </Screen>
  );
}

function KeptNotes({ site }: { site: Site }) {
  const t = useTexts('handover');
  const common = useTexts('common');
  const { active } = useSites();
  const [, setParams] = useParams<'SiteNotes'>();
  const { query, standing, handedOver, happenings } = useHandover(site.id);
  return (
    <Screen title={t('title')} subtitle={site.name} onRefresh={query.refetch}>
      {active.length > 1 && (
        <FilterBar>
          <ChoiceChip
            required
            label={common('site')}
            value={site.id}
            options={active.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={(site_id) => setParams({ site_id })}
          />
        </FilterBar>
      )}
      <QueryState query={query}>
        {() => (
          <>
            <NotesToRead title={t('handedOver')} notes={handedOver}>
              <LeaveNote siteId={site.id} />
            </NotesToRead>
            <NotesToRead title={t('standing')} notes={standing}>
              {standing.length === 0 && (
                <ListRow
                  icon={Book1}
                  tone="neutral"
                  title={t('standing.empty')}
                  meta={t('standing.empty.staff')}
                />
              )}
            </NotesToRead>
            <Happenings happenings={happenings} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
