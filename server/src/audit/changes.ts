import type { Change } from '@keyround/core/audit/contract';
import { isDeepStrictEqual } from 'node:util';

type Fields = Record<string, unknown> | null;

const BOOKKEEPING = new Set(['id', 'org_id', 'client_id', 'created_at', 'updated_at', 'sort_name']);
const AMOUNT_FIELD = /(rate|cost|hours|qty)$/;

const isBlank = (value: unknown) =>
  value === null || value === '' || value === false || (Array.isArray(value) && value.length === 0);

/** PostgreSQL keeps the zeros that were typed, and 20.50 is no change from 20.5. */
const isSameAmount = ({ field, before, after }: Change) =>
  AMOUNT_FIELD.test(field) && before !== null && after !== null && Number(before) === Number(after);

/** The fields that differ. Of a new or removed record, those that hold something. */
export function changesBetween(before: Fields, after: Fields): Change[] {
  return Object.keys({ ...before, ...after })
    .filter((field) => !BOOKKEEPING.has(field))
    .map((field) => ({ field, before: before?.[field] ?? null, after: after?.[field] ?? null }))
    .filter((change) => !(isBlank(change.before) && isBlank(change.after)))
    .filter((change) => !isDeepStrictEqual(change.before, change.after) && !isSameAmount(change));
}
