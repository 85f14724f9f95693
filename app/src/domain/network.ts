export interface Network {
  /** Calls back soon with the present state, then on each change. Returns the way to stop. */
  watch(listener: (connected: boolean) => void): () => void;
}
