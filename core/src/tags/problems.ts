import type { ProblemEntries } from '../problems/entry';

export const tagProblems = {} satisfies ProblemEntries;
