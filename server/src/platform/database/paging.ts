import type { Page } from '@keyround/core/api/replies';
import { Problem } from '@keyround/core/problems/problem';
import { sql, type Expression, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { isBadData } from './failures';
import { lookUp } from './lookUp';

interface Order<DB, Table extends keyof DB> {
  /** None may be null, and together they are unique. An index on them makes every page equally quick. */
  by: (StringReference<DB, Table> | Expression<unknown>)[];
  direction?: 'asc' | 'desc';
}

/** A sort key for typed text, where "Lift 2" comes before "lift 10". It is cut short so that it fits a cursor. */
export const inTextOrder = (column: string) => sql`left(natural_order(search_text(${sql.ref(column)})), 60)`;

export const inSiteOrder = (table: string) => lookUp('sites', 'sort_name', `${table}.site_id`);

const position = z.array(z.union([z.string(), z.number(), z.boolean()]));

function readCursor(cursor: string, keyCount: number) {
  try {
    return position.length(keyCount).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Problem('bad_cursor');
  }
}

/** One page of a list. The cursor is the last row's sort key, so rows added meanwhile shift nothing. */
export async function readPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { limit, cursor }: { limit: number; cursor?: string },
  { by, direction = 'asc' }: Order<DB, Table>,
): Promise<Page<Row>> {
  const keys = by.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  let page = query
    .select(sql<string>`json_build_array(${sql.join(keys)})::text`.as('sort_key'))
    .limit(sql.lit(limit + 1));
  for (const key of keys) page = page.orderBy(key, direction);
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(
      sql<boolean>`(${sql.join(keys)}) ${beyond} (${sql.join(readCursor(cursor, keys.length))})`,
    );
  }
  const rows = (await page.execute().catch((error: unknown) => {
    throw cursor && isBadData(error) ? new Problem('bad_cursor') : error;
  })) as (Row & { sort_key: string })[];
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, next_cursor: last ? Buffer.from(last.sort_key).toString('base64url') : null };
}
