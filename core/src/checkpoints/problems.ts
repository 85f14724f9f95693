import type { ProblemEntries } from '../problems/entry';

export const checkpointProblems = {
  checkpoint_in_use: {
    status: 409,
    en: 'This checkpoint is on the route “{route}”. Take it off the route first.',
    es: 'Este punto de control está en la ruta «{route}». Quítalo antes de la ruta.',
  },
} satisfies ProblemEntries;
