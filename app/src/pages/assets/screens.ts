import type { Screens } from '../../routes/screen';

export const assetScreens = {} satisfies Screens;
