import type { Context } from '../platform/context';
import { joinSites } from '../sites/memberships';
import { announceUser } from './events';
import { lockUser } from './userRecord';

/** Makes someone a member of one more site, with all that follows from a change of sites. */
export async function addToSite(
  ctx: Context,
  { id, site_ids }: { id: string; site_ids: string[] },
  { orgId, siteId, actorId }: { orgId: string; siteId: string; actorId: string },
) {
  if (site_ids.includes(siteId)) return;
  const before = await lockUser(ctx, orgId, id);
  await joinSites(ctx, { id, orgId }, [siteId]);
  await announceUser(ctx, actorId, before, await lockUser(ctx, orgId, id));
}
