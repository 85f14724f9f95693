import type { Received } from '@keyround/core/api/contract';
import { weekOf } from '@keyround/core/values/dateRange';
import { plusDays } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { holdsText, matching } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { datedWithin } from '../roster/scope';
import { belongsAt, visibleUsers } from '../users/visibleUsers';
import { findGap } from './readGaps';

/** Whether the `users` row is checked in there. */
export const isOnSite = (siteId: string) =>
  sql<boolean>`exists(select from stays where user_id = users.id and open and site_id = ${siteId})`;

export async function listCoverCandidates(ctx: MemberContext, input: Received<'listCoverCandidates'>) {
  const gap = await findGap(ctx, input.id);
  const isOnLeave = sql`exists(select from leaves where user_id = users.id and ${gap.date} between from_date and to_date)`;
  const hasClash = sql`exists(
    select from roster_entries
    where user_id = users.id and ${datedWithin('date', { from: plusDays(gap.date, -2), to: plusDays(gap.date, 2) })}
      and starts_at < ${gap.ends_at} and ends_at > ${gap.starts_at} and ends_at > ${ctx.now}
  )`;
  const weekMinutes = sql<number>`(
    select coalesce(date_part('epoch', sum(ends_at - starts_at)) / 60, 0) from roster_entries
    where user_id = users.id and ${datedWithin('date', weekOf(gap.date))} and not on_leave
  )`;
  const belongs = belongsAt([gap.site_id]);
  let people = visibleUsers(ctx)
    .select(['id', 'name', 'sort_name', 'phone'])
    .select([belongs.as('belongs'), isOnSite(gap.site_id).as('on_site'), weekMinutes.as('week_min')])
    .where(matching({ role: gap.role, active: true }))
    .where('id', '!=', gap.user_id)
    .where(sql<boolean>`not ${isOnLeave} and not ${hasClash}`);
  // Only an admin can give a supervisor another site.
  if (gap.role === 'supervisor') people = people.where(belongs);
  if (input.q) people = people.where(holdsText('sort_name', input.q));
  // The offset keeps PostgreSQL from working each sum out again for the sort key.
  return readPage(ctx.db.selectFrom(people.offset(sql.lit(0)).as('person')).selectAll(), input, {
    by: [sql`not belongs`, 'week_min', 'sort_name', 'id'],
  });
}
