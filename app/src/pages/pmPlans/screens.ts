import type { Screens } from '../../routes/screen';

export const pmPlanScreens = {} satisfies Screens;
