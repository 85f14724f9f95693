import type { RecordType } from '@keyround/core/api/recordTypes';
import type { PushPayload } from '@keyround/core/push/pushService';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';
import type { Glyph } from '../../components/Icon';
import { go, navigationRef } from '../../routes/navigate';
import { useWrite } from '../../services/useWrite';

type Target = Parameters<typeof go>;

/** The records that a notice can be about. */
const records: Partial<Record<RecordType, { icon: Glyph; screen: (id: string) => Target }>> = {
  alert: { icon: Alarm, screen: (id) => ['Alert', { id }] },
  work_order: { icon: ClipboardText, screen: (id) => ['WorkOrder', { id }] },
  part: { icon: Box, screen: (id) => ['Part', { id }] },
  roster_entry: { icon: Calendar, screen: () => ['MyShifts'] },
  shift_gap: { icon: UserRemove, screen: (id) => ['ShiftGap', { id }] },
  evacuation: { icon: UserTick, screen: (id) => ['Evacuation', { id }] },
  attendance: { icon: Clock, screen: (id) => ['Stay', { id }] },
  patrol_run: { icon: Routing, screen: (id) => ['PatrolRun', { id }] },
  incident: { icon: Danger, screen: (id) => ['Incident', { id }] },
  request: { icon: MessageQuestion, screen: (id) => ['Request', { id }] },
};

export const iconOfRecord = (type: RecordType) => records[type]?.icon ?? Notification;

/** A link or a tap that starts the app comes before its navigator. */
function whenNavigable(navigate: () => void) {
  if (navigationRef.isReady()) return navigate();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    navigate();
  });
}

/** Opens a notice's record, or else the inbox, and marks the notices about that record as read. */
export function useOpenRecord() {
  const write = useWrite();
  return (record: PushPayload['opens'] | undefined, open = go) => {
    // With no signal it opens all the same, and stays unread.
    if (record) void write('markNoticesRead', { record_id: record.id }).catch(() => {});
    const target: Target = (record && records[record.type]?.screen(record.id)) ?? ['Inbox'];
    whenNavigable(() => open(...target));
  };
}
