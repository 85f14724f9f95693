import type { Timesheet } from '@keyround/core/timesheets/contract';
import { MINUTE_MS } from '@keyround/core/values/time';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { Card } from '../../components/Card';
import { Fact } from '../../components/detail/Fact';
import { Divider } from '../../components/Divider';
import { PagedList } from '../../components/list/PagedList';
import { PeriodBar } from '../../components/period/PeriodBar';
import { Pill } from '../../components/Pill';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { Row, Stack } from '../../components/Stack';
import { QueryState } from '../../components/states/QueryState';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { usePages, useRead } from '../../services/useRead';
import { useCan } from '../../session/useSession';
import { joinMeta } from '../../utils/joinMeta';
import { useStayWords } from '../attendance/useStayWords';
import { PayPeriodChips, usePayPeriod } from './PayPeriod';

export function TimesheetScreen() {
  const t = useTexts('timesheets');
  const attendance = useTexts('attendance');
  const words = useStayWords();
  const { nameOf } = useSites();
  const mayRecord = useCan('attendance.manage');
  const [{ user_id, site_id }] = useParams<'Timesheet'>();
  const period = usePayPeriod();
  const filters = { user_id, site_id, ...period.range };
  const sheet = useRead('getTimesheet', filters);
  const stays = usePages('listStays', filters);

  return (
    <Screen
      title={sheet.data?.name ?? t('one')}
      subtitle={[sheet.data && t('one'), sheet.data?.staff_number, nameOf(site_id)]}
      scroll={false}
      width="readable"
      actions={
        mayRecord && (
          <RoundButton
            icon={Add}
            label={attendance('entry.title')}
            variant="accent"
            onPress={() => go('RecordStay', { user_id, name: sheet.data?.name, site_id })}
          />
        )
      }
    >
      <PagedList
        query={stays}
        header={
          <Stack>
            <PeriodBar {...period}>
              <PayPeriodChips {...period} />
            </PeriodBar>
            {stays.data && <QueryState query={sheet}>{(totals) => <Totals sheet={totals} />}</QueryState>}
          </Stack>
        }
        row={words.row}
        onOpen={({ id }) => go('Stay', { id })}
        empty={{ icon: Timer1, title: t('empty.title') }}
      />
    </Screen>
  );
}

function Totals({ sheet }: { sheet: Timesheet }) {
  const t = useTexts('timesheets');
  const common = useTexts('common');
  const format = useFormat();
  const time = (minutes: number) => format.duration(minutes * MINUTE_MS);
  return (
    <Card>
      <Row align="flex-start">
        <Stack gap="none" fill>
          <Text variant="figure">{time(sheet.worked_min)}</Text>
          <Text variant="meta">{t('ofScheduled', { scheduled: time(sheet.scheduled_min) })}</Text>
        </Stack>
        {sheet.to_settle > 0 && <Pill tone="danger" label={t('toSettle', { total: sheet.to_settle })} />}
      </Row>
      <Divider />
      <Fact label={t('inside')} value={time(sheet.inside_min)} />
      <Fact label={t('outside')} value={time(sheet.outside_min)} />
      <Fact
        label={t('unsettled')}
        color="danger"
        value={sheet.unsettled_min > 0 && time(sheet.unsettled_min)}
      />
      <Fact
        label={t('late')}
        color="warning"
        value={
          sheet.late_count > 0 && joinMeta([t('times', { count: sheet.late_count }), time(sheet.late_min)])
        }
      />
      <Fact
        label={t('leftEarly')}
        color="warning"
        value={sheet.early_leave_count > 0 && t('times', { count: sheet.early_leave_count })}
      />
      <Fact
        label={t('absences')}
        color="danger"
        value={sheet.absent_on.map((date) => format.date(date, 'short')).join(', ')}
      />
      <Fact label={t('leave')} value={sheet.leave_days > 0 && common('days', { count: sheet.leave_days })} />
    </Card>
  );
}
