import type { StayDetail, TimeSource } from '@keyround/core/attendance/records';
import type { Instant } from '@keyround/core/values/time';
import Calendar1 from 'iconsax-react-nativejs/dist/esm/Calendar1';
import LoginCurve from 'iconsax-react-nativejs/dist/esm/LoginCurve';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import { Banner } from '../../../components/Banner';
import { Columns } from '../../../components/detail/Columns';
import { Fact, Total } from '../../../components/detail/Fact';
import { SummaryCard } from '../../../components/detail/SummaryCard';
import { Screen } from '../../../components/screen/Screen';
import { QueryState } from '../../../components/states/QueryState';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useParams } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { useRead } from '../../../services/useRead';
import { joinMeta } from '../../../utils/joinMeta';
import { useNewsSeen } from '../../inbox/useNewsSeen';
import { useStayWords } from '../useStayWords';
import { ClaimCard } from './ClaimCard';
import { CorrectionHistory } from './CorrectionHistory';
import { RecordCard } from './RecordCard';
import { StayActions } from './StayActions';

export function StayScreen() {
  const t = useTexts('attendance');
  const format = useFormat();
  const { nameOf } = useSites();
  const [{ id }] = useParams<'Stay'>();
  useNewsSeen(id);
  const query = useRead('getStay', { id });
  return (
    <Screen
      width="wide"
      title={query.data ? format.date(query.data.date, 'withWeekday') : t('board.title')}
      subtitle={nameOf(query.data?.site_id)}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(stay) => (
          <Columns
            aside={
              stay.records.length > 0 &&
              stay.records.map((record) => <RecordCard key={record.id} record={record} />)
            }
          >
            <StaySummary stay={stay} />
            {stay.corrections.map(
              (claim) => claim.status === 'pending' && <ClaimCard key={claim.id} claim={claim} stay={stay} />,
            )}
            <StayActions stay={stay} />
            <CorrectionHistory stay={stay} />
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}

function StaySummary({ stay }: { stay: StayDetail }) {
  const t = useTexts('attendance');
  const format = useFormat();
  const words = useStayWords();
  const zone = useSites().zoneOf(stay.site_id);
  const timeOf = (at: Instant | null, source: TimeSource | null) =>
    at && source && joinMeta([source !== 'device' && t(`source.${source}`), format.when(at, zone)]);
  const length = words.length(stay);
  return (
    <SummaryCard
      title={stay.user_name}
      avatar={stay.user_name}
      meta={words.times(stay)}
      pill={words.pill(stay)}
    >
      {stay.shifts.map((shift) => (
        <Fact key={shift.id} icon={Calendar1} label={shift.name} value={words.hours(shift)} />
      ))}
      <Fact icon={LoginCurve} label={t('record.in')} value={timeOf(stay.in_at, stay.in_source)} />
      <Fact icon={LogoutCurve} label={t('record.out')} value={timeOf(stay.out_at, stay.out_source)} />
      {length && !stay.cancelled && (
        <Total label={t(stay.problem ? 'stay.unsettled' : 'stay.worked')} value={length} />
      )}
      {stay.problem && stay.problem !== 'claimed' && <Banner message={t(`explain.${stay.problem}`)} />}
    </SummaryCard>
  );
}
