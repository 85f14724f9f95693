import type { RoundsAtRisk } from '@keyround/core/cover/contract';
import { isBefore, laterOf, type Instant } from '@keyround/core/values/time';
import { sql, type Selectable } from 'kysely';
import { timetable } from '../patrols/planRuns';
import type { Context } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { instantAsText, lookUp } from '../platform/database/lookUp';
import type { DB } from '../platform/database/schema.generated';
import { isOpenOrder } from '../workOrders/conditions';

export type Entry = Selectable<DB['roster_entries']>;

/** The site's rounds that fall in a guard's shift and have not begun, with those too far ahead to have a run yet. */
export async function roundsAtRisk({ db }: Context, shift: Entry): Promise<RoundsAtRisk[]> {
  const { org_id, site_id, user_id, starts_at, ends_at } = shift;
  const routes = await db
    .selectFrom('routes')
    .selectAll()
    .select([
      lookUp('sites', 'timezone', 'routes.site_id').$notNull().as('timezone'),
      lookUp('sites', 'archived', 'routes.site_id').$notNull().as('site_archived'),
      sql<Instant[]>`array(
        select ${instantAsText('listed_at')} from patrol_runs
        where org_id = routes.org_id and route_id = routes.id and status = 'scheduled'
          and listed_at >= ${starts_at} and listed_at < ${ends_at}
        order by listed_at
      )`.as('planned'),
    ])
    .where(matching({ org_id, site_id }))
    .where(sql<boolean>`exists(select from users where id = ${user_id} and role = 'guard')`)
    .orderBy('sort_name')
    .execute();
  return routes.flatMap((route) => {
    const from = route.unplanned_at && laterOf(route.unplanned_at, starts_at);
    const unplanned = from && isBefore(from, ends_at) ? timetable(route, from, ends_at).due : [];
    const times = [...route.planned, ...unplanned.filter((time) => isBefore(time, ends_at))];
    return times.length > 0 ? { route_id: route.id, name: route.name, times } : [];
  });
}

/**
 * Whether the `work_orders` row suffers by its assignee missing these shifts. With no shift left before them, all does
 * that cannot wait until after. Otherwise only what falls due once that shift's day is over.
 */
export function isOrderAtRisk(now: Instant, first: Entry, last = first) {
  const workedUntil = sql`(
    select max(today_until) from roster_entries
    where user_id = ${first.user_id} and date between ${now}::date - 2 and ${first.date}
      and ends_at > ${now} and starts_at < ${first.starts_at} and not on_leave and not cover_asked
  )`;
  return sql<boolean>`(
    work_orders.org_id = ${first.org_id} and work_orders.site_id = ${first.site_id}
    and work_orders.assignee_id = ${first.user_id} and ${isOpenOrder}
    and case
      when ${workedUntil} is null then due_at is null or due_at < ${last.today_until} or priority = 'urgent'
      else due_at >= ${workedUntil} and due_at < ${last.today_until}
    end
  )`;
}
