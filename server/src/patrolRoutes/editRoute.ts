import type { Received } from '@keyround/core/api/contract';
import type { MemberContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import { inOrganization } from '../platform/scope';
import { auditRoute } from './events';
import { getRoute, visibleRoutes } from './readRoutes';
import { publishRoute } from './versions';

export async function editRoute(ctx: MemberContext, input: Received<'editRoute'>) {
  const { id } = input;
  await visibleRoutes(ctx).where('id', '=', id).forNoKeyUpdate().execute();
  const before = await getRoute(ctx, { id });
  const { archived = before.archived, ...changes } = columnsOf(input);
  const after = await ctx.db
    .updateTable('routes')
    .set({ ...changes, archived_at: archived ? (before.archived_at ?? ctx.now) : null })
    .where(inOrganization(ctx.caller, 'routes'))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishRoute(ctx, after);
  await auditRoute(ctx, before, await getRoute(ctx, { id }));
  return id;
}
