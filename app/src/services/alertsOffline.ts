import type { OfflineFeature } from '../outbox/queuedWrite';

export const alertsOffline = { kept: {}, writes: [] } satisfies OfflineFeature;
