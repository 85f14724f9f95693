import type { BoardState } from '@keyround/core/attendance/records';
import People from 'iconsax-react-nativejs/dist/esm/People';
import { textsOf } from '../../i18n/i18n';
import { later, laterIcon } from '../../routes/later';
import type { Screens } from '../../routes/screen';
import type { BoardView } from './board/BoardScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    CheckIn: { site_id?: string };
    CheckOut: undefined;
    MyShifts: undefined;
    /** About a stay, a parked check-in or check-out, or else a check-in that was missed. */
    Claim: { stay_id?: string; parked?: string; site_id?: string };
    Attendance: { view?: BoardView; state?: BoardState; q?: string; from?: string; to?: string };
    RecordStay: { user_id?: string; name?: string; site_id?: string; in_at?: string };
    Stay: { id: string };
  }
}

export const attendanceScreens = {
  CheckIn: { path: 'check-in', component: later('CheckInScreen'), for: 'attendance.record' },
  CheckOut: { path: 'check-out', component: later('CheckOutScreen'), for: 'attendance.record' },
  MyShifts: {
    path: 'my-shifts',
    component: later('MyShiftsScreen'),
    for: 'attendance.record',
    menu: { icon: laterIcon('CalendarTickIcon'), label: () => textsOf('attendance')('mine.title') },
  },
  Claim: { path: 'my-shifts/claim', component: later('ClaimScreen'), for: 'attendance.record' },
  Attendance: {
    path: 'attendance',
    component: later('BoardScreen'),
    for: 'attendance.manage',
    menu: { icon: People, label: () => textsOf('attendance')('board.title') },
  },
  RecordStay: { path: 'attendance/new', component: later('RecordStayScreen'), for: 'attendance.manage' },
  Stay: { path: 'attendance/:id', component: later('StayScreen'), for: 'attendance.record' },
} satisfies Screens;
