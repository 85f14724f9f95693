import { isManager } from '@keyround/core/access/roles';
import { Problem } from '@keyround/core/problems/problem';
import { isBefore } from '@keyround/core/values/time';
import type { PartUsage } from '@keyround/core/workOrders/records';
import { sql } from 'kysely';
import type { Context, MemberContext } from '../platform/context';
import { admitWorkAfterCancel } from './changeOrder';
import type { OrderRow } from './orderRow';

/** The order's own rate, or else the one that its first hours would copy. */
export const rateOfOrder = sql<string>`coalesce(
  work_orders.labour_rate,
  (select labour_rate from users where id = work_orders.assignee_id),
  (select labour_rate from organizations where id = work_orders.org_id)
)`;

export const ownRate = ({ db, caller }: MemberContext) =>
  db
    .selectFrom('users')
    .innerJoin('organizations', 'organizations.id', 'users.org_id')
    .select((eb) => eb.fn.coalesce('users.labour_rate', 'organizations.labour_rate').as('labour_rate'))
    .where('users.id', '=', caller.id)
    .executeTakeFirstOrThrow();

export const partsOfOrder = sql<PartUsage[]>`(
  select coalesce(json_agg(json_build_object(
    'id', used.id, 'work_order_id', used.work_order_id, 'part_id', part.id, 'name', part.name, 'unit', part.unit,
    'qty', used.qty::text, 'unit_cost', used.unit_cost::text
  ) order by used.position), '[]')
  from part_usages used join parts part on part.org_id = used.org_id and part.id = used.part_id
  where used.org_id = work_orders.org_id and used.work_order_id = work_orders.id and used.qty > 0
)`;

/** What the cost rule needs to know of a locked order. */
export const readCosting = ({ db }: Context, order: OrderRow) =>
  db
    .selectFrom('work_orders')
    .innerJoin('organizations', 'organizations.id', 'work_orders.org_id')
    .select(['currency', 'labour_hours', rateOfOrder.as('labour_rate'), partsOfOrder.as('parts')])
    .where('work_orders.org_id', '=', order.org_id)
    .where('work_orders.id', '=', order.id)
    .executeTakeFirstOrThrow();

/** Not `closed_at`, which is corrected where the clock that also stamped the waiting work runs ahead. */
async function closedByDeviceClock({ db }: Context, order: OrderRow) {
  const { at } = await db
    .selectFrom('work_order_events')
    .select('at')
    .where((eb) => eb.and({ org_id: order.org_id, work_order_id: order.id, kind: 'done' }))
    .executeTakeFirstOrThrow();
  return at;
}

/** A closed order takes a manager's corrections with a reason, and what a phone recorded while it was open. */
export async function admitCostChange(
  ctx: MemberContext,
  order: OrderRow,
  input: { reason?: string; at?: string },
) {
  if (!order.closed_at || (await admitWorkAfterCancel(ctx, order, input))) return;
  if (isManager(ctx.caller.role)) {
    if (!input.reason) throw new Problem('correction_reason_required');
  } else if (!input.at || isBefore(await closedByDeviceClock(ctx, order), input.at)) {
    throw new Problem('order_closed');
  }
}
