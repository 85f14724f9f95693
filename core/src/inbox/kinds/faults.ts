import { managerRoles, staffRoles } from '../../access/roles';
import type { Kinds } from './kind';

export const faultKinds = {
  fault_repaired: {
    for: staffRoles,
    opens: 'incident',
    tone: 'good',
    en: ['A fault you reported was repaired', 'The work on “{what}” is done.'],
    es: ['Han reparado una avería que comunicaste', 'El trabajo en «{what}» está terminado.'],
  },
  fault_not_fixed: {
    for: managerRoles,
    opens: 'incident',
    tone: 'warning',
    en: ['A repair did not fix the fault', '{who} at {site}: “{what}” needs a follow-up order.'],
    es: ['La reparación no resolvió la avería', '{who}, en {site}: «{what}» necesita otra orden.'],
  },
} as const satisfies Kinds;
