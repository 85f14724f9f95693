import type { Screens } from '../../routes/screen';

export const alertScreens = {} satisfies Screens;
