import { sql, type Selectable } from 'kysely';
import type { DB } from './schema.generated';

/** One column of the row that a foreign key in the enclosing query points at. It is read only for the rows returned. */
export function lookUp<Table extends keyof DB, Column extends keyof Selectable<DB[Table]> & string>(
  table: Table,
  column: Column,
  foreignKey: `${string}.${string}`,
) {
  const orgId = sql.ref(foreignKey.replace(/\w+$/, 'org_id'));
  return sql<Selectable<DB[Table]>[Column] | null>`(
    select ${sql.id('found', column)} from ${sql.table(table)} found
    where found.org_id = ${orgId} and found.id = ${sql.ref(foreignKey)}
  )`;
}

/** An instant as the API spells it, for JSON built in SQL, which the column parsers never see. */
export const instantAsText = (column: string) =>
  sql<string>`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
