import { plusDays, type Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { lastMoment } from '../attendance/storedStays';
import type { MemberContext } from '../platform/context';
import { inOrganization } from '../platform/scope';

const LOOK_BACK_DAYS = 14;

/** It moves once a day, so that an unchanged handover stays a 304. */
export const horizon = (now: Instant): Instant => `${plusDays(now, -LOOK_BACK_DAYS)}T00:00:00.000Z`;

/**
 * The time that the caller was away from each of their sites: from their last check-out there to their open check-in.
 * An admin's sites are those where they have lately worked.
 */
export async function absencesOf({ db, caller, now }: MemberContext) {
  const worked = await db
    .selectFrom('stays')
    .select((eb) => [
      'site_id',
      eb.fn
        .max(lastMoment)
        .filterWhere(eb.not(eb.ref('open')))
        .as('since'),
      eb.fn.max('in_at').filterWhere(eb.ref('open')).as('until'),
    ])
    .where(inOrganization(caller, 'stays'))
    .where('user_id', '=', caller.id)
    .where(lastMoment, '>', horizon(now))
    .where('cancelled', '=', false)
    .groupBy('site_id')
    .execute();
  const siteIds = caller.role === 'admin' ? worked.map(({ site_id }) => site_id) : caller.siteIds;
  return siteIds.map((site_id) => {
    const here = worked.find((each) => each.site_id === site_id);
    return { site_id, since: here?.since ?? horizon(now), until: here?.until ?? 'infinity' };
  });
}

export type Absences = Awaited<ReturnType<typeof absencesOf>>;

export const asAwayTable = (absences: Absences) =>
  sql`json_to_recordset(${JSON.stringify(absences)}) as away (site_id uuid, since timestamptz, until timestamptz)`;
