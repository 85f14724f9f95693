/** `unavailable` means that the device has no such thing, so its settings cannot help. */
export type Consent = 'granted' | 'denied' | 'unasked' | 'unavailable';

/** A part of the device that the person must allow. */
export interface NeedsConsent {
  /** Asks the person nothing. */
  consent(): Promise<Consent>;
  /** Shows the system's prompt, if the system still will. */
  askConsent(): Promise<Consent>;
}
