import type { ReportRow } from '@keyround/core/reports/contract';
import { HOUR_MS, MINUTE_MS } from '@keyround/core/values/time';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { joinMeta } from '../../../utils/joinMeta';
import { stateTones } from '../../attendance/board/StateCounts';
import { useReportWords, type ReportLayout } from './layout';

type Line = ReportRow<'attendance'>;

/** The flags that bear on the hours. The CSV file has the others too. */
const remarkTexts = [
  ['early_leave', 'status.early_leave'],
  ['claimed', 'problem.claimed'],
  ['no_check_out', 'problem.no_check_out'],
  ['too_long', 'problem.too_long'],
  ['overlap', 'problem.overlap'],
  ['corrected', 'source.manager'],
  ['clock_skew', 'flag.clock_skew'],
] as const;

export function useAttendanceLayout(): ReportLayout<'attendance'> {
  const { t, common, format, time, site, siteColumn, count, share } = useReportWords();
  const attendance = useTexts('attendance');
  const status = (line: Line) => attendance(`state.${line.status}`);
  const worked = ({ worked_hours }: Line) =>
    Number(worked_hours) > 0 ? format.duration(Number(worked_hours) * HOUR_MS) : null;
  const shift = (line: Line) =>
    line.shift_name && `${line.shift_name} ${time(line, line.starts_at)}–${time(line, line.ends_at)}`;
  const remarks = ({ flags, stays }: Line) =>
    joinMeta([
      ...remarkTexts.map(([flag, text]) => flags.includes(flag) && attendance(text)),
      stays > 1 && t('stays', { total: stays }),
    ]);

  return {
    figures: ({ by_status: shifts, early_leaves, scheduled_min, worked_min, unsettled_min }) => [
      count(
        t('hoursWorked'),
        worked_min / 60,
        t('ofScheduled', { hours: format.number(scheduled_min / 60, 2) }),
      ),
      share(t('arrivedOnTime'), shifts.present, shifts.present + shifts.late),
      count(
        t('lateArrivals'),
        shifts.late,
        early_leaves > 0 && t('leftEarly', { total: format.number(early_leaves) }),
      ),
      count(
        t('absences'),
        shifts.absent,
        shifts.on_leave > 0 && t('onLeave', { total: format.number(shifts.on_leave) }),
      ),
      count(t('unscheduledStays'), shifts.unscheduled),
      count(t('unsettledHours'), unsettled_min / 60, unsettled_min > 0 && t('apart')),
    ],
    columns: [
      { label: common('name'), sortKey: 'name', cell: (line) => line.user_name, flex: 1.7 },
      { label: common('date'), sortKey: 'time', cell: (line) => format.date(line.date), flex: 1.1 },
      ...siteColumn,
      { label: t('shift'), cell: shift, flex: 2.4 },
      { label: t('in'), cell: (line) => time(line, line.in_at), flex: 0.7 },
      { label: t('out'), cell: (line) => time(line, line.out_at), flex: 0.6 },
      {
        label: t('worked'),
        cell: worked,
        flex: 1.2,
        total: ({ worked_min }) => format.duration(worked_min * MINUTE_MS),
      },
      { label: common('status'), cell: status, flex: 1.1, paperOnly: true },
      { label: t('remarks'), cell: remarks, flex: 1.4 },
    ],
    card: (line) => ({
      title: line.user_name,
      pill: { label: status(line), tone: stateTones[line.status] },
      meta: [
        format.date(line.date, 'withWeekday'),
        line.in_at ? `${time(line, line.in_at)}–${time(line, line.out_at) ?? ''}` : shift(line),
        worked(line),
        remarks(line),
        site(line),
      ],
    }),
    open: ({ user_id, site_id, date }) => go('Timesheet', { user_id, site_id, from: date, to: date }),
  };
}
