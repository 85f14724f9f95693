import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { InboxScreen } from './InboxScreen';
import { NoticeLinkScreen } from './NoticeLinkScreen';
import { NoticeSettingsScreen } from './NoticeSettingsScreen';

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
    component: InboxScreen,
    for: 'inbox.read',
    menu: { icon: Notification, label: () => textsOf('inbox')('title') },
  },
  NoticeSettings: { path: 'inbox/settings', component: NoticeSettingsScreen, for: 'inbox.read' },
  NoticeLink: { path: 'inbox/:type/:id', component: NoticeLinkScreen, for: 'inbox.read' },
} satisfies Screens;
