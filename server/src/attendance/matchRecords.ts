import { judgeStay } from '@keyround/core/attendance/judgeStay';
import type { AttendanceRecord } from '@keyround/core/attendance/records';
import type { Shift } from '@keyround/core/attendance/shiftMatch';
import { DAY_MS, plusMs } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import type { RosterChange } from '../roster/events';
import { shiftsAround } from '../roster/readEntries';
import { saveStays } from './saveStays';
import { lastMoment, storedStays, type StoredStay } from './storedStays';

/** A record is judged by its own time, whatever a correction has since made of its stay. */
export function matchRecord(
  { type, at }: Pick<AttendanceRecord, 'type' | 'at'>,
  stay: StoredStay,
  shifts: Shift[],
) {
  const { matched, verdict } = judgeStay(
    { ...stay, ...(type === 'in' ? { in_at: at, out_at: null } : { out_at: at }) },
    shifts,
  );
  return { roster_entry_id: matched?.id ?? null, status: verdict.out_status ?? verdict.in_status };
}

export async function rematchRecords(ctx: Context, orgId: string, stays: StoredStay[]) {
  const byId = new Map(stays.map((stay) => [stay.id, stay]));
  const records = await ctx.db
    .selectFrom('attendance')
    .select(['id', 'stay_id', 'type', 'at'])
    .where('org_id', '=', orgId)
    .where(isAnyOf('stay_id', [...byId.keys()]))
    .execute();
  if (records.length === 0) return;
  const shiftsOf = await shiftsAround(
    ctx,
    stays.map((stay) => stay.user_id),
    [...records.map(({ at }) => at), ...stays.map(({ in_at }) => in_at)].map((at) => at.slice(0, 10)),
  );
  const matches = records.flatMap((record) => {
    const stay = byId.get(record.stay_id);
    return stay ? { id: record.id, ...matchRecord(record, stay, shiftsOf.get(stay.user_id) ?? []) } : [];
  });
  await sql`update attendance set roster_entry_id = judged.roster_entry_id, status = judged.status
    from json_populate_recordset(null::attendance, ${JSON.stringify(matches)}) as judged
    where attendance.org_id = ${orgId} and attendance.id = judged.id`.execute(ctx.db);
}

/** Judges again the stays near shifts that were added, moved or removed. */
export async function followRoster(ctx: Context, { orgId, entries }: RosterChange) {
  const instants = entries.flatMap((entry) => [entry.starts_at, entry.ends_at]).sort();
  const stays = await storedStays(ctx)
    .where(isAnyOf('user_id', [...new Set(entries.map((entry) => entry.user_id))]))
    .where(isAnyOf('site_id', [...new Set(entries.map((entry) => entry.site_id))]))
    .where(lastMoment, '>=', plusMs(instants[0] ?? ctx.now, -DAY_MS))
    .where('in_at', '<=', instants.at(-1) ?? ctx.now)
    .execute();
  if (stays.length === 0) return;
  await saveStays(ctx, orgId, stays);
  await rematchRecords(ctx, orgId, stays);
}
