/** Links from outside the app. A browser takes a mailed token out of its address bar as it hands one over. */
export interface Links {
  /** The link that started the app. */
  first(): Promise<string | null>;
  /** Links that are opened while the app runs. */
  watch(listener: (url: string) => void): void;
}
