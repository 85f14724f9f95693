import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import Book1 from 'iconsax-react-nativejs/dist/esm/Book1';
import NoteText from 'iconsax-react-nativejs/dist/esm/NoteText';
import { ListRow } from '../../components/list/ListRow';
import { Section } from '../../components/Section';
import { ShortcutTile } from '../../components/tiles/ShortcutTile';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useMe } from '../../session/useSession';
import { HappeningRows } from './Happenings';
import { useHandover } from './useHandover';

type Props = { siteId: string | undefined };

const NOTES_SHOWN = 2;
const ROWS_SHOWN = 4;

export function SiteNotesTile({ siteId }: Props) {
  return (
    <ShortcutTile
      icon={Book1}
      label={useTexts('handover')('title')}
      badge={useHandover(siteId).unread.length}
      onPress={() => go('SiteNotes', { site_id: siteId })}
    />
  );
}

export function FromLastShift({ siteId }: Props) {
  const t = useTexts('handover');
  const common = useTexts('common');
  const format = useFormat();
  const me = useMe();
  const zone = useSites().zoneOf(siteId);
  const { handedOver, happenings } = useHandover(siteId);
  const notes = handedOver.filter(({ author_id }) => author_id !== me.id).slice(0, NOTES_SHOWN);
  // Today lists the person's own orders already.
  const news = happenings.filter(({ kind }) => kind !== 'order_assigned');
  if (notes.length + news.length === 0) return null;
  const openAll = () => go('SiteNotes', { site_id: siteId });
  return (
    <Section title={t('lastShift')} action={{ label: common('seeAll'), onPress: openAll }}>
      {notes.map((note) => (
        <ListRow
          key={note.id}
          icon={NoteText}
          tone={note.read ? 'neutral' : 'accent'}
          title={titleAndBody(note.text).title}
          meta={[!note.read && t('unread'), note.author_name, format.when(note.at, zone)]}
          onPress={openAll}
        />
      ))}
      <HappeningRows happenings={news.slice(0, ROWS_SHOWN - notes.length)} />
    </Section>
  );
}
