import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    /** With no parameter, today's runs. `status` may hold several, separated by commas. */
    Patrols: {
      view?: 'today' | 'history' | 'coming';
      from?: string;
      to?: string;
      status?: string;
      route_id?: string;
      guard_id?: string;
      suspect?: 'true';
      extra?: 'true' | 'false';
    };
    PatrolRun: { id: string };
    MyPatrols: { route_id?: string };
    Walk: { id: string; camera?: 'open' };
  }
}

const menu = { icon: Routing, label: () => textsOf('patrols')('title') };

export const patrolScreens = {
  Patrols: { path: 'patrols', component: later('PatrolsScreen'), for: 'routes.read', menu },
  PatrolRun: { path: 'patrols/:id', component: later('RunScreen'), for: 'routes.read' },
  MyPatrols: { path: 'rounds', component: later('MyPatrolsScreen'), for: 'patrols.walk', menu },
  Walk: { path: 'rounds/:id', component: later('WalkScreen'), for: 'patrols.walk' },
} satisfies Screens;
