import type { ProblemEntries } from '../problems/entry';

export const userProblems = {} satisfies ProblemEntries;
