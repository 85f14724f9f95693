import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { AuditScreen, type AuditedType } from './AuditScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Audit: { record_type?: AuditedType; record_id?: string; actor_id?: string };
  }
}

export const auditScreens = {
  Audit: {
    path: 'audit',
    component: AuditScreen,
    for: 'audit.read',
    menu: { icon: ClipboardText, label: () => textsOf('audit')('title') },
  },
} satisfies Screens;
