import type { MyAttendance } from '@keyround/core/attendance/records';
import { checkInStatus, isPastGrace } from '@keyround/core/attendance/shiftMatch';
import { isBefore } from '@keyround/core/values/time';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import LoginCurve from 'iconsax-react-nativejs/dist/esm/LoginCurve';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { Pill, type PillProps } from '../../components/Pill';
import { QueryState } from '../../components/states/QueryState';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useKept, useOutboxItems, useUnsent } from '../../outbox/useOutbox';
import { go } from '../../routes/navigate';
import { claimInstead } from '../../services/attendanceOffline';
import { useSites } from '../../services/sites';
import { wallClock } from '../../utils/wallClock';
import { dutyAt } from './dutyAt';
import { useStayWords } from './useStayWords';

const REFRESH_MS = 15_000;

/** The person's shift, and the way in or out. It works with no signal. */
export function ShiftCard() {
  const mine = useKept('getMyAttendance');
  return (
    <>
      <ParkedRecords />
      <QueryState query={mine}>{(data) => <Duty mine={data} />}</QueryState>
    </>
  );
}

function ParkedRecords() {
  return useOutboxItems().map(
    (item) =>
      item.endpoint === 'recordAttendance' &&
      item.refusal && (
        <Banner
          key={item.id}
          tone="danger"
          title={item.title}
          message={item.refusal.message}
          action={claimInstead(item)}
        />
      ),
  );
}

function Duty({ mine }: { mine: MyAttendance }) {
  const t = useTexts('attendance');
  const format = useFormat();
  const words = useStayWords();
  const { zoneOf } = useSites();
  const now = useNow(REFRESH_MS);
  const { kind, stay, shift } = dutyAt(mine, now);
  const unsent = useUnsent(stay?.check_out_id ?? stay?.id);
  const siteId = stay?.site_id ?? shift?.site_id;
  const zone = zoneOf(siteId);
  const today = wallClock(now, zone).date;
  const isDayOff = kind === 'off' && shift?.date !== today;

  function pill(): PillProps | undefined {
    if (kind === 'forgotten') return { label: t('problem.no_check_out'), tone: 'danger' };
    if (stay?.in_claimed || kind === 'out') return words.pill(stay);
    // Coming back from a break is not arriving late.
    if (stay)
      return words.statusPill(shift?.arrived_at ? checkInStatus(shift, shift.arrived_at) : stay.in_status);
    if (!shift || isDayOff) return undefined;
    if (isBefore(now, shift.starts_at))
      return { label: t('card.starts', { when: format.ago(shift.starts_at, now) }), tone: 'accent' };
    return { label: t('card.notIn'), tone: isPastGrace(shift, now) ? 'danger' : 'accent' };
  }

  function heading() {
    if (isDayOff) {
      const isOnLeave = mine.leaves.some(({ from, to }) => from <= today && today <= to);
      return {
        title: t(isOnLeave ? 'card.onLeave' : 'card.noShift'),
        meta: shift
          ? t('card.next', { when: format.when(shift.starts_at, zone) })
          : t('card.nothingRostered'),
      };
    }
    const since = stay && (kind === 'forgotten' ? format.when : format.time)(stay.out_at ?? stay.in_at, zone);
    return {
      title: shift?.name ?? t('done.in'),
      meta: [
        shift && words.hours(shift),
        since && t(kind === 'out' ? 'stay.outAt' : 'stay.since', { time: since }),
        siteId && words.site(siteId),
      ],
    };
  }

  const shown = pill();
  return (
    <SummaryCard {...heading()} icon={Clock} tone={shown?.tone ?? 'neutral'} pill={shown}>
      {unsent && <Pill icon={CloudCross} tone="warning" label={t('done.saved')} />}
      {kind === 'forgotten' && (
        <>
          <Button
            label={t('claim.out')}
            icon={MessageQuestion}
            onPress={() => go('Claim', { stay_id: stay.id })}
          />
          <Button label={t('card.stillHere')} variant="link" onPress={() => go('CheckOut')} />
        </>
      )}
      {kind === 'in' && <Button label={t('action.out')} icon={LogoutCurve} onPress={() => go('CheckOut')} />}
      {!stay?.open && <Button label={t('action.in')} icon={LoginCurve} onPress={() => go('CheckIn')} />}
    </SummaryCard>
  );
}
