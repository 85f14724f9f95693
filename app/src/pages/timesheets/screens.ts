import type { Screens } from '../../routes/screen';

export const timesheetScreens = {} satisfies Screens;
