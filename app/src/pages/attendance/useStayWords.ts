import type { AttendanceStatus, Stay } from '@keyround/core/attendance/records';
import type { Shift } from '@keyround/core/attendance/shiftMatch';
import { msBetween, type Instant } from '@keyround/core/values/time';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type { RowContent } from '../../components/list/ListRow';
import type { PillProps } from '../../components/Pill';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import type { Tone } from '../../theme/palette';

const statusTones: Record<AttendanceStatus, Tone> = {
  on_time: 'good',
  late: 'warning',
  early_leave: 'warning',
  unscheduled: 'neutral',
};

/** How shifts and stays are put into words, wherever they are listed. */
export function useStayWords() {
  const t = useTexts('attendance');
  const format = useFormat();
  const { zoneOf, nameOf, active } = useSites();

  const statusPill = (status: AttendanceStatus): PillProps => ({
    label: t(`status.${status}`),
    tone: statusTones[status],
  });

  /** The one thing most worth knowing about a stay. */
  function pill(stay: Stay): PillProps {
    if (stay.cancelled) return { label: t('stay.cancelled') };
    if (stay.in_claimed || stay.out_claimed) return { label: t('problem.claimed'), tone: 'accent' };
    if (stay.problem) return { label: t(`problem.${stay.problem}`), tone: 'danger' };
    return statusPill(stay.in_status === 'on_time' ? (stay.out_status ?? 'on_time') : stay.in_status);
  }

  const span = (siteId: string, from: Instant, to: Instant) =>
    `${format.time(from, zoneOf(siteId))}–${format.time(to, zoneOf(siteId))}`;
  const times = ({ site_id, in_at, out_at, open }: Pick<Stay, 'site_id' | 'in_at' | 'out_at' | 'open'>) =>
    out_at
      ? span(site_id, in_at, out_at)
      : t(open ? 'stay.since' : 'stay.inAt', { time: format.time(in_at, zoneOf(site_id)) });
  const length = ({ in_at, out_at }: Stay) => out_at && format.duration(msBetween(in_at, out_at));
  /** Nothing, for someone who has only the one. */
  const site = (siteId: string) => active.length > 1 && nameOf(siteId);

  return {
    statusPill,
    pill,
    span,
    times,
    length,
    site,
    hours: (shift: Shift) => span(shift.site_id, shift.starts_at, shift.ends_at),
    /** A stay in a list of one person's. */
    row: (stay: Stay): RowContent => ({
      title: format.day(stay.date, zoneOf(stay.site_id)),
      icon: Clock,
      tone: pill(stay).tone ?? 'neutral',
      meta: [times(stay), length(stay), site(stay.site_id)],
      pill: pill(stay),
    }),
  };
}
