import type { ProblemEntries } from '../problems/entry';

export const organizationProblems = {
  invalid_currency: {
    status: 400,
    en: 'Enter a three-letter currency code such as USD.',
    es: 'Escribe un código de moneda de tres letras, como EUR.',
  },
  already_in_organization: {
    status: 409,
    en: 'This account already belongs to an organization, and cannot join another.',
    es: 'Esta cuenta ya pertenece a una organización y no puede unirse a otra.',
  },
  sign_up_by_invite: {
    status: 403,
    en: 'This server is joined by invite. Ask an administrator for one.',
    es: 'A este servidor se entra por invitación. Pide una a un administrador.',
  },
  not_sole_member: {
    status: 409,
    en: 'You can leave only while nobody else has joined.',
    es: 'Solo puedes salir mientras nadie más se haya unido.',
  },
} satisfies ProblemEntries;
