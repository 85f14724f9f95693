import type { ProblemEntries } from '../problems/entry';

export const patrolProblems = {} satisfies ProblemEntries;
