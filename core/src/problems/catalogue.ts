import { authProblems } from '../auth/problems';
import { organizationProblems } from '../organizations/problems';
import { fieldProblems } from './fieldProblems';
import { generalProblems } from './general';

/** Every way that a request is refused: its code, its status and its wording. */
export const catalogue = {
  ...generalProblems,
  ...fieldProblems,
  ...authProblems,
  ...organizationProblems,
};

export type ProblemCode = keyof typeof catalogue;
