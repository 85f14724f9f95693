import type { Role } from '@keyround/core/access/roles';
import { textsOf } from '../../i18n/i18n';
import { later, laterIcon } from '../../routes/later';
import type { Screens } from '../../routes/screen';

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
    component: later('PeopleScreen'),
    for: 'users.read',
    menu: { icon: laterIcon('Profile2UserIcon'), label: () => textsOf('shell')('menu.users') },
  },
  Person: { path: 'people/:id', component: later('PersonScreen'), for: 'users.read' },
  PersonEditor: { path: 'people/:id/edit', component: later('PersonEditorScreen'), for: 'users.manage' },
  Deactivation: {
    path: 'people/:id/deactivate',
    component: later('DeactivationScreen'),
    for: 'users.manage',
  },
} satisfies Screens;
