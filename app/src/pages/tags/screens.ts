import type { Screens } from '../../routes/screen';

export const tagScreens = {} satisfies Screens;
