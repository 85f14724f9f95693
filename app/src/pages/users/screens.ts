import type { Screens } from '../../routes/screen';

export const userScreens = {} satisfies Screens;
