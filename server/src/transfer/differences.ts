import type { Field } from '@keyround/core/transfer/fields';
import type { Value, Values } from './reading/rows';
import { tidy } from './reading/table';

/** A stored value that no file can spell exactly, such as one with a Windows line end, equals its nearest spelling. */
function isSame(type: Field['type'] | undefined, stored: Value | undefined, given: Value) {
  if (stored === given) return true;
  if (stored == null || given === null) return (stored ?? '') === (given ?? '');
  if (type === 'decimal') return Number(stored) === Number(given);
  if (Array.isArray(stored) && Array.isArray(given))
    return String(stored.toSorted()) === String(given.toSorted());
  return typeof stored === 'string' && tidy(stored) === given;
}

/** The values that would change the stored record. */
export function differences(fields: Record<string, Field>, stored: Values, given: Values) {
  const changes: Values = {};
  for (const [field, value] of Object.entries(given)) {
    if (value !== undefined && !isSame(fields[field]?.type, stored[field], value)) changes[field] = value;
  }
  return changes;
}

export const isEmpty = (values: Values) => Object.keys(values).length === 0;
