import type { Received } from '@keyround/core/api/contract';
import type { MemberContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import { newRecordId } from '../platform/http/handler';
import { getSite } from '../sites/readSites';
import { auditRoute } from './events';
import { getRoute } from './readRoutes';
import { publishRoute } from './versions';

export async function createRoute(ctx: MemberContext, input: Received<'createRoute'>) {
  const site = await getSite(ctx, { id: input.site_id });
  const route = await ctx.db
    .insertInto('routes')
    .values({ ...columnsOf(input), org_id: site.org_id, id: newRecordId(input), created_at: ctx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishRoute(ctx, route);
  await auditRoute(ctx, null, await getRoute(ctx, route));
  return route.id;
}
