import User from 'iconsax-react-nativejs/dist/esm/User';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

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
    component: later('ProfileScreen'),
    for: 'member',
    menu: { icon: User, label: () => textsOf('shell')('menu.profile') },
  },
  ProfileEditor: { path: 'profile/edit', component: later('ProfileEditorScreen'), for: 'member' },
  Account: { path: 'profile/account', component: later('AccountScreen'), for: 'member' },
  Password: { path: 'profile/password', component: later('PasswordScreen'), for: 'member' },
  Recorded: { path: 'profile/recorded', component: later('RecordedScreen'), for: 'attendance.record' },
} satisfies Screens;
