import type { ProblemEntries } from '../problems/entry';

export const assetProblems = {} satisfies ProblemEntries;
