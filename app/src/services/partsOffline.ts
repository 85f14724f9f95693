import type { OfflineFeature } from '../outbox/queuedWrite';

export const partsOffline = { kept: {}, writes: [] } satisfies OfflineFeature;
