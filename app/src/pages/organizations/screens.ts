import Briefcase from 'iconsax-react-nativejs/dist/esm/Briefcase';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Organization: undefined;
    OrganizationEditor: undefined;
  }
}

export const organizationScreens = {
  Organization: {
    path: 'organization',
    component: later('OrganizationScreen'),
    for: 'organization.manage',
    menu: { icon: Briefcase, label: () => textsOf('shell')('menu.organizations') },
  },
  OrganizationEditor: {
    path: 'organization/edit',
    component: later('OrganizationEditorScreen'),
    for: 'organization.manage',
  },
} satisfies Screens;
