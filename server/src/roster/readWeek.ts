import type { Received } from '@keyround/core/api/contract';
import { shiftsOverlap } from '@keyround/core/attendance/shiftMatch';
import type { RosterEntry } from '@keyround/core/roster/records';
import { sevenDaysFrom } from '@keyround/core/values/dateRange';
import { MINUTE_MS, msBetween } from '@keyround/core/values/time';
import { sql, type NotNull } from 'kysely';
import type { MemberContext } from '../platform/context';
import { getSite } from '../sites/readSites';
import { belongsAt } from '../users/visibleUsers';
import { leavesAround } from './leaves';
import { shiftsAround } from './readEntries';
import { datedWithin } from './scope';
import { visibleTemplates } from './templates';

/** Whether the `users` row is active staff of this site. */
export const worksAt = (siteId: string) =>
  sql<boolean>`(users.active and users.role != 'occupant' and ${belongsAt([siteId])})`;

const minutesOf = (shifts: Pick<RosterEntry, 'starts_at' | 'ends_at' | 'on_leave'>[]) =>
  Math.round(
    shifts.reduce((sum, shift) => sum + (shift.on_leave ? 0 : msBetween(shift.starts_at, shift.ends_at)), 0) /
      MINUTE_MS,
  );

/** A row for each of the site's staff, and for anyone else who is on its roster that week. */
export async function getRosterWeek(ctx: MemberContext, input: Received<'getRosterWeek'>) {
  const site = await getSite(ctx, { id: input.site_id });
  const week = sevenDaysFrom(input.from);
  const atSite = sql`org_id = ${site.org_id} and site_id = ${site.id}`;
  const templates = await visibleTemplates(ctx)
    .where('template.site_id', '=', site.id)
    .orderBy('template.start_time')
    .orderBy('template.id')
    .execute();
  const people = await ctx.db
    .selectFrom('users')
    .select(['id', 'name', 'role', worksAt(site.id).as('available')])
    .$narrowType<{ role: NotNull }>()
    .where(
      sql<boolean>`users.id in (
        select user_id from site_members where ${atSite} and left_at is null
        union select user_id from roster_entries where ${atSite} and ${datedWithin('date', week)}
      )`,
    )
    .orderBy('sort_name')
    .orderBy('id')
    .execute();
  const [userIds, dates] = [people.map((person) => person.id), [week.from, week.to]];
  const shiftsOf = await shiftsAround(ctx, userIds, dates);
  const leavesOf = await leavesAround(ctx, userIds, dates);

  const rows = people.map((person) => {
    const nearby = shiftsOf.get(person.id) ?? [];
    const thisWeek = nearby.filter(({ date }) => date >= week.from && date <= week.to);
    const here = thisWeek.filter((shift) => shift.site_id === site.id);
    return {
      ...person,
      scheduled_min: minutesOf(here),
      elsewhere_min: minutesOf(thisWeek) - minutesOf(here),
      entries: here.map((shift) => ({
        ...shift,
        overlaps: nearby.some((other) => other !== shift && shiftsOverlap(other, shift)),
      })),
      leaves: (person.available && leavesOf.get(person.id)) || [],
    };
  });
  return { templates, people: rows.filter((row) => row.available || row.entries.length > 0) };
}
