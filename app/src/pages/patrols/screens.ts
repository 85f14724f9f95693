import type { Screens } from '../../routes/screen';

export const patrolScreens = {} satisfies Screens;
