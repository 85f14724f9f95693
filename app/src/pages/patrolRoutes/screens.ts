import { textsOf } from '../../i18n/i18n';
import { later, laterIcon } from '../../routes/later';
import type { Screens } from '../../routes/screen';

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
    component: later('RoutesScreen'),
    for: 'routes.read',
    menu: { icon: laterIcon('Map1Icon'), label: () => textsOf('shell')('menu.patrolRoutes') },
  },
  NewRoute: { path: 'routes/new', component: later('NewRouteScreen'), for: 'routes.manage' },
  Route: { path: 'routes/:id', component: later('RouteScreen'), for: 'routes.read' },
  RouteEditor: { path: 'routes/:id/edit', component: later('RouteEditorScreen'), for: 'routes.manage' },
} satisfies Screens;
