import type { Run } from '@keyround/core/patrols/contract';
import { msBetween, type Instant } from '@keyround/core/values/time';
import { Timeline, type TimelineEvent } from '../../components/detail/Timeline';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { PhotoGrid } from '../photos/PhotoGrid';
import { isOpen, progressOf, type StopProgress } from './progress';
import { breaksOrder, scanTone } from './useRunWords';

type TimedEvent = TimelineEvent & { at: Instant };

const titleOf = ({ number, name }: StopProgress) => `${number}. ${name}`;

export function RunTimeline({ run }: { run: Run }) {
  const t = useTexts('patrols');
  const format = useFormat();
  const zone = useSites().zoneOf(run.site_id);
  const time = (at: Instant) => format.timeWithSeconds(at, zone);
  const stops = progressOf(run);

  function scanned(stop: StopProgress): TimedEvent[] {
    const { scan } = stop;
    if (!scan) return [];
    const { at, method, distance_m, accuracy_m } = scan;
    const meta = [
      time(at),
      t(`method.${method}`),
      distance_m === null ? t('noGps') : t('away', { distance: format.metres(distance_m) }),
      distance_m !== null && accuracy_m !== null && `±${format.metres(accuracy_m)}`,
      breaksOrder(run, scan) && t('outOfOrder'),
    ];
    return [{ at, title: titleOf(stop), tone: scanTone(run, scan), meta }];
  }

  function skipped(stop: StopProgress): TimedEvent[] {
    if (!stop.skip) return [];
    const { id, at, reason, photos } = stop.skip;
    const extra = <PhotoGrid photos={photos} ownerId={id} />;
    return [
      { at, title: titleOf(stop), tone: 'danger', meta: [time(at), t('unreachable')], note: reason, extra },
    ];
  }

  const mark = (at: Instant | null, title: string): TimelineEvent[] =>
    at ? [{ title, meta: time(at), tone: 'neutral' }] : [];

  return (
    <Timeline
      events={[
        ...mark(run.started_at, t('started')),
        ...[...stops.flatMap(scanned), ...stops.flatMap(skipped)].sort((a, b) => msBetween(b.at, a.at)),
        ...mark(run.ended_at, t(run.finished_at ? 'finished' : 'closed')),
        ...stops.filter(isOpen).map((stop): TimelineEvent => ({
          title: titleOf(stop),
          meta: t('notScanned'),
          tone: run.ended_at ? 'danger' : 'neutral',
        })),
      ]}
    />
  );
}
