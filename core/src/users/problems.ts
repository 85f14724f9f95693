import type { ProblemEntries } from '../problems/entry';

export const userProblems = {
  person_deactivated: {
    status: 422,
    en: 'This person is deactivated.',
    es: 'Esta persona está desactivada.',
  },
  person_in_other_role: {
    status: 422,
    en: 'This person’s role cannot be given this.',
    es: 'El rol de esta persona no permite asignarle esto.',
  },
  person_at_other_site: {
    status: 422,
    en: 'This person does not work at that site.',
    es: 'Esta persona no trabaja en esa sede.',
  },
} satisfies ProblemEntries;
