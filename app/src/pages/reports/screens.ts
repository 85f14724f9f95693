import type { ReportType } from '@keyround/core/reports/contract';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import type { PeriodParams } from '../dashboard/periods';
import { ReportsScreen } from './ReportsScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Reports: PeriodParams & { type?: ReportType };
  }
}

export const reportScreens = {
  Reports: {
    path: 'reports',
    component: ReportsScreen,
    for: 'reports.read',
    menu: { icon: DocumentText, label: () => textsOf('reports')('title') },
  },
} satisfies Screens;
