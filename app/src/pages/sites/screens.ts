import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { NewSiteScreen, SiteEditorScreen } from './SiteEditorScreen';
import { SitesScreen } from './SitesScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Sites: { q?: string; archived?: 'true' };
    NewSite: undefined;
    SiteEditor: { id: string };
  }
}

export const siteScreens = {
  Sites: {
    path: 'sites',
    component: SitesScreen,
    for: 'sites.manage',
    menu: { icon: Buildings, label: () => textsOf('sites')('title') },
  },
  NewSite: { path: 'sites/new', component: NewSiteScreen, for: 'sites.manage' },
  SiteEditor: { path: 'sites/:id', component: SiteEditorScreen, for: 'sites.manage' },
} satisfies Screens;
