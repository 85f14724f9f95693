import type { Translated } from '../values/language';

/** `{name}` in a message is filled from the problem's details. */
export interface ProblemEntry extends Translated {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503;
  /** The input that a form shows the message under. */
  field?: string;
}

export type ProblemEntries = Record<string, ProblemEntry>;
