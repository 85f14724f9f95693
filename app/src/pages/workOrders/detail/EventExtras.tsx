import { mayCorrect } from '@keyround/core/workOrders/notes';
import type { OrderEvent } from '@keyround/core/workOrders/records';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { NoteSheet } from '../../../components/form/NoteSheet';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/useTexts';
import { useUnsent } from '../../../outbox/useOutbox';
import { useProgress } from '../../../services/workOrders';
import { useMe } from '../../../session/useSession';
import { PhotoGrid } from '../../photos/PhotoGrid';

type Props = { orderId: string; event: OrderEvent; corrections: OrderEvent[] };

/** What stands under a timeline entry: its earlier wordings, its photos, and for its author the way to correct it. */
export function EventExtras({ orderId, event, corrections }: Props) {
  const t = useTexts('workOrders');
  const me = useMe();
  const progress = useProgress();
  const [correcting, setCorrecting] = useState(false);
  const latest = corrections.at(-1) ?? event;
  const unsent = useUnsent(latest.id);
  return (
    <>
      {[event, ...corrections].slice(0, -1).map(({ id, note }) => (
        <Text key={id} variant="meta">
          {t('corrected.from', { note })}
        </Text>
      ))}
      {unsent && <Pill label={t('unsent')} tone="warning" />}
      {/* The first event shares its id with the order, whose photos have a card of their own. */}
      {event.kind !== 'created' && <PhotoGrid photos={event.photos} ownerId={event.id} />}
      {mayCorrect(me, event) && (
        <Row>
          <Button
            variant="link"
            label={t('correct')}
            aria-label={t('correct.named', { note: latest.note })}
            onPress={() => setCorrecting(true)}
          />
        </Row>
      )}
      {correcting && (
        <NoteSheet
          title={t('correct')}
          message={t('correct.hint')}
          label={t('correct.note')}
          startWith={latest.note}
          onSubmit={async (note) => {
            if (note !== latest.note)
              await progress('commentOnWorkOrder', { id: orderId, corrects_id: event.id, note });
          }}
          onClose={() => setCorrecting(false)}
        />
      )}
    </>
  );
}
