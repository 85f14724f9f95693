import { useWindowDimensions } from 'react-native';

/** How far text may grow where it has a narrow column to itself. */
export const IN_COLUMN_SCALE = 1.3;

/** The system's text is so large that what stands side by side needs more room. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.25;
