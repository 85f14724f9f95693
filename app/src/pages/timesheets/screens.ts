import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { TimesheetScreen } from './TimesheetScreen';
import { TimesheetsScreen } from './TimesheetsScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Timesheets: { from?: string; to?: string; q?: string };
    Timesheet: { user_id: string; from?: string; to?: string; site_id?: string };
  }
}

export const timesheetScreens = {
  Timesheets: {
    path: 'timesheets',
    component: TimesheetsScreen,
    for: 'attendance.manage',
    menu: { icon: Timer1, label: () => textsOf('timesheets')('title') },
  },
  Timesheet: { path: 'timesheets/:user_id', component: TimesheetScreen, for: 'attendance.record' },
} satisfies Screens;
