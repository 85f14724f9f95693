import type { ProblemEntries } from '../problems/entry';

export const rosterProblems = {} satisfies ProblemEntries;
