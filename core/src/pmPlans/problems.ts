import type { ProblemEntries } from '../problems/entry';

export const pmPlanProblems = {} satisfies ProblemEntries;
