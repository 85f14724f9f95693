import type { Role } from '@keyround/core/access/roles';
import type { Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { isTodaysShift } from '../attendance/conditions';
import { lastMoment } from '../attendance/storedStays';
import { lookUp } from '../platform/database/lookUp';
import { lastSeen } from './lastSeen';

export interface Place {
  org_id: string;
  site_id: string;
}

/**
 * Whoever may be in the building. A round needs no check-in, and a check-in can wait on a phone with no signal, so those
 * on a round or a shift count too. So does someone who has started a job here lately and not checked out since.
 */
export function mayBeInside({ org_id, site_id }: Place, now: Instant) {
  const here = sql`org_id = ${org_id} and site_id = ${site_id}`;
  return sql<{ user_id: string; role: Role; stay_id: string | null }>`(
    select distinct on (user_id) user_id, role, stay_id
    from (
      select user_id, id as stay_id from stays where ${here} and open
      union all
      select guard_id, null from patrol_runs where ${here} and status = 'in_progress'
      union all
      select assignee_id, null from work_orders job
      where ${here} and closed_at is null and status = 'in_progress' and exists(
        select from work_order_events event
        where event.org_id = job.org_id and event.work_order_id = job.id and event.user_id = job.assignee_id
          and event.kind = 'in_progress' and event.at > ${now}::timestamptz - interval '12 hours'
          and not exists(select from stays where user_id = event.user_id and not open and ${lastMoment} > event.at)
      )
      union all
      select user_id, null from roster_entries
      where ${here} and ${isTodaysShift(now)} and starts_at <= ${now} and ends_at > ${now}
        and arrived_at is null and not on_leave and cover_settled_at is null
    ) as sign join users on users.id = user_id
    where users.role is not null
    order by user_id, stay_id
  )`;
}

/** Of a `roll` row, which has its site and its evacuation's start. With no check-in, the last half day stands for the visit. */
export const lastSeenOnRoll = lastSeen(
  'roll',
  sql`coalesce(${lookUp('stays', 'in_at', 'roll.stay_id')}, roll.started_at - interval '12 hours')`,
);
