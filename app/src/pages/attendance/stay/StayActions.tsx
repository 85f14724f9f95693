import type { StayDetail } from '@keyround/core/attendance/records';
import { monthOf } from '@keyround/core/values/dateRange';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { useState } from 'react';
import { Menu, MenuItem } from '../../../components/detail/Menu';
import { NoteSheet } from '../../../components/form/NoteSheet';
import { useDevice } from '../../../domain/device';
import { confirm } from '../../../feedback/confirm';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useAction, useWrite } from '../../../services/useWrite';
import { useMe } from '../../../session/useSession';
import { TimesSheet } from '../corrections/TimesSheet';
import { changedTimes, likelyCheckOut } from '../corrections/typedTimes';
import { useStayWords } from '../useStayWords';

export function StayActions({ stay }: { stay: StayDetail }) {
  const t = useTexts('attendance');
  const common = useTexts('common');
  const words = useStayWords();
  const { clock } = useDevice();
  const isOwn = useMe().id === stay.user_id;
  const write = useWrite();
  const [sheet, setSheet] = useState<'correct' | 'cancel'>();
  const close = () => setSheet(undefined);
  const { id } = stay;
  const mayEdit = stay.may_decide && !stay.in_claimed && !stay.out_claimed;

  const approve = useAction(async () => {
    const question = {
      title: t('edit.approveTitle', { length: words.length(stay) ?? '' }),
      message: t('edit.approveMessage'),
    };
    if (await confirm({ ...question, confirmLabel: t('decide.approve') })) await write('approveStay', { id });
  });

  return (
    <>
      <Menu>
        {mayEdit && (
          <MenuItem
            icon={Edit2}
            tone="accent"
            label={t(stay.out_at ? 'edit.correct' : 'edit.recordOut')}
            onPress={() => setSheet('correct')}
          />
        )}
        {mayEdit && stay.problem === 'too_long' && (
          <MenuItem icon={TickCircle} tone="accent" label={t('edit.approve')} onPress={() => approve.run()} />
        )}
        {isOwn && !stay.may_decide && !(stay.in_claimed && stay.out_claimed) && (
          <MenuItem
            icon={MessageQuestion}
            label={t('claim.other')}
            onPress={() => go('Claim', { stay_id: id })}
          />
        )}
        <MenuItem
          icon={Timer1}
          label={t('stay.timesheet')}
          onPress={() => go('Timesheet', { user_id: stay.user_id, ...monthOf(stay.date) })}
        />
        {mayEdit && !stay.cancelled && (
          <MenuItem
            icon={CloseCircle}
            tone="danger"
            label={t('edit.cancel')}
            onPress={() => setSheet('cancel')}
          />
        )}
      </Menu>
      {sheet === 'correct' && (
        <TimesSheet
          title={t(stay.out_at ? 'edit.correct' : 'edit.recordOut')}
          stay={stay}
          offered={{
            in_at: stay.in_at,
            out_at: stay.out_at ?? likelyCheckOut(stay, stay.shifts, clock.now()),
          }}
          onSubmit={(times, reason) => write('correctStay', { id, ...changedTimes(times, stay), reason })}
          onClose={close}
        />
      )}
      {sheet === 'cancel' && (
        <NoteSheet
          title={t('edit.cancel')}
          message={t('edit.cancelMessage')}
          name="reason"
          label={common('reason')}
          submitLabel={t('edit.cancel')}
          destructive
          onSubmit={(reason) => write('cancelStay', { id, reason })}
          onClose={close}
        />
      )}
    </>
  );
}
