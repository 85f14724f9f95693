import type { Screens } from '../../routes/screen';
import { LabelScreen } from './LabelScreen';
import { ScannerScreen } from './ScannerScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Scanner: undefined;
    Label: { code: string };
  }
}

export const tagScreens = {
  Scanner: { path: 'scan', component: ScannerScreen, for: 'tags.resolve' },
  Label: { path: 't/:code', component: LabelScreen, for: 'tags.resolve' },
} satisfies Screens;
