import { isManager } from '@keyround/core/access/roles';
import type { MyAttendance, Stay } from '@keyround/core/attendance/records';
import { isBefore, MINUTE_MS } from '@keyround/core/values/time';
import Calendar1 from 'iconsax-react-nativejs/dist/esm/Calendar1';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { useState } from 'react';
import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { Card } from '../../components/Card';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { ShortList } from '../../components/list/ShortList';
import { rangeInWords } from '../../components/period/periods';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryState } from '../../components/states/QueryState';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useKept, useOutboxItems } from '../../outbox/useOutbox';
import { go } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useMember, useSession } from '../../session/useSession';
import { useSignal } from '../../utils/signal';
import { wallClock } from '../../utils/wallClock';
import { ShiftCard } from './ShiftCard';
import { useStayWords } from './useStayWords';

const SHIFTS_AT_FIRST = 7;

export function MyShiftsScreen() {
  const t = useTexts('attendance');
  const me = useMember();
  const mine = useKept('getMyAttendance');
  return (
    <Screen title={t('mine.title')} subtitle={me.name} onRefresh={mine.refetch}>
      <QueryState query={mine}>
        {(data) => (
          <>
            {isManager(me.role) && <ShiftCard />}
            <Menu>
              <MenuItem
                icon={Timer1}
                label={t('mine.timesheet')}
                onPress={() => go('Timesheet', { user_id: me.id })}
              />
              <MenuItem icon={MessageQuestion} label={t('claim.missed')} onPress={() => go('Claim')} />
            </Menu>
            <ComingShifts mine={data} />
            <AfterFirstFrame>
              <RecentStays stays={data.stays} />
            </AfterFirstFrame>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function ComingShifts({ mine }: { mine: MyAttendance }) {
  const t = useTexts('attendance');
  const common = useTexts('common');
  const roster = useTexts('roster');
  const format = useFormat();
  const words = useStayWords();
  const { zoneOf, nameOf, current } = useSites();
  const now = useNow(MINUTE_MS);
  const [showsAll, setShowsAll] = useState(false);
  const coming = mine.shifts.filter((shift) => isBefore(now, shift.ends_at));
  const leaves = mine.leaves.filter(({ to }) => to >= wallClock(now, zoneOf(current?.id)).date);
  const isCut = !showsAll && coming.length > SHIFTS_AT_FIRST;

  return (
    <Section
      title={t('mine.coming')}
      action={isCut && { label: common('seeAll'), onPress: () => setShowsAll(true) }}
    >
      {coming.length === 0 && (
        <Card>
          <EmptyState icon={Calendar1} title={t('mine.empty.title')} message={t('mine.empty.message')} />
        </Card>
      )}
      <ShortList
        items={isCut ? coming.slice(0, SHIFTS_AT_FIRST) : coming}
        row={(shift) => ({
          title: format.day(shift.date, zoneOf(shift.site_id)),
          icon: Calendar1,
          tone: shift.on_leave ? 'neutral' : 'accent',
          meta: [words.hours(shift), shift.name, nameOf(shift.site_id)],
          pill: shift.on_leave && { label: t('state.on_leave') },
        })}
      />
      <ShortList
        items={leaves}
        row={(leave) => ({
          title: roster(`leave.${leave.kind}`),
          icon: Sun1,
          tone: 'good',
          meta: rangeInWords(format, leave),
        })}
      />
    </Section>
  );
}

function RecentStays({ stays }: { stays: Stay[] }) {
  const t = useTexts('attendance');
  const words = useStayWords();
  const unsent = useOutboxItems();
  const isOnline = useSignal(useSession().reachable);
  if (stays.length === 0) return null;
  // The full record is on the server, but a claim can be made without it.
  const open = ({ id }: Stay) =>
    isOnline && !unsent.some((item) => item.id === id) ? go('Stay', { id }) : go('Claim', { stay_id: id });
  return (
    <Section title={t('mine.recent')}>
      <ShortList items={[...stays].reverse()} row={words.row} onOpen={open} />
    </Section>
  );
}
