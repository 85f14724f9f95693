import type { ProblemEntries } from '../problems/entry';

export const partProblems = {
  insufficient_stock: {
    status: 409,
    field: 'qty',
    en: 'Not enough {part} in stock: {left} {unit} left.',
    es: 'No hay existencias suficientes de {part}: quedan {left} {unit}.',
  },
  sku_taken: {
    status: 409,
    field: 'sku',
    en: 'Another part has this SKU. It may be archived.',
    es: 'Otro repuesto tiene esta referencia. Puede estar archivado.',
  },
  zero_change: { status: 400, en: 'Enter a number other than 0.', es: 'Escribe un número distinto de 0.' },
} satisfies ProblemEntries;
