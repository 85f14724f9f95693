import type { Point } from '@keyround/core/values/geo';
import type { Instant } from '@keyround/core/values/time';

export interface Fix extends Point {
  accuracy_m: number;
  mocked: boolean;
  at: Instant;
}

export type LocationFailure = 'denied' | 'unavailable';

export interface Location {
  /** Asks for permission where needed, then reports fresh fixes. Returns the way to stop. */
  watch(onFix: (fix: Fix) => void, onFailure: (reason: LocationFailure) => void): () => void;
  /** Whether it is allowed and switched on. Asks the person nothing. */
  isUsable(): Promise<boolean>;
  /** Whether only a rough position is allowed. Asks the person nothing. A browser cannot tell. */
  isApproximate?(): Promise<boolean>;
  /** Answers at once and asks the person nothing. */
  lastKnown(): Promise<Fix | null>;
}
