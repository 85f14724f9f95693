import { Platform } from 'react-native';

// Browsers have no native animation driver, and warn when asked for one.
const useNativeDriver = Platform.OS !== 'web';

export const motion = {
  spring: { speed: 28, bounciness: 5, useNativeDriver },
  entrance: { duration: 220, useNativeDriver },
  staggerMs: 35,
  pressedScale: 0.98,
  /** How long a browser takes to shrink what is pressed, in place of the spring. */
  pressMs: 140,
} as const;
