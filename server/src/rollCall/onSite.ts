import { sql, type NotNull } from 'kysely';
import type { MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { getSite } from '../sites/readSites';
import { lastSeen } from './lastSeen';

export async function listOnSite(ctx: MemberContext, { id }: { id: string }) {
  const site = await getSite(ctx, { id });
  const items = await ctx.db
    .selectFrom('stays')
    .innerJoin('users', 'users.id', 'stays.user_id')
    .select(['user_id', 'name', 'role', 'phone', 'site_id', 'stays.id as stay_id', 'in_at as since'])
    .select([
      sql<boolean>`in_source = 'claim'`.as('claimed'),
      sql<boolean>`overdue_at < ${ctx.now}`.as('overdue'),
      lastSeen('stays', sql.ref('stays.in_at')).as('last_seen'),
    ])
    .$narrowType<{ role: NotNull }>()
    .where(matching({ 'stays.org_id': site.org_id, site_id: site.id }))
    .where(sql<boolean>`stays.open`)
    .orderBy('sort_name')
    .execute();
  return { items, next_cursor: null };
}
