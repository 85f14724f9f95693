import type { PmPlan } from '@keyround/core/pmPlans/contract';

/** Why a plan makes no orders. Nothing while it does. */
export function whyIdle({ archived, active, asset_retired, site_archived }: PmPlan) {
  if (archived) return 'archived';
  if (!active) return 'paused';
  if (site_archived) return 'siteArchived';
  return asset_retired ? 'assetRetired' : undefined;
}
