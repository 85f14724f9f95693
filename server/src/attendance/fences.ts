import { positionProblem, type Position } from '@keyround/core/attendance/geofence';
import type { Site } from '@keyround/core/sites/contract';
import { msBetween, plusMs, type Instant } from '@keyround/core/values/time';
import type { Context, RequestContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import type { Events } from '../platform/events';

const FENCE_FIELDS = ['lat', 'lng', 'radius_m', 'selfie_required', 'archived'] as const;
type SiteFence = Pick<Site, (typeof FENCE_FIELDS)[number]>;

export async function rememberFence({ db, now }: Context, { before, after }: Events['site.edited']) {
  if (FENCE_FIELDS.every((field) => before[field] === after[field])) return;
  const { org_id, id: site_id, lat, lng, radius_m, selfie_required, archived } = before;
  await db
    .insertInto('past_fences')
    .values({ org_id, site_id, replaced_at: now, lat, lng, radius_m, selfie_required, archived })
    .execute();
}

/** The fence that was in force at `at`, and each one since. */
async function fencesSince(
  { db, now, deviceTime }: RequestContext,
  site: Site,
  at: Instant,
): Promise<SiteFence[]> {
  // A record from a clock that runs ahead was made that much earlier than it says.
  const madeAt = plusMs(at, Math.min(0, msBetween(deviceTime ?? now, now)));
  const past = await db
    .selectFrom('past_fences')
    .select(FENCE_FIELDS)
    .where('org_id', '=', site.org_id)
    .where('site_id', '=', site.id)
    .where('replaced_at', '>', madeAt)
    .orderBy('id')
    .execute();
  return [...past, site];
}

/** Finds a fence that admits the record, so that no edit made since can refuse it. Throws if none does. */
export async function admittingFence(
  ctx: RequestContext,
  site: Site,
  record: Position & { type: 'in' | 'out'; at: Instant },
) {
  const isCheckIn = record.type === 'in';
  const all = await fencesSince(ctx, site, record.at);
  const inUse = all.filter((fence) => !(isCheckIn && fence.archived));
  const around = inUse.filter((fence) => !positionProblem(record, fence));
  if (!around[0]) throw (inUse[0] && positionProblem(record, inUse[0])) ?? notFound();
  const satisfied = around.filter((fence) => !(isCheckIn && fence.selfie_required && !ctx.upload));
  return {
    fence: satisfied[0] ?? around[0],
    lacksSelfie: satisfied.length === 0,
    isInDoubt: satisfied.length < all.length,
  };
}
