import { timesheetSorts } from '@keyround/core/timesheets/contract';
import { MINUTE_MS } from '@keyround/core/values/time';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/list/PagedList';
import { PeriodBar } from '../../components/period/PeriodBar';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { confirm } from '../../feedback/confirm';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useSearch } from '../../routes/useFilters';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { useDownload } from '../../services/useDownload';
import { usePages } from '../../services/useRead';
import { useAction } from '../../services/useWrite';
import { useSession } from '../../session/useSession';
import { useIsWide } from '../../theme/useIsWide';
import { joinMeta } from '../../utils/joinMeta';
import { useRosterPrompt } from '../roster/useRosterPrompt';
import { SiteChip } from '../sites/SiteChip';
import { PayPeriodChips, usePayPeriod } from './PayPeriod';

export function TimesheetsScreen() {
  const t = useTexts('timesheets');
  const common = useTexts('common');
  const format = useFormat();
  const { api } = useSession();
  const download = useDownload();
  const isWide = useIsWide();
  const search = useSearch(t('search'));
  const period = usePayPeriod();
  const { chosen } = useSites({ withArchived: true });
  const filters = { ...period.range, site_id: chosen?.id };
  const { order, sortable } = useSort(timesheetSorts);
  const sheets = usePages('listTimesheets', { ...filters, ...order, q: search.value });
  const rosterPrompt = useRosterPrompt(sheets, period.range.from);
  const time = (minutes: number) => format.duration(minutes * MINUTE_MS);

  const payroll = useAction(async () => {
    const unsettled = await api.call('listStays', { ...filters, to_settle: true, limit: 1 });
    const question = {
      title: t('payroll.unsettled'),
      message: t('payroll.unsettledMessage'),
      confirmLabel: t('payroll.anyway'),
    };
    if (unsettled.items.length > 0 && !(await confirm(question))) return;
    await download('downloadPayroll', filters, {
      name: `payroll-${filters.from}-${filters.to}.csv`,
      mimeType: 'text/csv',
    });
  });

  return (
    <Screen
      title={t('title')}
      subtitle={chosen?.name ?? common('allSites')}
      scroll={false}
      actions={
        isWide ? (
          <Button
            label={t('payroll')}
            icon={DocumentDownload}
            compact
            busy={payroll.busy}
            onPress={() => payroll.run()}
          />
        ) : (
          <RoundButton
            label={t('payroll')}
            icon={DocumentDownload}
            variant="accent"
            disabled={payroll.busy}
            onPress={() => payroll.run()}
          />
        )
      }
    >
      <PagedList
        query={sheets}
        keyOf={(sheet) => sheet.user_id}
        header={
          <PeriodBar {...period} search={search}>
            <SiteChip withArchived />
            <PayPeriodChips {...period} />
          </PeriodBar>
        }
        row={(sheet) => ({
          title: sheet.name,
          avatar: sheet.name,
          meta: [
            sheet.scheduled_min > 0
              ? t('workedOf', { worked: time(sheet.worked_min), scheduled: time(sheet.scheduled_min) })
              : time(sheet.worked_min),
            sheet.late_count > 0 && t('lateCount', { count: sheet.late_count }),
            sheet.absences > 0 && t('absenceCount', { count: sheet.absences }),
          ],
          pill: sheet.to_settle > 0 && { label: t('toSettle', { total: sheet.to_settle }), tone: 'danger' },
        })}
        {...sortable}
        statusSortKey="to_settle"
        columns={[
          { label: common('name'), sortKey: 'name', flex: 1.9, cell: (sheet) => sheet.name },
          {
            label: t('scheduled'),
            sortKey: 'scheduled_min',
            flex: 1.25,
            cell: (sheet) => time(sheet.scheduled_min),
            align: 'right',
          },
          {
            label: t('worked'),
            sortKey: 'worked_min',
            flex: 1.2,
            cell: (sheet) => time(sheet.worked_min),
            align: 'right',
          },
          {
            label: t('outside'),
            sortKey: 'outside_min',
            flex: 1.3,
            cell: (sheet) => (sheet.outside_min ? time(sheet.outside_min) : null),
            align: 'right',
          },
          {
            label: t('unsettled'),
            sortKey: 'unsettled_min',
            flex: 1.2,
            cell: (sheet) => (sheet.unsettled_min ? time(sheet.unsettled_min) : null),
            align: 'right',
          },
          {
            label: t('late'),
            sortKey: 'late_min',
            flex: 1.45,
            cell: (sheet) =>
              sheet.late_count
                ? joinMeta([t('times', { count: sheet.late_count }), time(sheet.late_min)])
                : null,
            align: 'right',
          },
          {
            label: t('absences'),
            sortKey: 'absences',
            flex: 1.2,
            cell: (sheet) => sheet.absences || null,
            align: 'right',
          },
          {
            label: t('leave'),
            sortKey: 'leave_days',
            flex: 1.1,
            cell: (sheet) => (sheet.leave_days ? common('days', { count: sheet.leave_days }) : null),
            align: 'right',
          },
        ]}
        onOpen={({ user_id }) => go('Timesheet', { user_id, ...filters })}
        filtered={Boolean(search.value)}
        onClearFilters={() => search.onChange('')}
        empty={{
          icon: Timer1,
          title: t('empty.title'),
          message: t('empty.message'),
          action: rosterPrompt,
        }}
      />
    </Screen>
  );
}
