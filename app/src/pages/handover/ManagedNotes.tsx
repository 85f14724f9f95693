import type { ManagedNote } from '@keyround/core/handover/contract';
import type { Site } from '@keyround/core/sites/contract';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Book1 from 'iconsax-react-nativejs/dist/esm/Book1';
import NoteText from 'iconsax-react-nativejs/dist/esm/NoteText';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { Columns } from '../../components/detail/Columns';
import { FilterBar } from '../../components/list/FilterBar';
import { LoadMore } from '../../components/list/LoadMore';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { EmptyState, type EmptyStateProps } from '../../components/states/EmptyState';
import { QueryState } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { useSave } from '../../services/useWrite';
import { useSession } from '../../session/useSession';
import { SiteChip } from '../sites/SiteChip';
import { ManagedNoteCard } from './ManagedNoteCard';
import { NoteEditor } from './NoteEditor';

const PAGE_NOTES = 20;

/** A site's notes as its managers see them: with who has read each. */
export function ManagedNotes({ site }: { site: Site }) {
  const t = useTexts('handover');
  const { cache } = useSession();
  const { active } = useSites();
  const [editing, setEditing] = useState<{ note?: ManagedNote }>();
  const create = () => setEditing({});
  return (
    <Screen
      title={t('title')}
      subtitle={site.name}
      width="wide"
      onRefresh={() => cache.refresh(['site_note'])}
      actions={<RoundButton icon={Add} label={t('standing.new')} variant="accent" onPress={create} />}
    >
      {active.length > 1 && (
        <FilterBar>
          <SiteChip required />
        </FilterBar>
      )}
      <Columns
        key={site.id}
        aside={
          <Section title={t('handedOver')}>
            <NoteList
              site={site}
              kind="handover"
              empty={{ icon: NoteText, title: t('handedOver.empty'), message: t('handedOver.empty.message') }}
            />
          </Section>
        }
      >
        <Section title={t('standing')}>
          <NoteList
            site={site}
            kind="standing"
            onEdit={(note) => setEditing({ note })}
            empty={{
              icon: Book1,
              title: t('standing.empty'),
              message: t('standing.empty.manager'),
              action: { label: t('standing.first'), onPress: create },
            }}
          />
        </Section>
      </Columns>
      {editing && <StandingEditor site={site} note={editing.note} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

type ListProps = {
  site: Site;
  kind: ManagedNote['kind'];
  empty: EmptyStateProps;
  onEdit?: (note: ManagedNote) => void;
};

function NoteList({ site, kind, empty, onEdit }: ListProps) {
  const query = usePages('listSiteNotes', { site_id: site.id, kind, limit: PAGE_NOTES });
  return (
    <>
      <QueryState query={query}>
        {(notes) => notes.map((note) => <ManagedNoteCard key={note.id} note={note} onEdit={onEdit} />)}
      </QueryState>
      {query.data?.length === 0 && (
        <Card>
          <EmptyState {...empty} />
        </Card>
      )}
      <LoadMore query={query} />
    </>
  );
}

function StandingEditor({ site, note, onClose }: { site: Site; note?: ManagedNote; onClose: () => void }) {
  const t = useTexts('handover');
  const save = useSave('createStandingNote', 'editSiteNote', note?.id);
  return (
    <NoteEditor
      title={t(note ? 'standing.one' : 'standing.new')}
      message={t(note ? 'standing.editHint' : 'standing.hint')}
      text={note?.text}
      save={(text) => save({ site_id: site.id, text })}
      onClose={onClose}
    />
  );
}
