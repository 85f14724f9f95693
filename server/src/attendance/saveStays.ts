import { judgeStay } from '@keyround/core/attendance/judgeStay';
import { markOverlaps, withStay } from '@keyround/core/attendance/ledger';
import { sql } from 'kysely';
import { emit, type Context } from '../platform/context';
import { dateAt } from '../platform/wallClock';
import { shiftsAround } from '../roster/readEntries';
import { announceStay } from './events';
import type { StoredStay } from './storedStays';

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
function insert({ name, key, columns }: Table, rows: object[]) {
  const all = sql.raw(`${key}, ${columns}`);
  return sql`insert into ${sql.raw(name)} (${all})
    select ${all} from json_populate_recordset(null::${sql.raw(name)}, ${JSON.stringify(rows)})`;
}

const upsert = (table: Table, rows: object[]) => sql`${insert(table, rows)}
  on conflict (${sql.raw(table.key)}) do update set ${sql.raw(table.columns.replace(/\w+/g, '$& = excluded.$&'))}`;

async function refreshArrivals({ db }: Context, orgId: string, entryIds: string[]) {
  if (entryIds.length === 0) return;
  await sql`update roster_entries entry set (arrived_at, left_at) = (
      select min(arrived_at), case when every(left_at is not null) then max(left_at) end
      from stay_parts where org_id = entry.org_id and roster_entry_id = entry.id and arrived_at is not null
    ) where org_id = ${orgId} and id = any(${entryIds})`.execute(db);
}

/** Judges stays against the roster, and stores them with all that follows. Their people must be locked. */
export async function saveStays(ctx: Context, orgId: string, stays: StoredStay[]) {
  const shiftsOf = await shiftsAround(
    ctx,
    stays.map((stay) => stay.user_id),
    stays.flatMap((stay) => [stay.in_at, stay.out_at ?? stay.in_at]).map((at) => at.slice(0, 10)),
  );
  const judged = stays.map((stay) => {
    const { org_id, id: stay_id, user_id, site_id } = stay;
    const shifts = shiftsOf.get(user_id) ?? [];
    const { verdict, parts } = judgeStay(stay, shifts);
    const date = parts[0]?.shift?.date ?? dateAt(stay.in_at, stay.timezone);
    return {
      shifts,
      stay: { ...stay, ...verdict, date },
      parts: parts.map(({ shift, ...part }, position) => ({
        ...part,
        org_id,
        stay_id,
        user_id,
        site_id,
        position,
        roster_entry_id: shift?.id,
        date: shift?.date ?? date,
      })),
    };
  });

  const begun = judged.flatMap(({ stay }) => (stay.isNew ? stay : []));
  const changed = judged.flatMap(({ stay }) => (stay.isNew ? [] : stay));
  const allParts = judged.flatMap(({ parts }) => parts);
  // The last select sees the parts as they were, so it also finds the shifts that these stays no longer cover.
  const stayIds = stays.map((stay) => stay.id);
  const ofTheseStays = sql`org_id = ${orgId} and stay_id = any(${stayIds})`;
  const { rows: touched } = await sql<{ roster_entry_id: string | null }>`
    with begun as (${insert(STAYS, begun)}),
    changed as (${upsert(STAYS, changed)}),
    kept as (
      ${upsert(PARTS, allParts)}
      returning stay_id, position, roster_entry_id
    ),
    dropped as (delete from stay_parts where ${ofTheseStays} and (stay_id, position) not in (select stay_id, position from kept))
    select roster_entry_id from kept union select roster_entry_id from stay_parts where ${ofTheseStays}`.execute(
    ctx.db,
  );
  await refreshArrivals(
    ctx,
    orgId,
    touched.flatMap((part) => part.roster_entry_id ?? []),
  );

  for (const { stay, parts } of judged) {
    const attendedEntryIds = parts.flatMap((part) => (part.arrived_at && part.roster_entry_id) || []);
    await emit(ctx, 'stay.changed', { orgId, stay, attendedEntryIds });
    await announceStay(ctx, stay);
  }
  return judged;
}

/** Stores one changed stay, and any other whose overlap it makes or mends. Returns its person's shifts around it. */
export async function saveInLedger(ctx: Context, ledger: StoredStay[], stay: StoredStay) {
  const changed = markOverlaps(withStay(ledger, stay)).filter((each) => !ledger.includes(each));
  const [first] = await saveStays(ctx, stay.org_id, changed);
  return first?.shifts ?? [];
}
