import type { Screens } from '../../routes/screen';

export const workOrderScreens = {} satisfies Screens;
