import type { ProblemEntries } from '../problems/entry';

export const checkpointProblems = {} satisfies ProblemEntries;
