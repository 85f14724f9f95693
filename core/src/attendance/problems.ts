import type { ProblemEntries } from '../problems/entry';

export const attendanceProblems = {} satisfies ProblemEntries;
