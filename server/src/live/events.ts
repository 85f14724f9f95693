import type { RecordType } from '@keyround/core/api/recordTypes';
import type { Progress } from '@keyround/core/live/protocol';
import type { PushPayload } from '@keyround/core/push/pushService';

export interface Telling {
  change?: { type: RecordType; id: string };
  notice?: PushPayload;
  progress?: Progress;
}

declare module '../platform/events' {
  interface Events {
    /** Reaches these people's open apps and nobody else's, where `record.changed` would reach every manager too. */
    'people.told': Telling & { userIds: readonly string[] };
  }
}
