import { textsOf } from '../../i18n/i18n';
import { later, laterIcon } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Timesheets: { from?: string; to?: string; q?: string };
    Timesheet: { user_id: string; from?: string; to?: string; site_id?: string };
  }
}

export const timesheetScreens = {
  Timesheets: {
    path: 'timesheets',
    component: later('TimesheetsScreen'),
    for: 'attendance.manage',
    menu: { icon: laterIcon('Timer1Icon'), label: () => textsOf('shell')('menu.timesheets') },
  },
  Timesheet: { path: 'timesheets/:user_id', component: later('TimesheetScreen'), for: 'attendance.record' },
} satisfies Screens;
