import CloudChange from 'iconsax-react-nativejs/dist/esm/CloudChange';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { Problem } from '@keyround/core/problems/problem';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheet/Sheet';
import { useTexts } from '../../i18n/useTexts';
import type { OutboxItem } from '../../outbox/queuedWrite';
import { useOutboxItems } from '../../outbox/useOutbox';
import { useAction } from '../../services/useWrite';
import { useCan, useSession } from '../../session/useSession';
import { useSignal } from '../../utils/signal';
import { ItemFacts } from './ItemFacts';
import { LeftByOthers } from './LeftBehind';
import { ParkedCard } from './ParkedCard';
import { isKeptCurrent, useDataAge } from './useDataAge';
import { useDiscard } from './useDiscard';
import { WaitingList } from './WaitingList';

const signs = {
  sent: { icon: TickCircle, tone: 'good' },
  sending: { icon: CloudChange, tone: 'accent' },
  offline: { icon: CloudCross, tone: 'warning' },
  parked: { icon: Danger, tone: 'danger' },
} as const;

function stateOf(items: OutboxItem[], isReachable: boolean) {
  if (!isReachable) return 'offline';
  if (items.some((item) => item.refusal)) return 'parked';
  return items.length > 0 ? 'sending' : 'sent';
}

export function SyncScreen() {
  const t = useTexts('sync');
  const { outbox, cache, reachable } = useSession();
  const isManager = useCan('attendance.manage');
  const items = useOutboxItems();
  const state = stateOf(items, useSignal(reachable));
  const ago = useDataAge(isKeptCurrent);
  const [openedId, setOpenedId] = useState<string>();
  const opened = items.find(({ id }) => id === openedId);
  const parked = items.filter((item) => item.refusal);

  const syncAll = () => Promise.all([outbox.send(), cache.queries.invalidateQueries()]);
  const sync = useAction(async () => {
    await syncAll();
    if (!reachable.get()) throw new Problem('unreachable');
  });

  return (
    <Screen
      title={t('title')}
      subtitle={ago ? t('lastSynced', { ago }) : t('neverSynced')}
      onRefresh={syncAll}
      footer={<Button label={t('syncNow')} icon={Refresh} busy={sync.busy} onPress={sync.run} />}
    >
      <SummaryCard {...signs[state]} title={t(`${state}.title`)} meta={t(`${state}.message`)} />
      {parked.length > 0 && (
        <Section title={t('needsAttention')}>
          {parked.map((item) => (
            <ParkedCard key={item.id} item={item} onOpen={() => setOpenedId(item.id)} />
          ))}
        </Section>
      )}
      <WaitingList items={items} onOpen={({ id }) => setOpenedId(id)} />
      {isManager && <LeftByOthers />}
      {opened && <ItemSheet item={opened} onClose={() => setOpenedId(undefined)} />}
    </Screen>
  );
}

function ItemSheet({ item, onClose }: { item: OutboxItem; onClose: () => void }) {
  const discard = useDiscard(item);
  return (
    <Sheet
      title={item.title}
      onClose={onClose}
      footer={<Button {...discard} variant="quiet" color="danger" />}
    >
      <ItemFacts item={item} />
    </Sheet>
  );
}
