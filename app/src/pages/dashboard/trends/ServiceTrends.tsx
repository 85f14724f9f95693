import type { Reply } from '@keyround/core/api/contract';
import { TileGrid } from '../../../components/tiles/TileGrid';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { sumOver, TrendCard } from './TrendCard';

type Trend = Reply<'getServiceTrend'>;
type Span = Trend['spans'][number];

const BEST_RATING = 5;

/** One figure divided by another, in each span and over the whole period. */
function ratioOver({ spans }: Trend, termsOf: (span: Span) => [number, number]) {
  const terms = spans.map(termsOf);
  return {
    part: sumOver(terms, ([part]) => part),
    whole: sumOver(terms, ([, whole]) => whole),
    values: terms.map(([part, whole]) => (whole > 0 ? part / whole : null)),
  };
}

export function ServiceTrends(trend: Trend) {
  const t = useTexts('dashboard');
  const { number, percent } = useFormat();
  const ratings = ratioOver(trend, (span) => [span.ratings.stars, span.ratings.given]);

  function shareCard(subject: 'punctuality' | 'patrols', termsOf: (span: Span) => [number, number]) {
    const { part, whole, values } = ratioOver(trend, termsOf);
    return (
      <TrendCard
        {...trend}
        title={t(subject)}
        summary={
          whole > 0 &&
          t(`${subject}.summary`, {
            percent: percent(part / whole),
            part: number(part),
            whole: number(whole),
          })
        }
        series={[{ name: t(subject), values }]}
        formatValue={percent}
        max={1}
      />
    );
  }

  return (
    <TileGrid columns={1} wideColumns={2}>
      {shareCard('punctuality', ({ arrivals }) => [arrivals.on_time, arrivals.all])}
      {shareCard('patrols', ({ patrol_runs }) => [patrol_runs.completed, patrol_runs.due])}
      <TrendCard
        {...trend}
        title={t('ratings')}
        summary={
          ratings.whole > 0 &&
          t('ratings.summary', { mean: number(ratings.part / ratings.whole, 1), count: ratings.whole })
        }
        series={[{ name: t('ratings'), values: ratings.values }]}
        formatValue={(mean) => number(mean, 1)}
        max={BEST_RATING}
      />
    </TileGrid>
  );
}
