import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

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
    component: later('SitesScreen'),
    for: 'sites.manage',
    menu: { icon: Buildings, label: () => textsOf('shell')('menu.sites') },
  },
  NewSite: { path: 'sites/new', component: later('NewSiteScreen'), for: 'sites.manage' },
  SiteEditor: { path: 'sites/:id', component: later('SiteEditorScreen'), for: 'sites.manage' },
} satisfies Screens;
