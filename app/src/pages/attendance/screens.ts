import type { Screens } from '../../routes/screen';

export const attendanceScreens = {} satisfies Screens;
