import type { Alert } from '@keyround/core/alerts/contract';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Alerts: { status?: Alert['status'] | 'open' };
    Drill: { sent?: string };
    Alert: { id: string };
  }
}

export const alertScreens = {
  Alerts: {
    path: 'alerts',
    component: later('AlertsScreen'),
    for: 'alerts.manage',
    menu: { icon: Alarm, label: () => textsOf('alerts')('title') },
  },
  Drill: { path: 'alerts/drill', component: later('DrillScreen'), for: 'alerts.drill' },
  Alert: { path: 'alerts/:id', component: later('AlertScreen'), for: 'alerts.manage' },
} satisfies Screens;
