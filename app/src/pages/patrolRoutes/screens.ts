import type { Screens } from '../../routes/screen';

export const patrolRouteScreens = {} satisfies Screens;
