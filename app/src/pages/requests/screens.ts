import type { Screens } from '../../routes/screen';

export const requestScreens = {} satisfies Screens;
