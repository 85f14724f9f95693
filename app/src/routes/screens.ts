import { authScreens } from '../pages/auth/screens';
import { profileScreens } from '../pages/profile/screens';
import { siteScreens } from '../pages/sites/screens';
import { todayScreens } from '../pages/today/screens';
import type { ScreenEntry, ScreenName } from './screen';

export const screens: Record<ScreenName, ScreenEntry> = {
  ...authScreens,
  ...profileScreens,
  ...todayScreens,
  ...siteScreens,
};
