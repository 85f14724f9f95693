import type { RecordType } from '../api/recordTypes';

export const pushPlatforms = ['android', 'ios'] as const;

interface PushToken {
  platform: (typeof pushPlatforms)[number];
  token: string;
}

/** Already in its readers' language. */
export interface PushPayload {
  /** A payload replaces an earlier one with the same id, whichever way each came. */
  id: string;
  title: string;
  body: string;
  /** For an SOS: it interrupts, and sounds the alarm. */
  urgent: boolean;
  /** The record that a tap opens. */
  opens: { type: RecordType; id: string };
}

/** Push with no vendor. The device registers and receives, and the server sends. */
export interface PushService {
  register(token: PushToken): Promise<void>;
  /** Returns the way to stop. */
  onReceive(handler: (payload: PushPayload) => void): () => void;
  /** Resolves with those of the people who have a device that it went to. */
  send(userIds: string[], payload: PushPayload): Promise<string[]>;
}

export type PushSender = Pick<PushService, 'send'>;
export type PushReceiver = Omit<PushService, 'send'>;
