import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import type { SortParams } from '../../routes/useSort';
import { PatrolsScreen } from './PatrolsScreen';
import { RunScreen } from './RunScreen';
import { MyPatrolsScreen } from './walking/MyPatrolsScreen';
import { WalkScreen } from './walking/WalkScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    /** With no parameter, today's runs. `status` may hold several, separated by commas. */
    Patrols: SortParams & {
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
  Patrols: { path: 'patrols', component: PatrolsScreen, for: 'routes.read', menu },
  PatrolRun: { path: 'patrols/:id', component: RunScreen, for: 'routes.read' },
  MyPatrols: { path: 'rounds', component: MyPatrolsScreen, for: 'patrols.walk', menu },
  Walk: { path: 'rounds/:id', component: WalkScreen, for: 'patrols.walk' },
} satisfies Screens;
