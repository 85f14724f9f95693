import { textsOf } from '../../i18n/i18n';
import { later, laterIcon } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    /** `week` is any date in it. `sheet` is open on arrival. */
    Roster: { week?: string; sheet?: 'template' | 'assign' };
    ShiftTemplates: { archived?: 'true' };
    Leave: { q?: string };
  }
}

export const rosterScreens = {
  Roster: {
    path: 'roster',
    component: later('RosterScreen'),
    for: 'roster.manage',
    menu: { icon: laterIcon('CalendarIcon'), label: () => textsOf('shell')('menu.roster') },
  },
  ShiftTemplates: { path: 'roster/shifts', component: later('TemplatesScreen'), for: 'roster.manage' },
  Leave: { path: 'roster/leave', component: later('LeaveScreen'), for: 'roster.manage' },
} satisfies Screens;
