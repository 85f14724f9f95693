import type { Dashboard } from '@keyround/core/dashboard/contract';
import { settledStatuses } from '@keyround/core/patrols/contract';
import Box1 from 'iconsax-react-nativejs/dist/esm/Box1';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { RingTile } from '../../components/tiles/RingTile';
import { StatusTile } from '../../components/tiles/StatusTile';
import { TileGrid } from '../../components/tiles/TileGrid';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';

const GOOD_FROM_PERCENT = 90;

const toneOf = (percent: number | null) => ((percent ?? 0) >= GOOD_FROM_PERCENT ? 'good' : 'accent');

export function Tiles({ figures }: { figures: Dashboard }) {
  const t = useTexts('dashboard');
  const { number, ago } = useFormat();
  const { from, to, work_orders, overdue_since, serious_incidents, patrol_runs, pm_orders } = figures;
  const noted = (key: 'unassigned' | 'atZero', count: number) =>
    count > 0 && t(key, { number: number(count) });
  return (
    <TileGrid wideColumns={6}>
      <StatusTile
        icon={ClipboardText}
        value={number(work_orders.open)}
        label={t('openOrders')}
        note={noted('unassigned', figures.unassigned_work_orders)}
        onPress={() => go('WorkOrders', { open: 'true' })}
      />
      <StatusTile
        icon={Timer1}
        tone={work_orders.overdue > 0 ? 'danger' : 'good'}
        value={number(work_orders.overdue)}
        label={t('overdue')}
        note={overdue_since !== null && t('oldestDue', { ago: ago(overdue_since) })}
        onPress={() => go('WorkOrders', { overdue: 'true', sort: 'due', direction: 'asc' })}
      />
      <StatusTile
        icon={Danger}
        tone={figures.open_incidents > 0 ? 'warning' : 'good'}
        value={number(figures.open_incidents)}
        label={t('openIncidents')}
        note={serious_incidents > 0 && t('serious', { count: serious_incidents })}
        onPress={() => go('Incidents', { open: 'true' })}
      />
      <StatusTile
        icon={Box1}
        tone={figures.low_stock_parts > 0 ? 'warning' : 'good'}
        value={number(figures.low_stock_parts)}
        label={t('lowStock')}
        note={noted('atZero', figures.used_up_parts)}
        onPress={() => go('Parts', { low_stock: 'true' })}
      />
      <RingTile
        label={t('patrols')}
        part={patrol_runs.completed}
        whole={patrol_runs.due}
        tone={toneOf(figures.patrol_completion)}
        emptyNote={t('nothingDue')}
        onPress={() => go('Patrols', { from, to, extra: 'false', status: settledStatuses.join() })}
      />
      <RingTile
        label={t('pm')}
        part={pm_orders.on_time}
        whole={pm_orders.due}
        tone={toneOf(figures.pm_compliance)}
        emptyNote={t('nothingDue')}
        onPress={() => go('WorkOrders', { from, to, compliance: 'counted' })}
      />
    </TileGrid>
  );
}
