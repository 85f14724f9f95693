import type { Screens } from '../../routes/screen';
import { LinkScreen } from './LinkScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Link: undefined;
  }
}

export const authScreens = {
  Link: { path: 'link', component: LinkScreen, for: 'visitor' },
} satisfies Screens;
