import { Problem } from '@keyround/core/problems/problem';

export const MAX_BODY_BYTES = 256 * 1024;
export const MAX_FORM_PARTS = 20;
const MAX_DEPTH = 16;
/** Checking costs time for each value, and far more for each wrong one. */
const MAX_VALUES = 10_000;

/** Refuses a parsed body that is nested too deep, or holds too many values, before any schema sees it. */
export function checkExtent(body: unknown) {
  let values = 0;
  function visit(value: unknown, depth: number) {
    if (++values > MAX_VALUES) throw new Problem('too_large');
    if (typeof value !== 'object' || value === null) return;
    if (depth > MAX_DEPTH) throw new Problem('malformed');
    for (const member of Object.values(value)) visit(member, depth + 1);
  }
  visit(body, 1);
}
