export type NfcState = 'absent' | 'off' | 'ready';

export interface TagListener {
  /** Shown on the system's sheet, where there is one. */
  prompt: string;
  /** The tag's id in hexadecimal, as the device gives it. */
  onTag: (id: string) => void;
  /** The system stopped listening: its sheet read a tag, was dismissed or timed out. */
  onEnd?: () => void;
}

export interface Nfc {
  state(): Promise<NfcState>;
  /** On iOS, listening covers the screen with a sheet that reads one tag, so it starts from a button. */
  showsSheet: boolean;
  /** Returns the way to stop. */
  listen(listener: TagListener): () => void;
  /** Opens the system's NFC switch. */
  openSwitch(): Promise<void>;
}
