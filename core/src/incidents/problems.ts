import type { ProblemEntries } from '../problems/entry';

export const incidentProblems = {
  not_repairable: {
    status: 422,
    en: 'Only a hazard or a fault can become a work order.',
    es: 'Solo un peligro o una avería puede convertirse en una orden de trabajo.',
  },
  repair_not_done: {
    status: 422,
    en: 'There is no finished repair to check.',
    es: 'No hay ninguna reparación terminada que comprobar.',
  },
} satisfies ProblemEntries;
