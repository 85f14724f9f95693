import { positionProblem, type Position } from '@keyround/core/attendance/geofence';
import type { Site } from '@keyround/core/sites/contract';
import type { Instant } from '@keyround/core/values/time';
import type { Context, MemberContext, RequestContext } from '../platform/context';
import { compiledOnce, type Blanks } from '../platform/database/compiledOnce';
import { notFound } from '../platform/database/conditions';
import { atTheEarliest } from '../platform/deviceClock';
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

const readPastFences = compiledOnce((db, given: Blanks<{ orgId: string; siteId: string; since: Instant }>) =>
  db
    .selectFrom('past_fences')
    .select(FENCE_FIELDS)
    .where('org_id', '=', given.orgId)
    .where('site_id', '=', given.siteId)
    .where('replaced_at', '>', given.since)
    .orderBy('id'),
);

/** The fence that was in force when the record was made, and each one since, short of the present one. */
export function fencesReplacedSince(ctx: MemberContext, { site_id, at }: { site_id: string; at: Instant }) {
  return readPastFences(ctx, { orgId: ctx.caller.orgId, siteId: site_id, since: atTheEarliest(ctx, at) });
}

/** Finds a fence that admits the record, so that no edit made since can refuse it. Throws if none does. */
export function admittingFence(
  ctx: RequestContext,
  all: SiteFence[],
  record: Position & { type: 'in' | 'out' },
) {
  const isCheckIn = record.type === 'in';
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
