import type { ThreadStep } from '@keyround/core/incidents/thread';
import { Card } from '../../../components/Card';
import { Timeline } from '../../../components/detail/Timeline';
import { Section } from '../../../components/Section';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { useRead } from '../../../services/useRead';
import { useCan } from '../../../session/useSession';
import { useIncidentWords } from '../useIncidentWords';

type Props = { thread: ThreadStep[]; zone: string };

function Thread({ thread, zone }: Props) {
  const format = useFormat();
  const { step } = useIncidentWords();
  return (
    <Timeline
      events={thread.map(step).map((entry) => ({ ...entry, meta: [format.when(entry.at, zone), entry.by] }))}
    />
  );
}

export function OrderThread(props: Props) {
  const t = useTexts('faults');
  if (props.thread.length === 0) return null;
  return (
    <Card title={t('thread')}>
      <Thread {...props} />
    </Card>
  );
}

export function AssetThreads({ assetId }: { assetId: string }) {
  const t = useTexts('faults');
  const orders = useTexts('workOrders');
  const { zoneOf } = useSites();
  const manages = useCan('incidents.manage');
  const faults = useRead('getAssetFaults', { id: assetId }).data?.faults ?? [];
  if (faults.length === 0) return null;
  return (
    <Section title={t('onAsset')}>
      {faults.map(({ id, site_id, title, thread }) => (
        <Card
          key={id}
          title={title}
          action={manages && { label: orders('open.incident'), onPress: () => go('Incident', { id }) }}
        >
          <Thread thread={thread} zone={zoneOf(site_id)} />
        </Card>
      ))}
    </Section>
  );
}
