export type ScanSignal = 'good' | 'repeated' | 'outOfOrder' | 'offRoute';

export interface Sounds {
  play(sound: ScanSignal): void;
  /** Loops until the returned function is called. A browser stays silent until the page has been touched. */
  startAlarm(): () => void;
}

export type Haptic = 'tick' | 'thud' | 'success' | 'warning' | 'error';

/** Does nothing on a device that cannot vibrate. */
export type Vibrate = (haptic: Haptic) => void;
