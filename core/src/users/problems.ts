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
  last_admin: {
    status: 409,
    en: 'An organization needs an administrator. Make someone else one first.',
    es: 'La organización necesita un administrador. Nombra antes a otra persona.',
  },
  account_deleted: {
    status: 409,
    en: 'This account was deleted. Invite the person again instead.',
    es: 'Esta cuenta se eliminó. Vuelve a invitar a la persona.',
  },
  still_active: {
    status: 409,
    en: 'Deactivate this person before deleting their account.',
    es: 'Desactiva a esta persona antes de eliminar su cuenta.',
  },
  address_taken: {
    status: 409,
    field: 'email',
    en: 'Another account already has this address.',
    es: 'Otra cuenta ya tiene este correo.',
  },
} satisfies ProblemEntries;
