import { sql, type Expression } from 'kysely';
import { compiledOnce, type Blanks } from '../platform/database/compiledOnce';
import { idList } from '../platform/database/conditions';
import type { Events } from '../platform/events';

type Table = { name: string; key: string; columns: string };

const STAYS: Table = {
  name: 'stays',
  key: 'org_id, id',
  columns: `user_id, site_id, in_at, in_source, out_at, out_source, check_out_id, in_claimed, out_claimed, open,
    cancelled, approved, overlapping, flags, date, roster_entry_id, in_status, out_status, problem, overdue_at`,
};
const PARTS: Table = {
  name: 'stay_parts',
  key: 'org_id, stay_id, position',
  columns:
    'user_id, site_id, roster_entry_id, date, arrived_at, left_at, inside_ms, outside_ms, unsettled_ms',
};

/** One statement whatever the number of rows. */
function insert({ name, key, columns }: Table, rows: Expression<string>) {
  const all = sql.raw(`${key}, ${columns}`);
  return sql`insert into ${sql.raw(name)} (${all})
    select ${all} from json_populate_recordset(null::${sql.raw(name)}, ${rows})`;
}

const upsert = (table: Table, rows: Expression<string>) => sql`${insert(table, rows)}
  on conflict (${sql.raw(table.key)}) do update set ${sql.raw(table.columns.replace(/\w+/g, '$& = excluded.$&'))}`;

/** Each of the last three is rows as JSON. */
type Rows = { orgId: string; stayIds: string[]; begun: string; changed: string; parts: string };

/** Stores stays with their parts, and the arrival at each shift that they cover or no longer cover. */
export const writeStays = compiledOnce((_db, { orgId, stayIds, begun, changed, parts }: Blanks<Rows>) => {
  // Every part of the statement sees `stay_parts` as it was before.
  const ofTheseStays = sql`org_id = ${orgId} and stay_id = any(${idList(stayIds)})`;
  return sql<Events['shifts.held']['entries'][number]>`
    with begun as (${insert(STAYS, begun)}),
    changed as (${upsert(STAYS, changed)}),
    kept as (${upsert(PARTS, parts)} returning stay_id, position, roster_entry_id, arrived_at, left_at),
    dropped as (delete from stay_parts where ${ofTheseStays} and (stay_id, position) not in (select stay_id, position from kept))
    update roster_entries entry set (arrived_at, left_at) = (
      select min(arrived_at), case when every(left_at is not null) then max(left_at) end
      from (
        select arrived_at, left_at from kept where roster_entry_id = entry.id
        union all
        select arrived_at, left_at from stay_parts
        where org_id = entry.org_id and roster_entry_id = entry.id and not (${ofTheseStays})
      ) as part
      where arrived_at is not null
    )
    where org_id = ${orgId} and id = any(array(
      select roster_entry_id from kept union all select roster_entry_id from stay_parts where ${ofTheseStays}
    ))
    returning id, cover_asked`;
});
