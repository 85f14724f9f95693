import type { ProblemEntries } from '../problems/entry';

export const inviteProblems = {} satisfies ProblemEntries;
