import type { OrderEvent, WorkOrder } from '@keyround/core/workOrders/records';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { Timeline, type TimelineEvent } from '../../../components/detail/Timeline';
import { Pill } from '../../../components/Pill';
import type { TextKey } from '../../../i18n/i18n';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useUnsent } from '../../../outbox/useOutbox';
import type { Tone } from '../../../theme/palette';
import { PhotoGrid } from '../../photos/PhotoGrid';
import { CommentSheet } from './CommentSheet';

const tones: Partial<Record<OrderEvent['kind'], Tone>> = {
  created: 'good',
  assigned: 'good',
  in_progress: 'accent',
  on_hold: 'warning',
  done: 'good',
  cancelled: 'danger',
};

const fieldNames: Partial<Record<string, TextKey<'workOrders'>>> = {
  title: 'field.title',
  description: 'field.description',
  priority: 'priority',
  asset_id: 'asset',
  checklist: 'checklist',
  due_at: 'due',
  labour_rate: 'rate',
};

/** The checklist shows the answers. The timeline tells only of a step that failed, and of what became of it. */
function worthTelling(event: OrderEvent, index: number, events: OrderEvent[]) {
  if (event.kind !== 'step' || event.after_close) return true;
  return events
    .slice(0, index + 1)
    .some(({ detail }) => detail.result === 'fail' && detail.name === event.detail.name);
}

export function TimelineCard({ order }: { order: WorkOrder }) {
  const t = useTexts('workOrders');
  const checklists = useTexts('checklists');
  const format = useFormat();
  const [commenting, setCommenting] = useState(false);

  function titleOf({ kind, detail: { name = '', unit = '', amount, result, fields = [] } }: OrderEvent) {
    switch (kind) {
      case 'created':
        return t(`event.created.${order.source}`);
      case 'edited':
        return t('event.edited', {
          fields: fields
            .flatMap((field) => fieldNames[field] ?? [])
            .map((key) => t(key))
            .join(', '),
        });
      case 'hours':
      case 'part':
        return t(Number(amount) < 0 ? `event.${kind}.negative` : `event.${kind}`, {
          name,
          unit,
          amount: format.number(Math.abs(Number(amount))),
        });
      case 'step':
        return `${name}: ${amount ? `${format.number(amount)} ${unit}` : checklists(`result.${result ?? 'none'}`)}`;
      default:
        return t(`event.${kind}`, { name });
    }
  }

  const events = order.events.filter(worthTelling).map((event): TimelineEvent => ({
    title: titleOf(event),
    meta: [
      format.when(event.at, order.timezone),
      event.user_name,
      event.after_close && t('afterClose'),
      event.flags.includes('received_late') &&
        t('syncedAt', { when: format.when(event.received_at, order.timezone) }),
      event.flags.includes('clock_skew') && t('clockSkew'),
    ],
    note: event.note,
    tone: event.detail.result === 'fail' ? 'danger' : (tones[event.kind] ?? 'neutral'),
    extra: <EventExtras event={event} />,
  }));

  return (
    <Card title={t('timeline')} action={{ label: t('addComment'), onPress: () => setCommenting(true) }}>
      <Timeline events={events} />
      {commenting && <CommentSheet orderId={order.id} onClose={() => setCommenting(false)} />}
    </Card>
  );
}

function EventExtras({ event }: { event: OrderEvent }) {
  const t = useTexts('workOrders');
  const unsent = useUnsent(event.id);
  return (
    <>
      {unsent && <Pill label={t('unsent')} tone="warning" />}
      {/* The first event shares its id with the order, whose photos have a card of their own. */}
      {event.kind !== 'created' && <PhotoGrid photos={event.photos} ownerId={event.id} />}
    </>
  );
}
