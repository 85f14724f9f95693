import type { ProblemEntries } from '../problems/entry';

export const requestProblems = {} satisfies ProblemEntries;
