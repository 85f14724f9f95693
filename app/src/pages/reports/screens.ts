import type { ReportType } from '@keyround/core/reports/contract';
import { textsOf } from '../../i18n/i18n';
import { later, laterIcon } from '../../routes/later';
import type { Screens } from '../../routes/screen';
import type { PeriodParams } from '../dashboard/periods';

declare module '../../routes/screen' {
  interface ScreenParams {
    Reports: PeriodParams & { type?: ReportType };
  }
}

export const reportScreens = {
  Reports: {
    path: 'reports',
    component: later('ReportsScreen'),
    for: 'reports.read',
    menu: { icon: laterIcon('DocumentTextIcon'), label: () => textsOf('shell')('menu.reports') },
  },
} satisfies Screens;
