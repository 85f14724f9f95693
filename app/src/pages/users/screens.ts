import type { Role } from '@keyround/core/access/roles';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { DeactivationScreen } from './DeactivationScreen';
import { PeopleScreen } from './PeopleScreen';
import { PersonEditorScreen } from './PersonEditorScreen';
import { PersonScreen } from './PersonScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    People: { q?: string; role?: Role; deactivated?: 'true' };
    Person: { id: string };
    PersonEditor: { id: string };
    Deactivation: { id: string };
  }
}

export const userScreens = {
  People: {
    path: 'people',
    component: PeopleScreen,
    for: 'users.read',
    menu: { icon: Profile2User, label: () => textsOf('users')('title') },
  },
  Person: { path: 'people/:id', component: PersonScreen, for: 'users.read' },
  PersonEditor: { path: 'people/:id/edit', component: PersonEditorScreen, for: 'users.manage' },
  Deactivation: { path: 'people/:id/deactivate', component: DeactivationScreen, for: 'users.manage' },
} satisfies Screens;
