import type { RequestStatus } from '@keyround/core/requests/records';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';
import { ScannedCodeScreen } from './visitors/ScannedCodeScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    /** With no status, a manager gets those that wait for triage. */
    Requests: {
      q?: string;
      status?: RequestStatus | 'all';
      category?: string;
      from?: string;
      to?: string;
    };
    NewRequest: undefined;
    Request: { id: string };
    RequestSettings: undefined;
    Poster: { id: string };
    ScannedPoster: { code: string };
    VisitorsLabel: { code: string };
    OccupantsLabel: { code: string };
    PrivateLink: { token: string };
  }
}

export const requestScreens = {
  Requests: {
    path: 'requests',
    component: later('RequestsScreen'),
    for: 'requests.submit',
    menu: { icon: MessageQuestion, label: () => textsOf('requests')('title') },
  },
  NewRequest: { path: 'requests/new', component: later('NewRequestScreen'), for: 'requests.submit' },
  RequestSettings: {
    path: 'requests/settings',
    component: later('RequestSettingsScreen'),
    for: 'organization.manage',
  },
  Poster: { path: 'requests/posters/:id', component: later('PosterScreen'), for: 'sites.manage' },
  Request: { path: 'requests/:id', component: later('RequestScreen'), for: 'requests.submit' },
  ScannedPoster: { path: 'p/:code', component: ScannedCodeScreen, for: 'anyone' },
  // Staff who open a label's address get the asset instead.
  VisitorsLabel: { path: 't/:code', component: ScannedCodeScreen, for: 'visitor' },
  OccupantsLabel: { path: 't/:code', component: ScannedCodeScreen, for: 'requests.rate' },
  PrivateLink: { path: 'r/:token', component: later('PrivateLinkScreen'), for: 'anyone' },
} satisfies Screens;
