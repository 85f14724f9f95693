import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../context';
import { PLAN_EACH_TIME } from './connection';
import { comesAfter, rowsAfter, type Stretch } from './paging';

type Sorted = Pick<Stretch, 'direction'>;

const NO_ID = '00000000-0000-0000-0000-000000000000';

/** A list that its filters leave this short is sorted whole: most names have no row in it, so a walk would be long. */
export const SORTED_WHOLE_UNDER = 2000;

const shownNames = {
  users: sql.ref('named.sort_name'),
  sites: sql.ref('named.sort_name'),
  routes: sql.ref('named.sort_name'),
  assets: sql`lower(named.code)`,
};

export const idsOf = <DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  table: string,
) => query.clearSelect().select(sql.ref(`${table}.id`).as('id'));

/** Which index suits each part depends on the list's filters. */
export const isAmong = (table: string, ids: Expression<unknown>) =>
  sql<boolean>`${sql.raw(PLAN_EACH_TIME)} ${sql.ref(`${table}.id`)} = any(array(${ids}))`;

/** PostgreSQL runs the parts in turn, and leaves out those that the limit makes needless. */
export const firstIdsOf = (parts: Expression<unknown>[], size: number) =>
  sql`select id from (${sql.join(parts, sql` union all `)}) as parts limit ${sql.lit(size)}`;

/** Orders a list by values of its own rows. */
export const byKeys =
  (by: Expression<unknown>[]) =>
  (_ctx: MemberContext, { direction }: Sorted) => ({ by, direction });

/**
 * Orders a long list by the name that a foreign key points at, and each name's rows by `thenBy`. Rows with none come last.
 * It walks the names and reads each one's rows until the page is full, so it wants an index on the key and `thenBy`.
 */
export const byNameOf =
  (names: keyof typeof shownNames, foreignKey: `${string}.${string}`, thenBy: Expression<unknown>[]) =>
  ({ caller }: MemberContext, { direction }: Sorted) => {
    const table = foreignKey.replace(/\.\w+$/, '');
    const [key, name] = [sql.ref(foreignKey), shownNames[names]];
    const ourNames = sql`${sql.table(names)} as named where named.org_id = ${caller.orgId}`;

    function shortlist<DB, Table extends keyof DB, Row>(
      query: SelectQueryBuilder<DB, Table, Row>,
      { size, after }: Stretch,
    ) {
      const rowsWhere = (test: Expression<unknown>, from?: Stretch['after']) =>
        rowsAfter(idsOf(query, table).where(sql<boolean>`${key} ${test}`), thenBy, {
          direction,
          size,
          after: from,
        });
      const way = sql.raw(direction);
      const namesAfter = (from?: Stretch['after']) => sql`(
      select its.id from (
        select ${name} as walked_name, named.id as walked_id
        from ${ourNames} and ${comesAfter([name, sql.ref('named.id')], from, direction)}
        order by 1 ${way}, 2 ${way}
      ) as walk, lateral ${rowsWhere(sql`= walked_id`)} as its
      order by walked_name ${way}, walked_id ${way} limit ${sql.lit(size)}
    )`;

      const isAtAName = after?.[0] === false;
      const isAtNone = after !== undefined && !isAtAName;
      const unnamed = [rowsWhere(sql`is null`, isAtNone ? after.slice(3) : undefined)];
      const named = isAtAName
        ? [rowsWhere(sql`= ${after[2]}`, after.slice(3)), namesAfter(after.slice(1, 3))]
        : [namesAfter()];
      const parts =
        direction === 'asc' ? [isAtNone ? [] : named, unnamed] : [isAtAName ? [] : unnamed, named];
      const walked = firstIdsOf(parts.flat(), size);
      const isShort = sql`(select count(*) from probe) < ${sql.lit(SORTED_WHOLE_UNDER)}`;
      return isAmong(
        table,
        sql`with probe as ${idsOf(query, table).limit(sql.lit(SORTED_WHOLE_UNDER))}
          select id from probe where ${isShort}
          union all select id from (${walked}) as walked where not ${isShort}`,
      );
    }

    return {
      by: [
        sql`(${key} is null)`,
        sql`coalesce((select ${name} from ${ourNames} and named.id = ${key}), '')`,
        sql`coalesce(${key}, ${sql.lit(NO_ID)})`,
        ...thenBy,
      ],
      direction,
      shortlist,
    };
  };
