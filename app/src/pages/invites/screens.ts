import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Invites: { q?: string };
  }
}

export const inviteScreens = {
  Invites: { path: 'people/invites', component: later('InvitesScreen'), for: 'users.manage' },
} satisfies Screens;
