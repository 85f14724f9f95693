import type { ProblemEntries } from '../problems/entry';

export const coverProblems = {
  already_covered: {
    status: 409,
    en: 'Someone is already covering this shift.',
    es: 'Ya hay alguien cubriendo este turno.',
  },
  cover_not_needed: {
    status: 409,
    en: '{name} has checked in or is still expected, so this shift needs no cover.',
    es: '{name} ha fichado o todavía se le espera, así que no hace falta cubrir este turno.',
  },
  shift_over: { status: 409, en: 'This shift is over.', es: 'Este turno ya ha terminado.' },
  not_free_to_cover: {
    status: 409,
    en: '{name} is on leave or has another shift at that time.',
    es: '{name} está de permiso o tiene otro turno a esa hora.',
  },
  start_passed: {
    status: 422,
    field: 'start_time',
    en: 'That time has passed, so they would be late. Choose when they can be there.',
    es: 'Esa hora ya ha pasado y llegaría tarde. Elige a qué hora puede estar allí.',
  },
} satisfies ProblemEntries;
