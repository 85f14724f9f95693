import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Scanner: undefined;
    Label: { code: string };
  }
}

export const tagScreens = {
  Scanner: { path: 'scan', component: later('ScannerScreen'), for: 'tags.resolve' },
  Label: { path: 't/:code', component: later('LabelScreen'), for: 'tags.resolve' },
} satisfies Screens;
