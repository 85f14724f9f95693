import { HOUR_MS, isBefore, plusMs, type Instant } from '@keyround/core/values/time';
import type { Received } from '@keyround/core/api/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { onOurClock } from '../platform/deviceClock';
import { atOwnSites, inOrganization } from '../platform/scope';

/** A shift places someone at its site from this long before it starts until this long after it ends. */
const AROUND_SHIFT_MS = 2 * HOUR_MS;

/** The columns of the position that was sent, unless there is none or a newer one is known. */
export function newerPosition(ctx: MemberContext, sent: Received<'locateSos'>, knownAt: Instant | null) {
  const { lat, lng, accuracy_m = null } = sent;
  // A position that seems an hour old sends help to the wrong place.
  const located_at = onOurClock(ctx, sent.located_at ?? sent.at);
  if (lat === undefined || lng === undefined || (knownAt && isBefore(located_at, knownAt))) return undefined;
  return { lat, lng, accuracy_m, located_at };
}

/**
 * Of the caller's own sites: the one that their phone names, since it knows of check-ins that we don't yet; else that
 * of their open check-in or run, whichever is newer; else that of their shift; else that of a check-in whose check-out
 * is overdue; else that of their earlier hold; else their first.
 */
export async function siteOfSos(
  { db, caller, now }: MemberContext,
  namedId?: string,
  earlierId?: string | null,
) {
  const presentSince = sql`greatest(
    (select in_at from stays where user_id = ${caller.id} and open and overdue_at > ${now} and site_id = sites.id),
    (select started_at from patrol_runs
      where org_id = sites.org_id and guard_id = ${caller.id} and status = 'in_progress' and site_id = sites.id)
  )`;
  const timeFromShift = sql`(
    select min(greatest(starts_at - ${now}, ${now} - ends_at)) from roster_entries
    where user_id = ${caller.id} and site_id = sites.id and date >= ${now.slice(0, 10)}::date - 3
      and starts_at <= ${plusMs(now, AROUND_SHIFT_MS)} and ends_at > ${plusMs(now, -AROUND_SHIFT_MS)}
  )`;
  // Being moved off a site on paper moves nobody out of the building.
  const isStillThere = sql<boolean>`id = (
    select site_id from stays where user_id = ${caller.id} and open and overdue_at > ${now}
  )`;
  const site = await db
    .selectFrom('sites')
    .select('id')
    .where(inOrganization(caller, 'sites'))
    .where((eb) => eb.or([atOwnSites(caller, 'sites', 'id'), isStillThere]))
    .where('archived', 'is', false)
    .orderBy(sql`id is not distinct from ${namedId ?? null}`, 'desc')
    .orderBy(presentSince, (order) => order.desc().nullsLast())
    .orderBy(timeFromShift)
    .orderBy(
      sql`exists(select from stays where user_id = ${caller.id} and open and site_id = sites.id)`,
      'desc',
    )
    .orderBy(sql`array_position(${[earlierId ?? null, ...caller.siteIds]}::uuid[], id)`)
    .orderBy('created_at')
    .limit(1)
    .executeTakeFirst();
  return site?.id ?? null;
}
