import { Platform } from 'react-native';

export const space = {
  gutter: Platform.OS === 'ios' ? 22 : 18,
  tight: 4,
  small: 8,
  /** Between cards, and between the parts of one. */
  gap: 12,
  /** From a card's edge to its content. */
  inset: 16,
  section: 22,
} as const;

export const radius = { well: 12, card: 16, tile: 22, sheet: 24, round: 999 } as const;

export const height = { touch: 44, field: 52, action: 56, tabBar: 62, listRow: 78 } as const;

export const contentWidth = { narrow: 460, readable: 760, wide: 1180, full: undefined } as const;

export const WIDE_FROM_PT = 900;
