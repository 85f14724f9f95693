/** Both reject where the device cannot, so keep the number on screen. */
export interface Telephone {
  call(number: string): Promise<void>;
  /** Opens a ready-written text message. */
  text(number: string, body: string): Promise<void>;
}
