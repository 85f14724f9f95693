import type { Screens } from '../../routes/screen';

export const syncScreens = {} satisfies Screens;
