import type { Screens } from '../../routes/screen';

export const inviteScreens = {} satisfies Screens;
