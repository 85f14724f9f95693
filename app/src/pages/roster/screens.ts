import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { LeaveScreen } from './LeaveScreen';
import { RosterScreen } from './RosterScreen';
import { TemplatesScreen } from './TemplatesScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    /** `week` is any date in it. */
    Roster: { week?: string };
    ShiftTemplates: { archived?: 'true' };
    Leave: undefined;
  }
}

export const rosterScreens = {
  Roster: {
    path: 'roster',
    component: RosterScreen,
    for: 'roster.manage',
    menu: { icon: Calendar, label: () => textsOf('roster')('title') },
  },
  ShiftTemplates: { path: 'roster/shifts', component: TemplatesScreen, for: 'roster.manage' },
  Leave: { path: 'roster/leave', component: LeaveScreen, for: 'roster.manage' },
} satisfies Screens;
