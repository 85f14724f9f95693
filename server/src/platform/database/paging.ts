import type { Page } from '@keyround/core/api/replies';
import { Problem } from '@keyround/core/problems/problem';
import { sql, type Expression, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { isBadData } from './failures';
import { lookUp } from './lookUp';

type Direction = 'asc' | 'desc';
/** A row's sort keys. */
type Position = z.output<typeof position>;
export type Stretch = { direction: Direction; size: number; after?: Position };

export interface Order<DB, Table extends keyof DB> {
  /** None may be null, and together they are unique. An index on them makes every page equally quick. */
  by: (StringReference<DB, Table> | Expression<unknown>)[];
  direction?: Direction;
  /** For an order that no one index gives: narrows the list to a few rows, among which the page is sure to be. */
  shortlist?: <Row>(query: SelectQueryBuilder<DB, Table, Row>, wanted: Stretch) => Expression<boolean>;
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

export const comesAfter = (keys: Expression<unknown>[], after: Position | undefined, direction: Direction) =>
  after
    ? sql<boolean>`(${sql.join(keys)}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(after)})`
    : sql<boolean>`true`;

export function rowsAfter<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  keys: Expression<unknown>[],
  { direction, size, after }: Stretch,
) {
  let rows = after ? query.where(comesAfter(keys, after, direction)) : query;
  for (const key of keys) rows = rows.orderBy(key, direction);
  return rows.limit(sql.lit(size));
}

type Paging = { limit: number; cursor?: string };

/** Asks for one row more than a page, to learn whether another follows. */
export function pageQuery<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { limit, cursor }: Paging,
  { by, direction = 'asc', shortlist }: Order<DB, Table>,
) {
  const keys = by.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  const wanted = { direction, size: limit + 1, after: cursor ? readCursor(cursor, keys.length) : undefined };
  const listed = shortlist ? query.where(shortlist(query, wanted)) : query;
  return rowsAfter(listed, keys, wanted)
    .select(sql`json_build_array(${sql.join(keys)})::text`.as('sort_key'))
    .$castTo<Row & { sort_key: string }>();
}

export async function cutPage<Row extends { sort_key: string }>(
  { limit, cursor }: Paging,
  reading: Promise<Row[]>,
) {
  const rows = await reading.catch((error: unknown) => {
    throw cursor && isBadData(error) ? new Problem('bad_cursor') : error;
  });
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, next_cursor: last ? Buffer.from(last.sort_key).toString('base64url') : null };
}

/** One page of a list. The cursor is the last row's sort key, so rows added meanwhile shift nothing. */
export async function readPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  paging: Paging,
  order: Order<DB, Table>,
): Promise<Page<Row>> {
  return cutPage(
    paging,
    pageQuery(query, paging, order).execute() as Promise<(Row & { sort_key: string })[]>,
  );
}
