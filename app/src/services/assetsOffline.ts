import type { OfflineFeature } from '../outbox/queuedWrite';

export const assetsOffline = { kept: {}, writes: [] } satisfies OfflineFeature;
