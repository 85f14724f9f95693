import type { Received } from '@keyround/core/api/contract';
import type { CalendarDate } from '@keyround/core/values/time';
import { assignableRoles } from '@keyround/core/workOrders/records';
import { sql, type NotNull } from 'kysely';
import { readOrganization } from '../organizations/readOrganization';
import type { MemberContext } from '../platform/context';
import { holdsText, matching } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { atOwnSites } from '../platform/scope';
import { dateAt } from '../platform/wallClock';
import { getSite } from '../sites/readSites';
import { belongsAt, visibleUsers } from '../users/visibleUsers';
import { isOpenOrder, visibleTo } from '../workOrders/conditions';

export async function listAssignees(ctx: MemberContext, input: Received<'listAssignees'>) {
  const { db, caller, now } = ctx;
  const { site_id, q } = input;
  const { timezone } = await (site_id
    ? getSite(ctx, { id: site_id })
    : readOrganization(ctx, { id: caller.orgId }));
  let people = visibleUsers(ctx)
    .select(['id', 'role', 'sort_name', sql<string>`coalesce(nullif(name, ''), email)`.as('name')])
    .select([
      sql<boolean>`exists(
        select from stays where user_id = users.id and open and ${atOwnSites(caller, 'stays')} and ${matching({ site_id })}
      )`.as('on_site'),
      sql<CalendarDate | null>`(
        select max(to_date) from leaves where user_id = users.id and ${dateAt(now, timezone)} between from_date and to_date
      )`.as('on_leave_until'),
    ])
    .$narrowType<{ role: NotNull }>()
    .where(matching({ role: assignableRoles, active: true }));
  if (site_id) people = people.where(belongsAt([site_id]));
  if (q) people = people.where(holdsText('search_words', q));

  const openOrders = sql<number>`(
    select count(*) from work_orders where ${visibleTo(caller)} and assignee_id = person.id and ${isOpenOrder}
  )`;
  const readiness = sql`case when on_site then 0 when on_leave_until is null then 1 else 2 end`;
  return readPage(
    db.selectFrom(people.as('person')).selectAll().select(openOrders.as('open_orders')),
    input,
    {
      by: [readiness, sql`role != 'technician'`, 'sort_name', 'id'],
    },
  );
}
