import type { ProblemEntries } from '../problems/entry';

export const patrolProblems = {
  not_on_route: {
    status: 422,
    en: 'That is not a checkpoint of this route.',
    es: 'No es un punto de control de esta ruta.',
  },
  run_finished: {
    status: 409,
    en: 'This was recorded after the patrol was finished.',
    es: 'Esto se registró después de terminar la ronda.',
  },
  before_run_start: {
    status: 422,
    en: 'This is dated before the patrol started. Check the phone’s clock.',
    es: 'La hora es anterior al inicio de la ronda. Revisa el reloj del teléfono.',
  },
} satisfies ProblemEntries;
