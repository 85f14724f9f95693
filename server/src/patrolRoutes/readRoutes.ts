import type { Received } from '@keyround/core/api/contract';
import type { Stop } from '@keyround/core/patrolRoutes/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { holdsText, matching, notFound } from '../platform/database/conditions';
import { inSiteOrder, readPage } from '../platform/database/paging';
import { atOwnSites } from '../platform/scope';

export const visibleRoutes = ({ db, caller }: MemberContext) =>
  db
    .selectFrom('routes')
    .selectAll('routes')
    .select(sql<boolean>`routes.archived_at is not null`.as('archived'))
    .where(atOwnSites(caller, 'routes'));

/** The checkpoints of the `routes` row in the enclosing query. */
export const stopsOfRoute = sql<Stop[]>`(
  select checkpoints from route_versions
  where (org_id, route_id, version) = (routes.org_id, routes.id, routes.version)
)`.as('checkpoints');

export const holdsCheckpoint = (id: string) => sql<boolean>`${id} = any(routes.checkpoint_ids)`;

export const getRoute = (ctx: MemberContext, { id }: { id: string }) =>
  visibleRoutes(ctx).select(stopsOfRoute).where('id', '=', id).executeTakeFirstOrThrow(notFound);

const sortKeys = {
  name: [],
  site: [inSiteOrder('routes')],
  checkpoints: [sql`cardinality(checkpoint_ids)`],
  expected_min: [sql.ref('expected_min')],
};

export function listRoutes(ctx: MemberContext, input: Received<'listRoutes'>) {
  let routes = visibleRoutes(ctx)
    .where(matching({ site_id: input.site_id }))
    .where('archived_at', input.archived ? 'is not' : 'is', null);
  if (input.q) routes = routes.where(holdsText('sort_name', input.q));
  if (input.checkpoint_id) routes = routes.where(holdsCheckpoint(input.checkpoint_id));
  return readPage(routes, input, {
    by: [...sortKeys[input.sort], 'sort_name', 'id'],
    direction: input.direction,
  });
}
