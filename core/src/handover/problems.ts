import type { ProblemEntries } from '../problems/entry';

export const handoverProblems = {
  too_many_standing_notes: {
    status: 422,
    en: 'A site can have {limit} standing notes. Remove one first.',
    es: 'Una sede puede tener {limit} notas permanentes. Quita una primero.',
  },
  handover_note_final: {
    status: 422,
    en: 'A handover note stays as it was written. It can only be removed.',
    es: 'Una nota de relevo queda tal como se escribió. Solo se puede quitar.',
  },
} satisfies ProblemEntries;
