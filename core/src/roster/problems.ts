import type { ProblemEntries } from '../problems/entry';

export const rosterProblems = {
  already_rostered: {
    status: 409,
    en: 'This person is already on that shift.',
    es: 'Esta persona ya tiene ese turno.',
  },
  shift_worked: {
    status: 409,
    en: 'This shift has been worked, so it stays on the roster. If it is the wrong one, roster the right one first.',
    es: 'Este turno ya se ha trabajado y se queda en el cuadrante. Si no era este, asigna antes el correcto.',
  },
  shift_archived: {
    status: 422,
    field: 'template_id',
    en: 'This shift or its site is archived.',
    es: 'Este turno o su sede están archivados.',
  },
  not_active_staff: {
    status: 422,
    en: '{name} is not an active member of staff.',
    es: '{name} no forma parte del personal activo.',
  },
  supervises_elsewhere: {
    status: 422,
    en: '{name} does not supervise this site. An administrator can add them to it.',
    es: '{name} no supervisa esta sede. Un administrador puede asignársela.',
  },
  start_outside_shift: {
    status: 422,
    field: 'start_time',
    en: 'Choose a time within the shift.',
    es: 'Elige una hora dentro del turno.',
  },
  no_such_days: {
    status: 400,
    en: 'None of these days falls between the two dates.',
    es: 'Ninguno de estos días cae entre las dos fechas.',
  },
  leave_overlaps: {
    status: 409,
    en: 'This person already has leave on some of those days.',
    es: 'Esta persona ya tiene un permiso en alguno de esos días.',
  },
  range_backwards: {
    status: 422,
    field: 'to',
    en: 'The last day is before the first.',
    es: 'El último día es anterior al primero.',
  },
  range_too_long: {
    status: 422,
    field: 'to',
    en: 'Choose a period of at most {limit} days.',
    es: 'Elige un periodo de {limit} días como máximo.',
  },
} satisfies ProblemEntries;
