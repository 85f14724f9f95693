import type { Screens } from '../../routes/screen';

export const organizationScreens = {} satisfies Screens;
