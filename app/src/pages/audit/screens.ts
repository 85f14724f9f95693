import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';
import type { AuditedType } from './AuditScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Audit: { record_type?: AuditedType; record_id?: string; actor_id?: string };
  }
}

export const auditScreens = {
  Audit: {
    path: 'audit',
    component: later('AuditScreen'),
    for: 'audit.read',
    menu: { icon: ClipboardText, label: () => textsOf('shell')('menu.audit') },
  },
} satisfies Screens;
