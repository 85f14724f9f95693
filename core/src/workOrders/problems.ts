import type { ProblemEntries } from '../problems/entry';

export const workOrderProblems = {} satisfies ProblemEntries;
