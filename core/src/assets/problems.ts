import type { ProblemEntries } from '../problems/entry';

export const assetProblems = {
  asset_code_taken: {
    status: 409,
    field: 'code',
    en: 'Another asset already has this code.',
    es: 'Otro activo ya tiene este código.',
  },
} satisfies ProblemEntries;
