import type { ReportRow } from '@keyround/core/reports/contract';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { joinMeta } from '../../../utils/joinMeta';
import { statusTones } from '../../patrols/useRunWords';
import { useReportWords, type ReportLayout } from './layout';

type Run = ReportRow<'patrol'>;

export function usePatrolLayout(): ReportLayout<'patrol'> {
  const { t, common, format, time, site, siteColumn, count, share, partOfWhole } = useReportWords();
  const patrols = useTexts('patrols');
  const status = (run: Run) => patrols(`status.${run.status}`);
  const walked = (run: Run) =>
    run.started_at && `${time(run, run.started_at)}–${time(run, run.ended_at) ?? ''}`;
  const scanned = (run: Run) => run.started_at && partOfWhole(run.scanned_count, run.checkpoint_count);
  const remarks = (run: Run) =>
    joinMeta([
      !run.scheduled_at && patrols('extra'),
      run.suspect && patrols('suspect'),
      run.unverified && t('unverified'),
    ]);

  return {
    figures: ({ by_status: rounds, due, extra, suspect, unverified }) => [
      share(t('roundsCompleted'), rounds.completed, due),
      count(t('roundsMissed'), rounds.missed),
      count(
        t('roundsFlawed'),
        rounds.late + rounds.incomplete,
        rounds.out_of_order > 0 && t('outOfOrder', { total: format.number(rounds.out_of_order) }),
      ),
      count(t('roundsExtra'), extra),
      count(t('roundsSuspect'), suspect),
      count(t('roundsUnverified'), unverified, t('noProof')),
    ],
    columns: [
      { label: t('route'), sortKey: 'route', cell: (run) => run.route_name, flex: 1.7 },
      { label: common('date'), sortKey: 'time', cell: (run) => format.date(run.date), flex: 1.2 },
      ...siteColumn,
      { label: t('scheduled'), cell: (run) => time(run, run.scheduled_at), flex: 1.1 },
      { label: t('walked'), cell: walked, flex: 1.2 },
      { label: t('guard'), sortKey: 'guard', cell: (run) => run.guard_name, flex: 1.7 },
      { label: t('scanned'), cell: scanned, flex: 1.1 },
      { label: common('status'), cell: status, flex: 1.2, paperOnly: true },
      { label: t('remarks'), cell: remarks, flex: 1.6 },
    ],
    card: (run) => ({
      title: run.route_name,
      pill: { label: status(run), tone: statusTones[run.status] },
      meta: [
        format.date(run.date, 'withWeekday'),
        walked(run) ?? time(run, run.scheduled_at),
        run.guard_name,
        remarks(run),
        site(run),
      ],
    }),
    open: ({ id }) => go('PatrolRun', { id }),
  };
}
