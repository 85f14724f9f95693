import type { Reply } from '@keyround/core/api/contract';
import { QueryState } from '../../../components/states/QueryState';
import { TileGrid } from '../../../components/tiles/TileGrid';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useRead } from '../../../services/useRead';
import { lastWeeks } from '../periods';
import { everyMinute, type Scope } from '../usePeriod';
import { sumOver, TrendCard } from './TrendCard';

type Trend = Reply<'getWorkTrend'>;

const RECENT_WEEKS = 8;
const IN_DAYS_FROM_HOURS = 48;

function useFlowSeries() {
  const t = useTexts('dashboard');
  return ({ spans }: Trend) =>
    (['opened', 'closed'] as const).map((flow) => ({
      name: t(flow),
      values: spans.map((span) => span[flow]),
    }));
}

/** The Overview's chart: the weeks up to its period's end. */
export function RecentWork({ scope: { site_id, to } }: { scope: Scope }) {
  const t = useTexts('dashboard');
  const flowOf = useFlowSeries();
  const work = useRead('getWorkTrend', { site_id, ...lastWeeks(RECENT_WEEKS)(to) }, everyMinute);
  const action = { label: t('allTrends'), onPress: () => go('Trends') };
  return (
    <QueryState query={work}>
      {(trend) => <TrendCard {...trend} title={t('work.weekly')} action={action} series={flowOf(trend)} />}
    </QueryState>
  );
}

export function WorkTrends(trend: Trend) {
  const t = useTexts('dashboard');
  const { number } = useFormat();
  const flowOf = useFlowSeries();
  const { spans } = trend;
  const opened = sumOver(spans, (span) => span.opened);
  const closed = sumOver(spans, (span) => span.closed);
  const done = sumOver(spans, (span) => span.done);
  const allHours = sumOver(spans, (span) => span.done * (span.hours_to_complete ?? 0));
  const inWords = (hours: number) =>
    hours < IN_DAYS_FROM_HOURS
      ? t('hours', { number: number(hours, hours < 10 ? 1 : 0) })
      : t('days', { number: number(hours / 24, 1) });

  return (
    <TileGrid columns={1} wideColumns={2}>
      <TrendCard
        {...trend}
        title={t('work')}
        summary={opened + closed > 0 && t('work.summary', { opened: number(opened), closed: number(closed) })}
        series={flowOf(trend)}
      />
      <TrendCard
        {...trend}
        title={t('pace')}
        summary={done > 0 && t('pace.summary', { span: inWords(allHours / done) })}
        series={[{ name: t('pace'), values: spans.map((span) => span.hours_to_complete) }]}
        formatValue={inWords}
      />
    </TileGrid>
  );
}
