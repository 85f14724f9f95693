import { isStaff } from '@keyround/core/access/roles';
import { shiftsOverlap } from '@keyround/core/attendance/shiftMatch';
import { Problem } from '@keyround/core/problems/problem';
import type { RosterOutcome } from '@keyround/core/roster/records';
import { groupBy } from '@keyround/core/values/groupBy';
import type { NotNull } from 'kysely';
import type { MemberContext } from '../platform/context';
import { isAnyOf, notFound } from '../platform/database/conditions';
import { reachesSite } from '../platform/scope';
import { siteIdsOfUser } from '../sites/memberships';
import { addToSite } from '../users/addToSite';
import { visibleUsers } from '../users/visibleUsers';
import { coversDate, leavesAround } from './leaves';
import { lockPeople } from './lockPeople';
import { shiftsAround } from './readEntries';
import type { PlannedEntry } from './shiftTimes';
import { insertEntries } from './storeEntries';

/** Reads them all at once. None can be deactivated until the transaction ends, so no shift misses a handover. */
async function peopleToRoster(ctx: MemberContext, ids: string[], siteId: string) {
  const people = await visibleUsers(ctx)
    .select(['id', 'name', 'role', 'active', siteIdsOfUser.as('site_ids')])
    .$narrowType<{ role: NotNull }>()
    .where(isAnyOf('id', ids))
    .orderBy('sort_name')
    .forShare('users')
    .execute();
  if (people.length < ids.length) throw notFound();
  return people.map(({ name, role, ...person }) => {
    if (!person.active || !isStaff(role)) throw new Problem('not_active_staff', { name });
    const isJoining = role !== 'admin' && !person.site_ids.includes(siteId);
    // A supervisor who joined would see all of the site, which is an admin's to grant.
    if (isJoining && role === 'supervisor') throw new Problem('supervises_elsewhere', { name });
    return { ...person, name, isJoining };
  });
}

/** Puts shifts on one site's roster or, in a dry run, only says what would come of it. */
export async function addShifts(
  ctx: MemberContext,
  siteId: string,
  planned: PlannedEntry[],
  { dryRun = false } = {},
) {
  const plannedFor = groupBy(planned, (entry) => entry.user_id);
  const [userIds, dates] = [[...plannedFor.keys()], planned.map((entry) => entry.date)];
  const people = await peopleToRoster(ctx, userIds, siteId);
  if (!dryRun) await lockPeople(ctx, userIds);
  const shiftsOf = await shiftsAround(ctx, userIds, dates);
  const leavesOf = await leavesAround(ctx, userIds, dates);

  const outcome: RosterOutcome = { created: 0, already_there: 0, overlaps: [], on_leave: [], joining: [] };
  for (const { id: user_id, name, isJoining } of people) {
    if (isJoining) outcome.joining.push({ user_id, name });
    const held = [...(shiftsOf.get(user_id) ?? [])];
    for (const entry of plannedFor.get(user_id) ?? []) {
      const day = { user_id, name, date: entry.date };
      if (held.some((other) => other.template_id === entry.template_id && other.date === entry.date)) {
        outcome.already_there++;
        continue;
      }
      outcome.created++;
      const clash = held.find((other) => shiftsOverlap(other, entry));
      if (clash) {
        const { site_id, starts_at, ends_at } = clash;
        outcome.overlaps.push({
          ...day,
          starts_at,
          ends_at,
          site_id: reachesSite(ctx.caller, site_id) ? site_id : null,
        });
      }
      const on_leave = coversDate(leavesOf.get(user_id), entry.date);
      if (on_leave) outcome.on_leave.push(day);
      held.push({ ...entry, on_leave, retimed_at: null });
    }
  }
  if (dryRun) return outcome;

  const by = { orgId: ctx.caller.orgId, actorId: ctx.caller.id };
  for (const person of people) if (person.isJoining) await addToSite(ctx, person, { ...by, siteId });
  await insertEntries(ctx, by, planned);
  return outcome;
}
