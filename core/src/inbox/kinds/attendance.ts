import { managerRoles, staffRoles } from '../../access/roles';
import type { Kinds } from './kind';

const aboutOwnShifts = { for: staffRoles, opens: 'roster_entry' } as const;

export const attendanceKinds = {
  shifts_added: {
    ...aboutOwnShifts,
    en: ['New on your roster', '{shift} at {site}, {when}{more}'],
    es: ['Nuevo en tu cuadrante', '{shift} en {site}, {when}{more}'],
  },
  shifts_retimed: {
    ...aboutOwnShifts,
    tone: 'warning',
    en: ['Your shift’s hours changed', '{shift} at {site}, {when}{more}'],
    es: ['Cambió el horario de tu turno', '{shift} en {site}, {when}{more}'],
  },
  shifts_removed: {
    ...aboutOwnShifts,
    tone: 'warning',
    en: ['Taken off your roster', '{shift} at {site}, {when}{more}'],
    es: ['Retirado de tu cuadrante', '{shift} en {site}, {when}{more}'],
  },
  correction_claimed: {
    for: managerRoles,
    opens: 'attendance',
    en: ['Correction to review', '{who}: “{reason}”'],
    es: ['Corrección por revisar', '{who}: «{reason}»'],
  },
  correction_approved: {
    for: staffRoles,
    opens: 'attendance',
    en: ['Your hours were corrected', 'Decided by {who}. “{reason}”'],
    es: ['Se corrigieron tus horas', 'Lo decidió {who}. «{reason}»'],
  },
  correction_rejected: {
    for: staffRoles,
    opens: 'attendance',
    tone: 'warning',
    en: ['Your correction was rejected', 'Decided by {who}. “{reason}”'],
    es: ['Se rechazó tu corrección', 'Lo decidió {who}. «{reason}»'],
  },
} as const satisfies Kinds;
