import type { Reply } from '@keyround/core/api/contract';
import { sumOf } from '@keyround/core/values/decimals';
import { Card } from '../../../components/Card';
import { RankedBars } from '../../../components/charts/RankedBars';
import { Text } from '../../../components/Text';
import { TileGrid } from '../../../components/tiles/TileGrid';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useMember } from '../../../session/useSession';
import { joinMeta } from '../../../utils/joinMeta';
import { TrendCard } from './TrendCard';

export function CostTrends({ months, assets }: Reply<'getCostTrend'>) {
  const t = useTexts('dashboard');
  const format = useFormat();
  const { currency } = useMember().organization;
  const money = (amount: number | string) => format.money(amount, currency);
  const total = sumOf(months.map(({ cost }) => cost));
  return (
    <TileGrid columns={1} wideColumns={2}>
      <TrendCard
        title={t('cost')}
        summary={Number(total) > 0 && t('cost.summary', { total: money(total) })}
        unit="month"
        spans={months}
        series={[{ name: t('cost'), values: months.map(({ cost }) => Number(cost)) }]}
        formatValue={money}
      />
      <Card tile title={t('costliest')}>
        {assets.length === 0 && <Text variant="meta">{t('noFigures')}</Text>}
        <RankedBars
          bars={assets.map(({ id, name, code, cost }) => ({
            label: joinMeta([name, code]),
            value: Number(cost),
            figure: money(cost),
            onPress: () => go('Asset', { id }),
          }))}
        />
      </Card>
    </TileGrid>
  );
}
