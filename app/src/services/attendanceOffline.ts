import type { OfflineFeature } from '../outbox/queuedWrite';

export const attendanceOffline = { kept: {}, writes: [] } satisfies OfflineFeature;
