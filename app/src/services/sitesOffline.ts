import { roles } from '@keyround/core/access/roles';
import type { OfflineFeature } from '../outbox/queuedWrite';

export const sitesOffline = { kept: { getMySites: roles }, writes: [] } satisfies OfflineFeature;
