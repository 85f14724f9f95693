import type { Screens } from '../../routes/screen';

export const checkpointScreens = {} satisfies Screens;
