import User from 'iconsax-react-nativejs/dist/esm/User';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { AccountScreen } from './AccountScreen';
import { PasswordScreen } from './PasswordScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { ProfileScreen } from './ProfileScreen';
import { RecordedScreen } from './RecordedScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    ProfileEditor: undefined;
    Account: undefined;
    Password: undefined;
    Recorded: undefined;
  }
}

export const profileScreens = {
  Profile: {
    path: 'profile',
    component: ProfileScreen,
    for: 'member',
    menu: { icon: User, label: () => textsOf('profile')('title') },
  },
  ProfileEditor: { path: 'profile/edit', component: ProfileEditorScreen, for: 'member' },
  Account: { path: 'profile/account', component: AccountScreen, for: 'member' },
  Password: { path: 'profile/password', component: PasswordScreen, for: 'member' },
  Recorded: { path: 'profile/recorded', component: RecordedScreen, for: 'attendance.record' },
} satisfies Screens;
