import { managerRoles } from '../../access/roles';
import type { Kinds } from './kind';

const aboutOwnWork = { for: [...managerRoles, 'technician'], opens: 'work_order' } as const;

export const workKinds = {
  work_assigned: {
    ...aboutOwnWork,
    en: ['Work assigned to you', '#{number} {title}'],
    es: ['Tienes un trabajo nuevo', '#{number} {title}'],
  },
  work_commented: {
    ...aboutOwnWork,
    en: ['New comment', '{who} on #{number} {title}: “{note}”'],
    es: ['Comentario nuevo', '{who}, en #{number} {title}: «{note}»'],
  },
  work_cancelled: {
    ...aboutOwnWork,
    tone: 'warning',
    en: ['Your work was cancelled', '#{number} {title}'],
    es: ['Se canceló un trabajo tuyo', '#{number} {title}'],
  },
  work_after_cancel: {
    for: managerRoles,
    opens: 'work_order',
    tone: 'warning',
    en: [
      'Work on a cancelled order',
      '{who} worked on #{number} {title} before hearing that it was cancelled.',
    ],
    es: [
      'Trabajo en una orden cancelada',
      '{who} trabajó en #{number} {title} sin saber que estaba cancelada.',
    ],
  },
  low_stock: {
    for: managerRoles,
    opens: 'part',
    tone: 'warning',
    en: ['Low stock', '{part}: {qty} {unit} left, under the minimum of {minimum}.'],
    es: ['Pocas existencias', '{part}: {qty} {unit}, por debajo del mínimo de {minimum}.'],
  },
} as const satisfies Kinds;
