import type { ProblemEntries } from '../problems/entry';

export const tagProblems = {
  not_registered: { status: 404, en: 'Not registered', es: 'No registrado' },
  tag_in_use: {
    status: 409,
    en: 'That code or tag is already on another asset or checkpoint.',
    es: 'Ese código o etiqueta ya está en otro activo o punto de control.',
  },
  invalid_nfc_id: {
    status: 400,
    en: 'Enter the tag’s id in hexadecimal, like 04:0A:1B:2C.',
    es: 'Escribe el identificador en hexadecimal, como 04:0A:1B:2C.',
  },
  // The app raises this one itself.
  too_many_labels: {
    status: 422,
    en: 'Up to {limit} labels can be printed at once. Narrow the list with its filters.',
    es: 'Se pueden imprimir hasta {limit} etiquetas a la vez. Acota la lista con sus filtros.',
  },
} satisfies ProblemEntries;
