import type { Role } from '@keyround/core/access/roles';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import type { Glyph } from '../components/Icon';
import type { TextKey } from '../i18n/i18n';
import type { ScreenName } from './screen';

export interface Tab {
  /** The tab opens the first. Several get a row to switch between them. */
  screens: [ScreenName, ...ScreenName[]];
  /** These two are the first screen's, unless given. */
  label?: TextKey<'shell'>;
  icon?: Glyph;
}

interface RoleMenu {
  tabs: Tab[];
  /** These follow the tabs' screens in the side bar. On a phone other screens lead to them. */
  more: ScreenName[];
}

const managerTabs: Tab[] = [
  { screens: ['Overview'] },
  { label: 'tab.work', screens: ['WorkOrders', 'Requests', 'PmPlans', 'Assets', 'Parts'] },
  { label: 'tab.team', screens: ['Attendance', 'Roster', 'Timesheets', 'People', 'SiteNotes', 'MyShifts'] },
  {
    label: 'tab.security',
    icon: ShieldTick,
    screens: ['Patrols', 'Incidents', 'Alerts', 'RollCall', 'Routes'],
  },
];

export const menus: Record<Role, RoleMenu> = {
  admin: { tabs: managerTabs, more: ['Reports', 'Sites'] },
  supervisor: { tabs: managerTabs, more: ['Reports'] },
  technician: {
    tabs: [
      { screens: ['Today'] },
      { label: 'tab.work', screens: ['WorkOrders'] },
      { screens: ['Assets', 'Parts'] },
      { screens: ['Inbox'] },
    ],
    more: [],
  },
  guard: {
    tabs: [
      { screens: ['Today'] },
      { screens: ['MyPatrols'] },
      { screens: ['Incidents'] },
      { screens: ['Inbox'] },
    ],
    more: [],
  },
  occupant: { tabs: [{ screens: ['Requests'] }, { screens: ['Inbox'] }], more: [] },
};

/** The screens that stand side by side under the bar. Every other one is pushed over them. */
export const topScreensOf = (role: Role): ScreenName[] => [
  ...menus[role].tabs.flatMap((tab) => tab.screens),
  'Profile',
  ...menus[role].more,
];
