import type { SiteNote } from '@keyround/core/handover/contract';
import Book1 from 'iconsax-react-nativejs/dist/esm/Book1';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Well } from '../../components/Well';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useQueue, useUnsent } from '../../outbox/useOutbox';
import { useSites } from '../../services/sites';
import { useAction, useWrite } from '../../services/useWrite';
import { useMember } from '../../session/useSession';
import { RemoveButton } from './RemoveButton';

type Props = { note: SiteNote; trailing?: ReactNode; children?: ReactNode };

export function NoteCard({ note, trailing, children }: Props) {
  const format = useFormat();
  const when = format.when(note.at, useSites().zoneOf(note.site_id));
  return (
    <Card>
      <Row>
        {note.kind === 'standing' ? <Well icon={Book1} /> : <Avatar name={note.author_name} size={40} />}
        <Stack gap="none" fill>
          <Text variant="row">{note.author_name}</Text>
          <Text variant="meta">{when}</Text>
        </Stack>
        {trailing}
      </Row>
      <Text selectable>{note.text}</Text>
      {children}
    </Card>
  );
}

/** A note counts as read when the person says so, not when it has merely been on their screen. */
function NoteToRead({ note }: { note: SiteNote }) {
  const t = useTexts('handover');
  const queue = useQueue();
  const unsent = useUnsent(note.id);
  const confirm = useAction(() => queue('confirmNoteRead', { id: note.id }));
  const write = useWrite();
  const isOwn = useMember().id === note.author_id && note.kind === 'handover';
  const trailing =
    isOwn && !unsent ? (
      <RemoveButton onRemove={() => write('withdrawHandoverNote', { id: note.id })} />
    ) : (
      !note.read && <Pill label={t('unread')} tone="accent" />
    );
  return (
    <NoteCard note={note} trailing={trailing}>
      {unsent && <Pill icon={CloudCross} tone="warning" label={t('unsent')} />}
      {!note.read && (
        <Button
          variant="quiet"
          compact
          icon={TickCircle}
          label={t('confirm')}
          busy={confirm.busy}
          onPress={confirm.run}
        />
      )}
    </NoteCard>
  );
}

type SectionProps = { title: string; notes: SiteNote[]; children?: ReactNode };

export function NotesToRead({ title, notes, children }: SectionProps) {
  if (notes.length === 0 && !children) return null;
  return (
    <Section title={title}>
      {notes.map((note) => (
        <NoteToRead key={note.id} note={note} />
      ))}
      {children}
    </Section>
  );
}
