import type { ProblemEntries } from '../problems/entry';

export const partProblems = {} satisfies ProblemEntries;
