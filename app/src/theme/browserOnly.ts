import { Platform } from 'react-native';

/** CSS that React Native has no word for. A phone gets none of it. */
export const browserOnly = (css: object): object => (Platform.OS === 'web' ? css : {});

/**
 * A browser paints each view as a layer of its own, and a long list has thousands. This paints one with its parent,
 * so it suits a view that overlaps no other and holds nothing placed absolutely.
 */
export const unlayered = browserOnly({ position: 'static', zIndex: 'auto' });
