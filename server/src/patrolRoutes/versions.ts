import { Problem } from '@keyround/core/problems/problem';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../platform/context';
import { isAnyOf, notFound } from '../platform/database/conditions';
import { announceRoute, type RouteRow } from './events';
import { holdsCheckpoint } from './readRoutes';

async function readStops({ db }: Context, route: RouteRow) {
  const checkpoints = await db
    .selectFrom('checkpoints')
    .select(['id', 'name', 'lat', 'lng', 'instruction', 'site_id', 'archived'])
    .where('org_id', '=', route.org_id)
    .where(isAnyOf('id', route.checkpoint_ids))
    .forShare()
    .execute();
  return route.checkpoint_ids.map((id, index) => {
    const checkpoint = checkpoints.find((each) => each.id === id);
    if (!checkpoint) throw notFound();
    const { site_id, archived, ...stop } = checkpoint;
    if (route.checkpoint_ids.indexOf(id) < index) throw new Problem('checkpoint_repeated');
    if (site_id !== route.site_id) throw new Problem('checkpoint_elsewhere', { checkpoint: stop.name });
    if (archived && !route.archived_at) throw new Problem('checkpoint_archived', { checkpoint: stop.name });
    return stop;
  });
}

/** Checks a route that was just written, keeps a new copy if it differs from the last, and announces it. */
export async function publishRoute(ctx: Context, route: RouteRow) {
  const { org_id, id, name, strict_order, expected_min, tolerance_min } = route;
  const copy = { name, strict_order, expected_min, tolerance_min, checkpoints: await readStops(ctx, route) };
  const last = await ctx.db
    .selectFrom('route_versions')
    .select(['name', 'strict_order', 'expected_min', 'tolerance_min', 'checkpoints'])
    .where((eb) => eb.and({ org_id, route_id: id, version: route.version }))
    .executeTakeFirst();
  if (isDeepStrictEqual(last, copy)) return announceRoute(ctx, route);

  const version = last ? route.version + 1 : route.version;
  const checkpoints = JSON.stringify(copy.checkpoints);
  await ctx.db
    .insertInto('route_versions')
    .values({ ...copy, checkpoints, org_id, route_id: id, version, created_at: ctx.now })
    .execute();
  await ctx.db
    .updateTable('routes')
    .set({ version })
    .where((eb) => eb.and({ org_id, id }))
    .execute();
  return announceRoute(ctx, { ...route, version });
}

export async function republishRoutesWith(ctx: Context, checkpoint: { orgId: string; id: string }) {
  const routes = await ctx.db
    .selectFrom('routes')
    .selectAll()
    .where('org_id', '=', checkpoint.orgId)
    .where(holdsCheckpoint(checkpoint.id))
    .forNoKeyUpdate()
    .execute();
  for (const route of routes) await publishRoute(ctx, route);
}
