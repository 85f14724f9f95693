import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    RollCall: { view?: 'evacuations'; q?: string };
    Evacuation: { id: string; q?: string };
  }
}

export const rollCallScreens = {
  RollCall: {
    path: 'roll-call',
    component: later('RollCallScreen'),
    for: 'attendance.manage',
    menu: { icon: UserTick, label: () => textsOf('rollCall')('title') },
  },
  Evacuation: { path: 'evacuations/:id', component: later('EvacuationScreen'), for: 'attendance.manage' },
} satisfies Screens;
