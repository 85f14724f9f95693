import Briefcase from 'iconsax-react-nativejs/dist/esm/Briefcase';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { OrganizationEditorScreen } from './OrganizationEditorScreen';
import { OrganizationScreen } from './OrganizationScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Organization: undefined;
    OrganizationEditor: undefined;
  }
}

export const organizationScreens = {
  Organization: {
    path: 'organization',
    component: OrganizationScreen,
    for: 'organization.manage',
    menu: { icon: Briefcase, label: () => textsOf('organizations')('title') },
  },
  OrganizationEditor: {
    path: 'organization/edit',
    component: OrganizationEditorScreen,
    for: 'organization.manage',
  },
} satisfies Screens;
