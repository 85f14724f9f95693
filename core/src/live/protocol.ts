import { z } from 'zod';
import * as input from '../api/inputs';
import type { RecordType } from '../api/recordTypes';
import type { PushPayload } from '../push/pushService';

export const LIVE_PATH = '/live';

const MAX_SITES_NAMED = 500;

export const liveAuth = z.object({
  token: input.verbatim(200),
  /** The sites' channels to join. Unless given, all of one's own. */
  site_ids: input.ids(MAX_SITES_NAMED).nullish(),
});

/** How far a long write has got, told only to the person who sent it. */
export interface Progress {
  client_id?: string;
  done: number;
  total: number;
}

/** What the server tells a socket. A socket tells the server nothing. */
export interface LiveEvents {
  /** Once joined, and again whenever events may have been missed. */
  ready: () => void;
  change: (record: { type: RecordType; id: string }) => void;
  notice: (payload: PushPayload) => void;
  progress: (progress: Progress) => void;
}
