import type { Screens } from '../../routes/screen';
import { SyncScreen } from './SyncScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Sync: undefined;
  }
}

export const syncScreens = {
  Sync: { path: 'sync', component: SyncScreen, for: 'member' },
} satisfies Screens;
