import type { SiteFigures } from '@keyround/core/dashboard/contract';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import { ShortList } from '../../components/list/ShortList';
import { Section } from '../../components/Section';
import { QueryState } from '../../components/states/QueryState';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useChooseSite } from '../../routes/useSiteChoice';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { sortedBy } from '../../utils/sortedBy';
import { everyMinute, type Scope } from './usePeriod';

const NOTHING_DUE = -1;

const ranks = {
  name: (site: SiteFigures) => site.name,
  open: (site: SiteFigures) => site.work_orders.open,
  overdue: (site: SiteFigures) => site.work_orders.overdue,
  down: (site: SiteFigures) => site.assets.down,
  absent: (site: SiteFigures) => site.attendance.absent,
  incidents: (site: SiteFigures) => site.open_incidents,
  patrols: (site: SiteFigures) => site.patrol_completion ?? NOTHING_DUE,
  pm: (site: SiteFigures) => site.pm_compliance ?? NOTHING_DUE,
};
type Rank = keyof typeof ranks;

export function SitesCompared({ scope }: { scope: Scope }) {
  const t = useTexts('dashboard');
  const common = useTexts('common');
  const { number, percent } = useFormat();
  const chooseSite = useChooseSite();
  const { order, sortable } = useSort(Object.keys(ranks) as [Rank]);
  const isShown = useSites().active.length > 1 && !scope.site_id;
  const comparison = useRead('compareSites', isShown ? scope : null, everyMinute);
  if (!isShown) return null;

  const share = (part: number, whole: number) =>
    whole === 0
      ? t('nothingDue')
      : `${percent(part / whole)} (${common('partOfWhole', { part: number(part), whole: number(whole) })})`;
  const column = (
    sortKey: Exclude<Rank, 'name'>,
    label: string,
    cell = (site: SiteFigures) => number(ranks[sortKey](site)),
  ) => ({
    sortKey,
    label,
    cell,
    align: 'right' as const,
  });
  const patrolsAt = ({ patrol_runs }: SiteFigures) => share(patrol_runs.completed, patrol_runs.due);
  const pmAt = ({ pm_orders }: SiteFigures) => share(pm_orders.on_time, pm_orders.due);

  return (
    <Section title={t('sites')}>
      <QueryState query={comparison}>
        {({ sites }) => (
          <ShortList<SiteFigures, Rank>
            {...sortable}
            items={sortedBy(sites, ranks[order.sort], order.direction)}
            row={({ name, work_orders: { open, overdue }, patrol_completion, pm_compliance }) => ({
              title: name,
              icon: Buildings,
              meta: [
                t('sites.work', { open: number(open), overdue: number(overdue) }),
                patrol_completion !== null &&
                  `${t('sites.patrols')}\u00a0${percent(patrol_completion / 100)}`,
                pm_compliance !== null && `${t('sites.pm')}\u00a0${percent(pm_compliance / 100)}`,
              ],
            })}
            columns={[
              { sortKey: 'name', label: common('site'), cell: (site) => site.name, flex: 1.6 },
              column('open', t('sites.open')),
              { ...column('overdue', t('overdue')), flex: 0.8 },
              column('down', t('sites.down')),
              column('absent', t('sites.absent')),
              { ...column('incidents', t('openIncidents')), flex: 1.1 },
              { ...column('patrols', t('sites.patrols'), patrolsAt), flex: 1.2 },
              { ...column('pm', t('pm'), pmAt), flex: 1.2 },
            ]}
            onOpen={({ id }) => chooseSite(id)}
          />
        )}
      </QueryState>
    </Section>
  );
}
