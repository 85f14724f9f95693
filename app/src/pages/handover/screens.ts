import Book1 from 'iconsax-react-nativejs/dist/esm/Book1';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    SiteNotes: { site_id?: string };
  }
}

export const handoverScreens = {
  SiteNotes: {
    path: 'site-notes',
    component: later('SiteNotesScreen'),
    for: 'attendance.record',
    menu: { icon: Book1, label: () => textsOf('handover')('title') },
  },
} satisfies Screens;
