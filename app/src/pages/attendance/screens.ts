import type { BoardState } from '@keyround/core/attendance/records';
import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import People from 'iconsax-react-nativejs/dist/esm/People';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { BoardScreen, type BoardView } from './board/BoardScreen';
import { CheckInScreen, CheckOutScreen } from './checkIn/CheckInScreen';
import { ClaimScreen } from './corrections/ClaimScreen';
import { RecordStayScreen } from './corrections/RecordStayScreen';
import { MyShiftsScreen } from './MyShiftsScreen';
import { StayScreen } from './stay/StayScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    CheckIn: { site_id?: string };
    CheckOut: undefined;
    MyShifts: undefined;
    /** About a stay, a parked check-in or check-out, or else a check-in that was missed. */
    Claim: { stay_id?: string; parked?: string; site_id?: string };
    Attendance: { view?: BoardView; state?: BoardState; q?: string; from?: string; to?: string };
    RecordStay: { user_id?: string; site_id?: string; in_at?: string };
    Stay: { id: string };
  }
}

export const attendanceScreens = {
  CheckIn: { path: 'check-in', component: CheckInScreen, for: 'attendance.record' },
  CheckOut: { path: 'check-out', component: CheckOutScreen, for: 'attendance.record' },
  MyShifts: {
    path: 'my-shifts',
    component: MyShiftsScreen,
    for: 'attendance.record',
    menu: { icon: CalendarTick, label: () => textsOf('attendance')('mine.title') },
  },
  Claim: { path: 'my-shifts/claim', component: ClaimScreen, for: 'attendance.record' },
  Attendance: {
    path: 'attendance',
    component: BoardScreen,
    for: 'attendance.manage',
    menu: { icon: People, label: () => textsOf('attendance')('board.title') },
  },
  RecordStay: { path: 'attendance/new', component: RecordStayScreen, for: 'attendance.manage' },
  Stay: { path: 'attendance/:id', component: StayScreen, for: 'attendance.record' },
} satisfies Screens;
