import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Search: { q?: string };
  }
}

export const searchScreens = {
  Search: { path: 'search', component: later('SearchScreen'), for: 'reports.read' },
} satisfies Screens;
