import type { ProblemEntries } from '../problems/entry';

export const patrolRouteProblems = {} satisfies ProblemEntries;
