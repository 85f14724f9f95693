import type { ListedRun, PatrolScan, Run, RunStatus } from '@keyround/core/patrols/contract';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import type { RowContent } from '../../components/list/ListRow';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import type { Tone } from '../../theme/palette';

export const statusTones: Record<RunStatus, Tone> = {
  scheduled: 'neutral',
  in_progress: 'accent',
  completed: 'good',
  out_of_order: 'warning',
  late: 'warning',
  incomplete: 'danger',
  missed: 'danger',
};

/** Every run has one or the other. */
const listedAt = (run: ListedRun) => run.scheduled_at ?? run.started_at ?? '';

export const breaksOrder = (run: Run, scan: PatrolScan) => run.route.strict_order && !scan.in_order;

export function scanTone(run: Run, scan: PatrolScan): Tone {
  if (scan.doubts.length > 0) return 'danger';
  return breaksOrder(run, scan) ? 'warning' : 'good';
}

export function useRunWords() {
  const t = useTexts('patrols');
  const common = useTexts('common');
  const format = useFormat();
  const { zoneOf } = useSites();
  return {
    day: (run: ListedRun) => format.dayOf(listedAt(run), zoneOf(run.site_id)),
    time: (run: ListedRun) => format.time(listedAt(run), zoneOf(run.site_id)),
    when: (run: ListedRun) => format.when(listedAt(run), zoneOf(run.site_id)),
    progress: (run: ListedRun) =>
      run.started_at && common('partOfWhole', { part: run.scanned_count, whole: run.checkpoint_count }),
    remarks: (run: ListedRun) => [run.suspect && t('suspect'), !run.scheduled_at && t('extra')],
    result: (run: ListedRun) => t(`why.${run.status}`, { count: run.checkpoint_count - run.scanned_count }),
    sign: (run: ListedRun): RowContent => ({
      title: run.route_name,
      icon: run.suspect ? Warning2 : Routing,
      tone: run.suspect ? 'danger' : statusTones[run.status],
      pill: { label: t(`status.${run.status}`), tone: statusTones[run.status] },
    }),
  };
}
