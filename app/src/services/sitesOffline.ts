import { roles } from '@keyround/core/access/roles';
import type { LookUpKept, OfflineFeature } from '../outbox/queuedWrite';

export const sitesOffline = { kept: { getMySites: roles }, writes: [] } satisfies OfflineFeature;

export const keptSite = (kept: LookUpKept, siteId: string) =>
  kept('getMySites')?.sites.find(({ id }) => id === siteId);
