import type { OfflineFeature } from '../outbox/queuedWrite';

export const incidentsOffline = { kept: {}, writes: [] } satisfies OfflineFeature;
