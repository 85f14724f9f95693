import type { OfflineFeature } from '../outbox/queuedWrite';

export const workOrdersOffline = { kept: {}, writes: [] } satisfies OfflineFeature;
