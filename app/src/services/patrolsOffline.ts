import type { OfflineFeature } from '../outbox/queuedWrite';

export const patrolsOffline = { kept: {}, writes: [] } satisfies OfflineFeature;
