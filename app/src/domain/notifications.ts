import type { NeedsConsent } from './consent';

/** What a notice carries for the app, such as the record to open. It may come from outside: check it. */
export type NoticeData = Record<string, unknown>;

export interface SystemNotice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** For an SOS: it interrupts, on a channel of its own. */
  urgent?: boolean;
  data: NoticeData;
}

export interface DeviceToken {
  platform: 'android' | 'ios';
  token: string;
}

/** Listeners return the way to stop. */
export interface Notifications extends NeedsConsent {
  /** Does nothing without consent. */
  show(notice: SystemNotice): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Also reports the tap that started the app. */
  onTap(listener: (data: NoticeData) => void): () => void;
  /** A push that arrives while the app is open. */
  onPush(listener: (data: NoticeData) => void): () => void;
  /** The system's own push token, or null where this build has none. Asking contacts Apple or Google. */
  deviceToken(): Promise<DeviceToken | null>;
}
