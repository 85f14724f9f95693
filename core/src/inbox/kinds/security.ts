import { managerRoles } from '../../access/roles';
import type { Kinds } from './kind';

export const securityKinds = {
  patrol_missed: {
    for: managerRoles,
    opens: 'patrol_run',
    tone: 'warning',
    en: ['Patrol missed', '{route}, due {when}, was not started.'],
    es: ['Ronda no realizada', '{route}, prevista para el {when}, no se inició.'],
  },
} as const satisfies Kinds;
