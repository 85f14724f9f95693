import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { TodayScreen } from './TodayScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Today: undefined;
  }
}

export const todayScreens = {
  Today: {
    path: 'today',
    component: TodayScreen,
    for: 'attendance.record',
    menu: { icon: Home2, label: () => textsOf('common')('today') },
  },
} satisfies Screens;
