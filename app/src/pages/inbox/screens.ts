import type { Screens } from '../../routes/screen';

export const inboxScreens = {} satisfies Screens;
