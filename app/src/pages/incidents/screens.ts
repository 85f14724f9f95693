import type { Screens } from '../../routes/screen';

export const incidentScreens = {} satisfies Screens;
