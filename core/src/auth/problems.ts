import type { ProblemEntries } from '../problems/entry';

export const authProblems = {
  wrong_credentials: {
    status: 401,
    en: 'That e-mail and password do not match.',
    es: 'El correo y la contraseña no coinciden.',
  },
  link_not_valid: {
    status: 401,
    en: 'This link has expired or was already used. Ask for a new one.',
    es: 'Este enlace caducó o ya se usó. Pide uno nuevo.',
  },
  code_not_valid: {
    status: 401,
    field: 'code',
    en: 'That code is wrong or has expired.',
    es: 'El código es incorrecto o caducó.',
  },
  wrong_current_password: {
    status: 422,
    field: 'current_password',
    en: 'Enter your current password.',
    es: 'Escribe tu contraseña actual.',
  },
} satisfies ProblemEntries;
