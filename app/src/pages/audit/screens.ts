import type { Screens } from '../../routes/screen';

export const auditScreens = {} satisfies Screens;
