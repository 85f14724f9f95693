import type { ProblemEntries } from '../problems/entry';

export const authProblems = {
  wrong_credentials: {
    status: 401,
    en: 'That e-mail and password do not match.',
    es: 'El correo y la contraseña no coinciden.',
  },
  too_many_passwords: {
    status: 429,
    en: 'Too many wrong passwords. Sign in with a mailed link, or try again in {minutes} min.',
    es: 'Demasiadas contraseñas incorrectas. Entra con un enlace por correo o prueba en {minutes} min.',
  },
  too_many_codes: {
    status: 429,
    en: 'Too many wrong codes. Open the link in the mail instead.',
    es: 'Demasiados códigos incorrectos. Abre el enlace del correo.',
  },
  too_many_links: {
    status: 429,
    en: 'Several links were sent already. Use the newest, or ask again in {minutes} min.',
    es: 'Ya se enviaron varios enlaces. Usa el más reciente o pide otro en {minutes} min.',
  },
  link_not_valid: {
    status: 401,
    en: 'This link has expired or was already used. Ask for a new one.',
    es: 'Este enlace caducó o ya se usó. Pide uno nuevo.',
  },
  account_deactivated: {
    status: 401,
    en: 'Your account is deactivated. Ask your administrator.',
    es: 'Tu cuenta está desactivada. Consulta a tu administrador.',
  },
  not_a_server: {
    status: 400,
    field: 'serverUrl',
    en: 'No Keyround server answered there. Check the address and your connection.',
    es: 'Ahí no respondió ningún servidor de Keyround. Revisa la dirección y tu conexión.',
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
    en: 'That is not your current password.',
    es: 'Esa no es tu contraseña actual.',
  },
} satisfies ProblemEntries;
