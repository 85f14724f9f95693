import Category from 'iconsax-react-nativejs/dist/esm/Category';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { OverviewScreen } from './OverviewScreen';
import type { PeriodParams } from './periods';
import { TrendsScreen } from './trends/TrendsScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Overview: PeriodParams;
    Trends: PeriodParams;
  }
}

export const dashboardScreens = {
  Overview: {
    path: 'overview',
    component: OverviewScreen,
    for: 'reports.read',
    menu: { icon: Category, label: () => textsOf('dashboard')('title') },
  },
  Trends: { path: 'overview/trends', component: TrendsScreen, for: 'reports.read' },
} satisfies Screens;
