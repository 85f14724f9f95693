import type { Received } from '@keyround/core/api/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { getUser } from './readUsers';

export async function getHandover(ctx: MemberContext, { id }: Received<'getHandover'>) {
  const user = await getUser(ctx, { id });
  const assigned = sql`org_id = ${user.org_id} and assignee_id = ${id}`;
  const counts = await ctx.db
    .selectNoFrom([
      sql<number>`(select count(*) from roster_entries where user_id = ${id} and starts_at > ${ctx.now})`.as(
        'shifts',
      ),
      sql<number>`(select count(*) from work_orders where ${assigned} and closed_at is null)`.as(
        'work_orders',
      ),
      sql<number>`(select count(*) from pm_plans where ${assigned} and not archived)`.as('pm_plans'),
    ])
    .executeTakeFirstOrThrow();
  return { user, ...counts };
}
