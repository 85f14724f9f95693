import type { Screens } from '../../routes/screen';

export const partScreens = {} satisfies Screens;
