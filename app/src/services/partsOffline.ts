import type { OfflineFeature } from '../outbox/queuedWrite';

export const partsOffline = { kept: { getMyParts: ['technician'] }, writes: [] } satisfies OfflineFeature;
