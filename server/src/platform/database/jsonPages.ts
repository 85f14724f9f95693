import type { Page } from '@keyround/core/api/replies';
import { sql } from 'kysely';
import { z } from 'zod';
import { JsonText } from '../http/jsonText';
import type { Database } from './connect';
import { instantAsText } from './lookUp';
import { cutPage, pageQuery } from './paging';

function asInReplies(name: string, field: z.ZodType) {
  const format = (field instanceof z.ZodNullable ? (field.unwrap() as z.ZodType) : field).meta()?.format;
  const value = format === 'date-time' ? instantAsText(name) : sql.ref(name);
  return sql`${value}${sql.raw(format === 'decimal' ? '::text' : '')} as ${sql.id(name)}`;
}

/**
 * `readPage` for the busiest lists. PostgreSQL writes each item with the fields of its schema, which halves the server's
 * own work.
 */
export function jsonPagesOf(item: z.ZodObject<Record<string, z.ZodType>>) {
  const fields = sql.join(Object.entries(item.shape).map(([name, field]) => asInReplies(name, field)));
  let columns: string | undefined;

  return async <DB, Table extends keyof DB, Row>(
    db: Database,
    ...[query, paging, order]: Parameters<typeof pageQuery<DB, Table, Row>>
  ) => {
    columns ??= fields.compile(db).sql;
    const written = sql<{ json: string; sort_key: string }>`select row_to_json(item)::text as json, sort_key
      from ${pageQuery(query, paging, order)} as page, lateral (select ${sql.raw(columns)}) as item`;
    const { items, next_cursor } = await cutPage(
      paging,
      written.execute(db).then(({ rows }) => rows),
    );
    const list = items.map(({ json }) => json).join();
    return new JsonText<Page<Row>>(`{"items":[${list}],"next_cursor":${JSON.stringify(next_cursor)}}`);
  };
}
