import type { RecordType } from '@keyround/core/api/recordTypes';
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

const icons: Partial<Record<RecordType, Glyph>> = {
  alert: Alarm,
  work_order: ClipboardText,
  part: Box,
  roster_entry: Calendar,
  shift_gap: UserRemove,
  evacuation: UserTick,
  attendance: Clock,
  patrol_run: Routing,
  incident: Danger,
  request: MessageQuestion,
};

export const iconOfRecord = (type: RecordType) => icons[type] ?? Notification;
