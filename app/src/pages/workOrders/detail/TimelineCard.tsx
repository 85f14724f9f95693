import type { OrderEvent, WorkOrder } from '@keyround/core/workOrders/records';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { Timeline, type TimelineEvent } from '../../../components/detail/Timeline';
import type { TextKey } from '../../../i18n/i18n';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import type { Tone } from '../../../theme/palette';
import { CommentSheet } from './CommentSheet';
import { EventExtras } from './EventExtras';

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

/** A correction shows in the entry that it corrects, and an answer on the checklist, unless its step has ever failed. */
function worthTelling(event: OrderEvent, index: number, events: OrderEvent[]) {
  if (event.detail.corrects_id) return false;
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

  function entryOf(event: OrderEvent): TimelineEvent {
    const corrections = order.events.filter(({ detail }) => detail.corrects_id === event.id);
    const latest = corrections.at(-1);
    return {
      title: titleOf(event),
      meta: [
        format.when(event.at, order.timezone),
        event.user_name,
        event.after_close && t('afterClose'),
        event.flags.includes('received_late') &&
          t('syncedAt', { when: format.when(event.received_at, order.timezone) }),
        event.flags.includes('clock_skew') && t('clockSkew'),
        latest && `${t('corrected')}: ${format.when(latest.at, order.timezone)}`,
      ],
      note: (latest ?? event).note,
      tone: event.detail.result === 'fail' ? 'danger' : (tones[event.kind] ?? 'neutral'),
      extra: <EventExtras orderId={order.id} event={event} corrections={corrections} />,
    };
  }
  const events = order.events.filter(worthTelling).map(entryOf);

  return (
    <Card title={t('timeline')} action={{ label: t('addComment'), onPress: () => setCommenting(true) }}>
      <Timeline events={events} />
      {commenting && <CommentSheet orderId={order.id} onClose={() => setCommenting(false)} />}
    </Card>
  );
}
