import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { NewRouteScreen, RouteEditorScreen } from './RouteEditorScreen';
import { RouteScreen } from './RouteScreen';
import { RoutesScreen } from './RoutesScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Routes: { q?: string; archived?: 'true' };
    NewRoute: undefined;
    Route: { id: string };
    RouteEditor: { id: string };
  }
}

export const patrolRouteScreens = {
  Routes: {
    path: 'routes',
    component: RoutesScreen,
    for: 'routes.read',
    menu: { icon: Map1, label: () => textsOf('patrolRoutes')('title') },
  },
  NewRoute: { path: 'routes/new', component: NewRouteScreen, for: 'routes.manage' },
  Route: { path: 'routes/:id', component: RouteScreen, for: 'routes.read' },
  RouteEditor: { path: 'routes/:id/edit', component: RouteEditorScreen, for: 'routes.manage' },
} satisfies Screens;
