import type { Alert } from '@keyround/core/alerts/contract';
import Alarm from 'iconsax-react-nativejs/dist/esm/Alarm';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { AlertScreen } from './AlertScreen';
import { AlertsScreen } from './AlertsScreen';
import { DrillScreen } from './DrillScreen';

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
    component: AlertsScreen,
    for: 'alerts.manage',
    menu: { icon: Alarm, label: () => textsOf('alerts')('title') },
  },
  Drill: { path: 'alerts/drill', component: DrillScreen, for: 'alerts.drill' },
  Alert: { path: 'alerts/:id', component: AlertScreen, for: 'alerts.manage' },
} satisfies Screens;
