import type { createSignal } from '../utils/signal';

export interface Updates {
  /** True once a newer release is on the device, and only a restart is missing. */
  isReady: ReturnType<typeof createSignal<boolean>>;
  restart(): void;
}
