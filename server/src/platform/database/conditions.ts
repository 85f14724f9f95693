import { Problem } from '@keyround/core/problems/problem';
import { sql, type Expression } from 'kysely';
import { PLAN_EACH_TIME } from './connection';

/** For `executeTakeFirstOrThrow`: a record that is missing and one that is out of scope look alike. */
export const notFound = () => new Problem('not_found');

export function found<Row>([row]: Row[]) {
  if (!row) throw notFound();
  return row;
}

/** A value, or a blank for it in a statement that is compiled once. */
export type Given<Value> = Value | Expression<Value>;

/** The subquery hides their number, or PostgreSQL would plan again for every short list. */
export const idList = (ids: Given<readonly (string | null)[]>) =>
  sql<string[]>`(select ${ids}::uuid[])::uuid[]`;

/** Like `in`, but one statement serves lists of any length, the empty one too. */
export const isAnyOf = (column: string, values: Given<readonly unknown[]>) =>
  // Only a plain equality lets an index hand over its rows already sorted.
  Array.isArray(values) && values.length === 1
    ? sql<boolean>`${sql.ref(column)} = ${values[0]}`
    : sql<boolean>`${sql.ref(column)} = any(${values})`;

/** A list's filters: each column equals its value, or any of them. Undefined values filter nothing. */
export function matching(filters: Record<string, unknown>) {
  const given = Object.entries(filters).filter(([, value]) => value !== undefined);
  const conditions = given.map(([column, value]) => isAnyOf(column, [value].flat()));
  return sql<boolean>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** With `%` and `_` as plain characters. */
export const likePattern = (typed: string) => `%${typed.replace(/[\\%_]/g, '\\$&')}%`;

/** Whether a column of `search_text` holds what was typed. */
export const holdsText = (column: string, typed: string) =>
  // A rare word wants the trigram index, and a common one the list's own order.
  sql<boolean>`${sql.raw(PLAN_EACH_TIME)} ${sql.ref(column)} like search_text(${likePattern(typed)})`;

/** The columns that a create or edit names: its input without the id and the stamp. */
export function columnsOf<Input extends { id?: string; client_id?: string; at?: string }>(input: Input) {
  const { id, client_id, at, ...columns } = input;
  return columns;
}
