import type { ProblemEntries } from '../problems/entry';

export const incidentProblems = {} satisfies ProblemEntries;
