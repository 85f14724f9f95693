import User from 'iconsax-react-nativejs/dist/esm/User';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { ProfileScreen } from './ProfileScreen';

export const profileScreens = {
  Profile: {
    path: 'profile',
    component: ProfileScreen,
    for: 'member',
    menu: { icon: User, label: () => textsOf('profile')('title') },
  },
} satisfies Screens;
