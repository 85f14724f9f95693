import { sql, type Insertable, type Updateable } from 'kysely';
import type { Context, MemberContext } from '../context';
import { remembered } from '../remembered';
import { compiledOnce, type Blanks } from './compiledOnce';
import { PLAN_EACH_TIME } from './connection';
import type { DB } from './schema.generated';

const namesIn = (rows: object[]) => [...new Set(rows.flatMap(Object.keys))];
const columnList = (names: string[]) => sql.join(names.map((name) => sql.id(name)));

const insertInto = remembered((table: string, ...names: string[]) =>
  compiledOnce(
    (_db, { rows }: Blanks<{ rows: string }>) => sql`insert into ${sql.table(table)} (${columnList(names)})
      select ${columnList(names)} from jsonb_populate_recordset(null::${sql.table(table)}, ${rows})`,
  ),
);

/** One statement for any number of rows, which must all name the same columns. A `jsonb` column takes its value unencoded. */
export async function insertRows<Table extends keyof DB>(
  ctx: Context,
  table: Table,
  rows: Insertable<DB[Table]>[],
) {
  if (rows.length > 0) await insertInto(table, ...namesIn(rows))(ctx, { rows: JSON.stringify(rows) });
}

/** One statement for any number of the caller's organization's rows. Each keeps the columns that it doesn't name. */
export async function updateRows<Table extends keyof DB>(
  { db, caller }: MemberContext,
  table: Table,
  rows: (Updateable<DB[Table]> & { id: string })[],
) {
  if (rows.length === 0) return;
  const changes = Object.fromEntries(rows.map(({ id, ...columns }) => [id, columns]));
  const columns = columnList(namesIn(Object.values(changes)));
  // A join would be planned for one row while the statistics don't yet know of a large import.
  await sql`${sql.raw(PLAN_EACH_TIME)} update ${sql.table(table)} stored
    set (${columns}) = (select ${columns} from jsonb_populate_record(stored, ${JSON.stringify(changes)}::jsonb -> stored.id::text))
    where org_id = ${caller.orgId} and id = any(${Object.keys(changes)})`.execute(db);
}
