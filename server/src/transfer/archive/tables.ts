import { sql, type Kysely } from 'kysely';
import type { MemberContext } from '../../platform/context';
import { csvDownload, type CsvColumn } from '../../platform/csv/csvDownload';
import { everyRow } from '../../platform/database/batches';

interface Table {
  name: string;
  /** `category` is PostgreSQL's letter for the family of the column's type. */
  columns: { name: string; type: string; category: string }[];
  primaryKey: string[];
}

type TextRow = Record<string, string | null>;

/** These keep people signed in, or count and compare what other tables hold. */
const INTERNAL_TABLE = /^(sessions|receipts|request_links|similar_requests)$|_tokens$|(^|_)tall(y|ies)(_|$)/;
const SECRET_COLUMN = /(^|_)(hash|token|secret|password|seed)(_|$)/;
const SEARCH_COLUMN = /^(sort_|search(_|$))/;

const isExported = ({ name, type }: Table['columns'][number]) =>
  type !== 'bytea' && !SECRET_COLUMN.test(name) && !SEARCH_COLUMN.test(name);

/** Read from PostgreSQL's own catalogue, so that a table is in the archive from the day that it is added. */
async function allTables({ db }: MemberContext) {
  const { rows } = await sql<Table>`
    select relname as name,
      (
        select json_agg(json_build_object('name', attname, 'type', typname, 'category', typcategory) order by attnum)
        from pg_attribute join pg_type on pg_type.oid = atttypid
        where attrelid = pg_class.oid and attnum > 0
      ) as columns,
      array(
        select attname::text from pg_index join pg_attribute on attrelid = indrelid and attnum = any(indkey)
        where indrelid = pg_class.oid and indisprimary order by array_position(indkey, attnum)
      ) as "primaryKey"
    from pg_class
    where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p') and not relispartition
    order by relname`.execute(db);
  return rows;
}

/** Which of the table's rows are the organization's, if it can have any. */
function ownership({ name, columns }: Table, orgId: string) {
  const has = (wanted: string) => columns.some((column) => column.name === wanted);
  if (name === 'organizations') return sql<boolean>`stored.id = ${orgId}`;
  if (has('org_id')) return sql<boolean>`stored.org_id = ${orgId}`;
  if (has('user_id')) return sql<boolean>`stored.user_id in (select id from users where org_id = ${orgId})`;
  return undefined;
}

/** A CSV file for each table that holds the organization's data. Each is read only when its turn comes. */
export async function tableFiles(ctx: MemberContext) {
  const db = ctx.db as unknown as Kysely<Record<string, TextRow>>;
  return (await allTables(ctx)).flatMap((table) => {
    const isOurs = ownership(table, ctx.caller.orgId);
    if (!isOurs || INTERNAL_TABLE.test(table.name)) return [];
    const columns = table.columns.filter(isExported);
    const rows = db
      .selectFrom(`${table.name} as stored`)
      // As in JSON: instants in ISO 8601, and lists in square brackets.
      .select(
        columns.map(({ name }) => sql<string | null>`to_json(${sql.id('stored', name)}) #>> '{}'`.as(name)),
      )
      .where(isOurs);
    const order = (table.primaryKey.length > 0 ? table.primaryKey : ['ctid']).map((name) =>
      sql.id('stored', name),
    );
    const cells = columns.map(({ name: header, category }): CsvColumn<TextRow> =>
      category === 'N' ? { header, number: (row) => row[header] } : { header, text: (row) => row[header] },
    );
    const name = `${table.name}.csv`;
    return { name, open: () => csvDownload(name, cells, everyRow(rows, { by: order })) };
  });
}
