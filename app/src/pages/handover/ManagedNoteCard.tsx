import type { ManagedNote } from '@keyround/core/handover/contract';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState } from 'react';
import { Fact } from '../../components/detail/Fact';
import { Divider } from '../../components/Divider';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TitleRow } from '../../components/TitleRow';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useWrite } from '../../services/useWrite';
import { NoteCard } from './NoteCard';
import { RemoveButton } from './RemoveButton';

type Props = { note: ManagedNote; onEdit?: (note: ManagedNote) => void };

const READERS_SHOWN = 3;

export function ManagedNoteCard({ note, onEdit }: Props) {
  const common = useTexts('common');
  const write = useWrite();
  return (
    <NoteCard
      note={note}
      trailing={
        <Row gap="none">
          {onEdit && (
            <RoundButton icon={Edit2} variant="bare" label={common('edit')} onPress={() => onEdit(note)} />
          )}
          <RemoveButton onRemove={() => write('editSiteNote', { id: note.id, archived: true })} />
        </Row>
      }
    >
      <Divider />
      <Readers note={note} />
    </NoteCard>
  );
}

function Readers({ note: { readers, site_id } }: Props) {
  const t = useTexts('handover');
  const common = useTexts('common');
  const format = useFormat();
  const zone = useSites().zoneOf(site_id);
  const [showsAll, setShowsAll] = useState(false);
  if (readers.length === 0) return <Text variant="meta">{t('readByNobody')}</Text>;
  const shown = showsAll ? readers : readers.slice(-READERS_SHOWN);
  return (
    <>
      <TitleRow
        title={t('readBy', { count: readers.length })}
        variant="label"
        action={
          shown.length < readers.length && { label: common('seeAll'), onPress: () => setShowsAll(true) }
        }
      />
      {shown.map(({ user_id, name, at }) => (
        <Fact key={user_id} icon={TickCircle} label={name} value={format.when(at, zone)} />
      ))}
    </>
  );
}
