import type { Screens } from '../../routes/screen';

export const rosterScreens = {} satisfies Screens;
