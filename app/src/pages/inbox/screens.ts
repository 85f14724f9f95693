import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Inbox: { unread?: 'true' };
    NoticeSettings: undefined;
    NoticeLink: { type: string; id: string };
  }
}

export const inboxScreens = {
  Inbox: {
    path: 'inbox',
    component: later('InboxScreen'),
    for: 'inbox.read',
    menu: { icon: Notification, label: () => textsOf('inbox')('title') },
  },
  NoticeSettings: { path: 'inbox/settings', component: later('NoticeSettingsScreen'), for: 'inbox.read' },
  NoticeLink: { path: 'inbox/:type/:id', component: later('NoticeLinkScreen'), for: 'inbox.read' },
} satisfies Screens;
