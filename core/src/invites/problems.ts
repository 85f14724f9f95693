import type { ProblemEntries } from '../problems/entry';

export const inviteProblems = {
  already_member: {
    status: 409,
    field: 'email',
    en: 'This person has joined already. Edit or reactivate them under People.',
    es: 'Esta persona ya se unió. Edítala o reactívala en Personas.',
  },
  too_many_invites: {
    status: 429,
    en: 'This would pass the limit of {limit} invites a day, so nothing was sent.',
    es: 'Se superaría el límite de {limit} invitaciones al día, así que no se envió nada.',
  },
  unreadable_address: {
    status: 400,
    en: '“{text}” is not an e-mail address.',
    es: '«{text}» no es un correo.',
  },
} satisfies ProblemEntries;
