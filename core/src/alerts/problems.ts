import type { ProblemEntries } from '../problems/entry';

export const alertProblems = {} satisfies ProblemEntries;
