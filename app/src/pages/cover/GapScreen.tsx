import { MAX_PAGE_ITEMS } from '@keyround/core/api/inputs';
import type { GapDetail } from '@keyround/core/cover/contract';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Columns } from '../../components/detail/Columns';
import { Fact } from '../../components/detail/Fact';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { ListRow } from '../../components/list/ListRow';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { QueryState } from '../../components/states/QueryState';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { useTelephone } from '../alerts/useTelephone';
import { useOrderWords } from '../workOrders/useOrderWords';
import { useNewsSeen } from '../inbox/useNewsSeen';
import { Candidates } from './Candidates';
import { Outcome } from './Outcome';
import { useDismiss } from './useDismiss';
import { useGapWords } from './useGapWords';

type Props = { gap: GapDetail };

export function GapScreen() {
  const t = useTexts('cover');
  const [{ id }] = useParams<'ShiftGap'>();
  useNewsSeen(id);
  const query = useRead('getShiftGap', { id });
  const { isOver } = useGapWords();
  const dismiss = useDismiss([id]);
  const { data } = query;
  const canBeFilled = (data?.status === 'open' || data?.status === 'dismissed') && !isOver(data);
  return (
    <Screen
      title={t('gap')}
      subtitle={useSites().nameOf(data?.site_id)}
      width={canBeFilled || !data ? 'wide' : 'readable'}
      onRefresh={query.refetch}
      footer={data?.status === 'open' && <Button {...dismiss} label={t('dismiss')} variant="quiet" />}
    >
      <QueryState query={query}>
        {(gap) => (
          <Columns aside={canBeFilled && <Candidates key={gap.id} gap={gap} />}>
            <Summary gap={gap} />
            <Outcome gap={gap} />
            <OtherGaps gap={gap} />
            {canBeFilled && <AtRisk gap={gap} />}
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}

function Summary({ gap }: Props) {
  const t = useTexts('cover');
  const common = useTexts('common');
  const words = useGapWords();
  const { call } = useTelephone();
  return (
    <SummaryCard
      avatar={gap.user_name}
      title={gap.user_name}
      meta={common(`role.${gap.role}`)}
      pill={words.pill(gap)}
    >
      <Fact label={t('shift')} value={gap.shift_name} />
      <Fact label={t('when')} value={words.when(gap)} />
      <Fact label={common('phone')} value={gap.phone} onPress={() => call(gap.phone)} />
    </SummaryCard>
  );
}

function OtherGaps({ gap: { id, user_id } }: Props) {
  const t = useTexts('cover');
  const words = useGapWords();
  const { data } = useRead('listShiftGaps', { user_id, limit: MAX_PAGE_ITEMS });
  const [next, ...later] = data?.items.filter((other) => other.id !== id) ?? [];
  if (!next) return null;
  return (
    <ListRow
      icon={Calendar}
      tone="warning"
      title={t('otherShifts', { count: later.length + 1 })}
      meta={[next, ...later].map(words.when)}
      onPress={() => (later.length > 0 ? go('ShiftGaps', { user_id }) : go('ShiftGap', { id: next.id }))}
    />
  );
}

function AtRisk({ gap: { rounds, orders, site_id } }: Props) {
  const t = useTexts('cover');
  const format = useFormat();
  const orderWords = useOrderWords();
  const zone = useSites().zoneOf(site_id);
  if (rounds.length + orders.length === 0) return <Banner tone="neutral" message={t('nothingAtRisk')} />;
  return (
    <Section title={t('atRisk')}>
      {rounds.map(({ route_id, name, times }) => (
        <ListRow
          key={route_id}
          icon={Routing}
          title={name}
          meta={times.map((time) => format.time(time, zone)).join(', ')}
          pill={{ label: t('rounds', { count: times.length }), tone: 'warning' }}
        />
      ))}
      {orders.map((order) => (
        <ListRow
          key={order.id}
          {...orderWords.row(order)}
          onPress={() => go('WorkOrder', { id: order.id })}
        />
      ))}
    </Section>
  );
}
