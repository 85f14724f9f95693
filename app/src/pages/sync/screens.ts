import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Sync: undefined;
  }
}

export const syncScreens = {
  Sync: { path: 'sync', component: later('SyncScreen'), for: 'member' },
} satisfies Screens;
