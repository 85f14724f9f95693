import type { ProblemEntries } from '../problems/entry';

export const rollCallProblems = {
  evacuation_ended: {
    status: 409,
    en: 'This roll call had already been ended.',
    es: 'Este recuento ya se había cerrado.',
  },
} satisfies ProblemEntries;
