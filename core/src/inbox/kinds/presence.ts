import { managerRoles } from '../../access/roles';
import type { Kinds } from './kind';

const aboutCover = { for: managerRoles, opens: 'shift_gap' } as const;

export const presenceKinds = {
  no_show: {
    ...aboutCover,
    tone: 'danger',
    en: ['No-show needs cover', '{who} has not checked in for {shift} at {site}, {when}.{rounds}{orders}'],
    es: ['Ausencia por cubrir', '{who} no ha fichado en {shift}, {site}, {when}.{rounds}{orders}'],
  },
  leave_uncovered: {
    ...aboutCover,
    tone: 'warning',
    en: ['Leave needs cover', '{who} will miss {shift} at {site}, {when}{more}.{rounds}{orders}'],
    es: ['Permiso por cubrir', '{who} faltará a {shift} en {site}, {when}{more}.{rounds}{orders}'],
  },
  cover_spare: {
    ...aboutCover,
    en: ['Cover may not be needed', '{who} is on {shift} at {site}, {when}{more}, after all.'],
    es: ['Quizá sobre la sustitución', 'Al final {who} sí hace {shift} en {site}, {when}{more}.'],
  },
  evacuation_started: {
    for: managerRoles,
    opens: 'evacuation',
    tone: 'danger',
    neverMuted: true,
    en: ['Evacuation roll call', '{who} started it at {site}. Help to tick people off.'],
    es: ['Recuento de evacuación', '{who} lo ha iniciado en {site}. Ayuda a localizar a todos.'],
  },
} as const satisfies Kinds;
