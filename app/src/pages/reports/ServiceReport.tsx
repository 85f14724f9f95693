import Building from 'iconsax-react-nativejs/dist/esm/Building';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { RankedBars } from '../../components/charts/RankedBars';
import { ListRow } from '../../components/list/ListRow';
import { LoadMore } from '../../components/list/LoadMore';
import { ShortList } from '../../components/list/ShortList';
import { Section } from '../../components/Section';
import { QueryState } from '../../components/states/QueryState';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/tiles/TileGrid';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useChooseSite } from '../../routes/useSiteChoice';
import { useReport } from '../../services/reports';
import { useSites } from '../../services/sites';
import { TrendCard } from '../dashboard/trends/TrendCard';
import { Figures } from './Figures';
import { useServiceCharts } from './layouts/useServiceCharts';
import type { ReportProps } from './layouts/layout';

/** Stands in for the service report while the switcher is on all sites. */
export function SiteChoice() {
  const t = useTexts('reports');
  const chooseSite = useChooseSite();
  return (
    <Section title={t('chooseSite')}>
      {useSites().active.map(({ id, name, address_note }) => (
        <ListRow key={id} icon={Building} title={name} meta={address_note} onPress={() => chooseSite(id)} />
      ))}
    </Section>
  );
}

/** All that the owner's PDF will hold. */
export function ServiceReport({ type, layout, filters }: ReportProps<'service'>) {
  const t = useTexts('reports');
  const { number, percent } = useFormat();
  const report = useReport(type, filters);
  const chartsOf = useServiceCharts();
  return (
    <QueryState query={report}>
      {({ totals, items }) => {
        const { trends, wholes, roundsApart } = chartsOf(totals);
        return (
          <>
            <Banner tone="neutral" message={t('forOwner')} />
            <Figures figures={layout.figures(totals)} wideColumns={4} />
            <TileGrid columns={1} wideColumns={2}>
              {trends.map(({ title, shares }) => (
                <TrendCard
                  key={title}
                  title={title}
                  unit={totals.unit}
                  spans={totals.spans}
                  series={[{ name: title, values: shares }]}
                  formatValue={percent}
                  max={1}
                />
              ))}
              {wholes.map(({ title, parts }) => (
                <Card key={title} title={title} tile>
                  <RankedBars bars={parts.map((part) => ({ ...part, figure: number(part.value) }))} />
                </Card>
              ))}
            </TileGrid>
            {roundsApart ? <Text variant="meta">{roundsApart}</Text> : null}
            <Section title={t('workFinished')}>
              {items.length === 0 && <Text color="secondary">{t('empty.service')}</Text>}
              <ShortList items={items} row={layout.card} columns={layout.columns} onOpen={layout.open} />
              <LoadMore query={report} />
            </Section>
          </>
        );
      }}
    </QueryState>
  );
}
