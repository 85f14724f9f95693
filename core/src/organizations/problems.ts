import type { ProblemEntries } from '../problems/entry';

export const organizationProblems = {
  invalid_currency: {
    status: 400,
    en: 'Enter a three-letter currency code such as USD.',
    es: 'Escribe un código de moneda de tres letras, como EUR.',
  },
  already_in_organization: {
    status: 409,
    en: 'You already belong to an organization.',
    es: 'Ya perteneces a una organización.',
  },
} satisfies ProblemEntries;
