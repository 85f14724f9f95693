import type { ProblemEntries } from '../problems/entry';

export const photoProblems = {} satisfies ProblemEntries;
