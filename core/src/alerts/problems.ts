import type { ProblemEntries } from '../problems/entry';

export const alertProblems = {
  own_alert: {
    status: 422,
    en: 'Another manager has to answer your own SOS.',
    es: 'Otro responsable tiene que atender tu propio SOS.',
  },
  never_muted: {
    status: 422,
    en: 'This kind of notice concerns safety, and cannot be muted.',
    es: 'Este tipo de aviso afecta a la seguridad y no se puede silenciar.',
  },
} satisfies ProblemEntries;
