import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../platform/context';

/** Reads several values in one statement, so that they take one round trip and describe the same moment. */
export async function readTogether<Values>(
  { db }: Context,
  values: { [Name in keyof Values]: RawBuilder<Values[Name]> },
) {
  const columns = Object.entries<RawBuilder<unknown>>(values).map(([name, value]) => value.as(name));
  return (await db.selectNoFrom(columns).executeTakeFirstOrThrow()) as Values;
}

/** A query of totals, as an object with one row for each value of `key`. */
export function groupedBy<Row>(
  key: RawBuilder<unknown>,
  totals: Expression<Row> & { isSelectQueryBuilder: true },
) {
  const grouped = (totals as SelectQueryBuilder<object, never, Row>).select(key.as('key')).groupBy(sql`key`);
  return sql<Partial<Record<string, Row>>>`(
    select coalesce(json_object_agg(key, to_jsonb(grouped) - 'key'), '{}') from ${grouped} as grouped
  )`;
}
