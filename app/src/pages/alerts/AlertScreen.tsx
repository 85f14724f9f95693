import type { AlertDetail } from '@keyround/core/alerts/contract';
import { msBetween, SECOND_MS } from '@keyround/core/values/time';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import Radar from 'iconsax-react-nativejs/dist/esm/Radar';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/detail/Columns';
import { Fact } from '../../components/detail/Fact';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { Timeline } from '../../components/detail/Timeline';
import { Screen } from '../../components/screen/Screen';
import { QueryState } from '../../components/states/QueryState';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { useMe } from '../../session/useSession';
import { EvacuateButton } from '../rollCall/EvacuateButton';
import { useNewsSeen } from '../inbox/useNewsSeen';
import { AlertMap, CallSender } from './AlertScene';
import { statusPill } from './looks';
import { OthersOnSite } from './OthersOnSite';
import { ReachCard } from './ReachCard';
import { useAnswer } from './useAnswer';

type Props = { alert: AlertDetail };

const eventTones = {
  raised: 'danger',
  raised_again: 'danger',
  located: 'neutral',
  sent: 'neutral',
  safe: 'good',
  acknowledged: 'accent',
  resolved: 'good',
} as const;

export function AlertScreen() {
  const t = useTexts('alerts');
  const [{ id }] = useParams<'Alert'>();
  useNewsSeen(id);
  const query = useRead('getAlert', { id });
  const { data } = query;
  return (
    <Screen
      title={t(data?.drill ? 'drill' : 'alert')}
      subtitle={useSites().nameOf(data?.site_id)}
      width="wide"
      onRefresh={query.refetch}
      footer={data && data.status !== 'resolved' && <Actions alert={data} />}
    >
      <QueryState query={query}>{(alert) => <Details alert={alert} />}</QueryState>
    </Screen>
  );
}

function Details({ alert }: Props) {
  const t = useTexts('alerts');
  const format = useFormat();
  const now = useNow(10 * SECOND_MS);
  const zone = useSites().zoneOf(alert.site_id);
  const { drill, sender, last_checkpoint: scan, ack_at } = alert;
  const isUnderWay = alert.status !== 'resolved' && !drill;

  const events = alert.timeline.map(({ kind, at, user_name, note }) => ({
    title: t(kind === 'resolved' && !user_name ? 'event.ended' : `event.${kind}`),
    meta: [`${format.dayOf(at, zone)} ${format.timeWithSeconds(at, zone)}`, user_name],
    tone: eventTones[kind],
    note,
  }));

  return (
    <Columns
      aside={
        <>
          <Card title={t('timeline')}>
            <Timeline events={events} />
          </Card>
          {!drill && <ReachCard alert={alert} />}
        </>
      }
    >
      <SummaryCard
        icon={drill ? Radar : Alarm}
        tone={drill ? 'neutral' : 'danger'}
        title={sender.name}
        meta={format.when(alert.raised_at, zone)}
        pill={statusPill(t, alert)}
      >
        <Fact label={t('lastCheckpoint')} value={scan && `${scan.name} · ${format.time(scan.at, zone)}`} />
        <Fact label={t('acknowledgedBy')} value={alert.acknowledger?.name} />
        <Fact
          label={t('answeredIn')}
          value={ack_at && format.stopwatch(msBetween(alert.received_at, ack_at))}
        />
        <Fact label={t('sends')} value={alert.sends} />
      </SummaryCard>
      {isUnderWay && alert.safe_at && <Banner tone="good" message={t('saysSafe', { name: sender.name })} />}
      {drill ? <ReachCard alert={alert} /> : <AlertMap alert={alert} now={now} heightPt={260} />}
      {isUnderWay && <CallSender sender={sender} />}
      {isUnderWay && <OthersOnSite alert={alert} />}
      {isUnderWay && alert.site_id && <EvacuateButton siteId={alert.site_id} variant="quiet" />}
    </Columns>
  );
}

function Actions({ alert }: Props) {
  const t = useTexts('alerts');
  const { acknowledge, failure, resolve, sheet } = useAnswer(alert);
  const canAcknowledge = useMe().id !== alert.user_id && alert.status === 'active';
  return (
    <>
      {failure && <Banner tone="danger" title={t('notAcknowledged')} message={failure} />}
      {canAcknowledge && <Button {...acknowledge} variant="danger" icon={TickCircle} />}
      <Button {...resolve} variant={canAcknowledge ? 'quiet' : 'main'} icon={TickCircle} />
      {sheet}
    </>
  );
}
