import type { Screens } from '../../routes/screen';
import { SearchScreen } from './SearchScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Search: { q?: string };
  }
}

export const searchScreens = {
  Search: { path: 'search', component: SearchScreen, for: 'reports.read' },
} satisfies Screens;
