import { managerRoles } from '../../access/roles';
import type { Kinds } from './kind';

export const patrolKinds = {
  patrol_missed: {
    for: managerRoles,
    opens: 'patrol_run',
    tone: 'warning',
    en: ['Patrol missed', '{route}, due {when}, was not started.'],
    es: ['Ronda no realizada', '{route}, prevista para el {when}, no se inició.'],
  },
  patrol_overrun: {
    for: managerRoles,
    opens: 'patrol_run',
    tone: 'danger',
    mailed: true,
    neverMuted: true,
    en: ['Patrol running over', '{guard} has not finished {route} at {site}. Last checkpoint: {checkpoint}.'],
    es: [
      'Ronda fuera de tiempo',
      '{guard} no ha terminado {route} en {site}. Último punto de control: {checkpoint}.',
    ],
  },
  patrol_suspect: {
    for: managerRoles,
    opens: 'patrol_run',
    tone: 'warning',
    en: ['Suspect patrol', 'A scan by {guard} on {route} may not have been made at its checkpoint.'],
    es: [
      'Ronda sospechosa',
      'Puede que un escaneo de {guard} en {route} no se hiciera en su punto de control.',
    ],
  },
} as const satisfies Kinds;
