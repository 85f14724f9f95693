import { textsOf } from '../../i18n/i18n';
import { later, laterIcon } from '../../routes/later';
import type { Screens } from '../../routes/screen';
import type { PeriodParams } from './periods';

declare module '../../routes/screen' {
  interface ScreenParams {
    Overview: PeriodParams;
    Trends: PeriodParams;
  }
}

export const dashboardScreens = {
  Overview: {
    path: 'overview',
    component: later('OverviewScreen'),
    for: 'reports.read',
    menu: { icon: laterIcon('CategoryIcon'), label: () => textsOf('shell')('menu.dashboard') },
  },
  Trends: { path: 'overview/trends', component: later('TrendsScreen'), for: 'reports.read' },
} satisfies Screens;
