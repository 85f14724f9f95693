import type { Site } from '@keyround/core/sites/contract';
import type { Context } from '../platform/context';
import { matching } from '../platform/database/conditions';
import type { Events } from '../platform/events';
import { lockPeople } from './lockPeople';
import { retimeComingShifts } from './retimeComingShifts';
import { deleteEntries } from './storeEntries';
import { zonedTemplates } from './templates';

/** Nobody can check in at an archived site, so each of these would become an absence. */
async function freeComingShifts(ctx: Context, site: Site) {
  const coming = await ctx.db
    .selectFrom('roster_entries')
    .select(['id', 'user_id'])
    .where(matching({ org_id: site.org_id, site_id: site.id }))
    .where('starts_at', '>', ctx.now)
    .execute();
  const [ids, userIds] = [coming.map((entry) => entry.id), coming.map((entry) => entry.user_id)];
  await lockPeople(ctx, userIds);
  await deleteEntries(ctx, { orgId: site.org_id, actorId: null }, ids);
}

export async function followSite(ctx: Context, { before, after }: Events['site.edited']) {
  if (after.archived && !before.archived) await freeComingShifts(ctx, after);
  if (before.timezone === after.timezone) return;
  const templates = await zonedTemplates(ctx)
    .where(matching({ 'sites.org_id': after.org_id, 'sites.id': after.id }))
    .execute();
  for (const template of templates) await retimeComingShifts(ctx, template);
}
