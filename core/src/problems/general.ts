import type { ProblemEntries } from './entry';

export const generalProblems = {
  malformed: { status: 400, en: 'The request could not be read.', es: 'No se pudo leer la solicitud.' },
  invalid_input: { status: 400, en: 'Some fields need another look.', es: 'Hay campos que revisar.' },
  bad_cursor: {
    status: 400,
    field: 'cursor',
    en: 'That page is not part of this list. Start from the first page.',
    es: 'Esa página no es de esta lista. Empieza por la primera.',
  },
  unauthenticated: { status: 401, en: 'Sign in to continue.', es: 'Inicia sesión para continuar.' },
  forbidden: { status: 403, en: 'Your role does not allow this.', es: 'Tu rol no permite hacer esto.' },
  not_found: {
    status: 404,
    en: 'This was not found, or is not yours to see.',
    es: 'No se encontró, o no tienes acceso.',
  },
  client_id_reused: {
    status: 409,
    en: 'An earlier try of this was saved, without these changes.',
    es: 'Se guardó un intento anterior, sin estos cambios.',
  },
  conflict: {
    status: 409,
    en: 'This clashes with a record that already exists.',
    es: 'Esto choca con un registro que ya existe.',
  },
  too_large: { status: 413, en: 'That is too large to send.', es: 'Es demasiado grande para enviarlo.' },
  too_many_requests: {
    status: 429,
    en: 'Too many tries. Wait a moment, then try again.',
    es: 'Demasiados intentos. Espera un momento y vuelve a probar.',
  },
  internal: {
    status: 500,
    en: 'Something went wrong on the server. Try again.',
    es: 'Algo falló en el servidor. Vuelve a intentarlo.',
  },
  unavailable: {
    status: 503,
    en: 'The server cannot reach its storage. Try again shortly.',
    es: 'El servidor no puede acceder a sus datos. Vuelve a intentarlo en breve.',
  },
  // The app raises the rest itself.
  unexpected: {
    status: 500,
    en: 'Something went wrong. Try again.',
    es: 'Algo salió mal. Vuelve a intentarlo.',
  },
  unreachable: {
    status: 503,
    en: 'The server did not answer. Check your connection and try again.',
    es: 'El servidor no respondió. Revisa tu conexión y vuelve a intentarlo.',
  },
  counted_already: {
    status: 409,
    en: 'Your earlier try was saved after all, without these changes. Saving again adds a second entry.',
    es: 'Tu intento anterior sí se guardó, sin estos cambios. Si guardas otra vez, se añade un segundo registro.',
  },
  fixed_by_first_try: {
    status: 409,
    en: 'Your earlier try was saved after all, and this can’t be changed afterwards. Put it back to go on.',
    es: 'Tu intento anterior sí se guardó, y esto ya no se puede cambiar. Déjalo como estaba para seguir.',
  },
  not_stored: {
    status: 500,
    en: 'This was not saved: the device could not store it. Free some space and try again.',
    es: 'No se guardó: el dispositivo no pudo almacenarlo. Libera espacio y vuelve a intentarlo.',
  },
  photo_lost: {
    status: 500,
    en: 'Its photo is no longer on this device, so it cannot be sent as it is.',
    es: 'Su foto ya no está en este dispositivo, así que no se puede enviar tal cual.',
  },
  other_version: {
    status: 500,
    en: 'Another version of the app saved this. Update the app, then try again.',
    es: 'Esto lo guardó otra versión de la app. Actualízala y vuelve a intentarlo.',
  },
} satisfies ProblemEntries;
