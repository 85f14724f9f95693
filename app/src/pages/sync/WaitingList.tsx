import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/list/ListRow';
import { Section } from '../../components/Section';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { kindOf } from '../../outbox/offlineFeatures';
import type { OutboxItem } from '../../outbox/queuedWrite';
import { heldUpBy, laneOf } from '../../outbox/sendingOrder';

type Props = { items: OutboxItem[]; onOpen: (item: OutboxItem) => void };

const ROWS_AT_A_TIME = 30;

const signs = {
  urgent: { icon: Danger, tone: 'danger' },
  selfie: { icon: Clock, tone: 'accent' },
  record: { icon: Clock, tone: 'accent' },
  photo: { icon: Gallery, tone: 'neutral' },
} as const;

export function WaitingList({ items, onOpen }: Props) {
  const t = useTexts('sync');
  const common = useTexts('common');
  const format = useFormat();
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  const waiting = items.filter((item) => !item.refusal);
  if (waiting.length === 0) return null;
  const held = heldUpBy(
    items.filter((item) => item.refusal),
    items,
    kindOf,
  );

  return (
    <Section title={t('waiting', { count: waiting.length })}>
      {waiting.slice(0, rows).map((item) => (
        <ListRow
          key={item.id}
          {...signs[laneOf(item, kindOf)]}
          title={item.title}
          meta={format.when(item.input.at, item.timeZone)}
          pill={held.includes(item) && { label: t('held'), tone: 'warning' }}
          onPress={() => onOpen(item)}
        />
      ))}
      {waiting.length > rows && (
        <Button label={common('loadMore')} variant="link" onPress={() => setRows(rows + ROWS_AT_A_TIME)} />
      )}
    </Section>
  );
}
