import type { Screens } from '../../routes/screen';
import { InvitesScreen } from './InvitesScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Invites: undefined;
  }
}

export const inviteScreens = {
  Invites: { path: 'people/invites', component: InvitesScreen, for: 'users.manage' },
} satisfies Screens;
