import type { RosterEntry } from '@keyround/core/roster/records';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { announceRoster, type RosterChange } from './events';
import { isOnLeave } from './leaves';
import { isCheckedInto } from './readEntries';
import type { PlannedEntry } from './shiftTimes';

type By = Pick<RosterChange, 'orgId' | 'actorId'>;

/** Stores the entries that are not there yet, and returns them. Their people must be locked. */
export async function insertEntries(ctx: Context, by: By, planned: PlannedEntry[]) {
  const columns = sql`id, template_id, site_id, user_id, date, name, starts_at, ends_at, grace_min, agreed_start, today_from, today_until`;
  const { rows: entries } = await sql<RosterEntry>`
    insert into roster_entries (org_id, on_leave, ${columns})
    select ${by.orgId}, ${isOnLeave('entry')}, ${columns}
    from json_populate_recordset(null::roster_entries, ${JSON.stringify(planned)}) as entry
    on conflict on constraint rostered_once do nothing
    returning *`.execute(ctx.db);
  await announceRoster(ctx, { ...by, change: 'added', entries });
  return entries;
}

/** Removes the entries that nobody has checked in for, and returns them. Their people must be locked. */
export async function deleteEntries(ctx: Context, by: By, ids: string[]) {
  const entries = await ctx.db
    .deleteFrom('roster_entries')
    .where('org_id', '=', by.orgId)
    .where(isAnyOf('id', ids))
    .where((eb) => eb.not(isCheckedInto))
    .returningAll()
    .execute();
  await announceRoster(ctx, { ...by, change: 'removed', entries });
  return entries;
}
