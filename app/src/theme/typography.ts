import { Platform, type TextStyle } from 'react-native';

export const typeface: TextStyle = {
  fontFamily: Platform.select({ web: 'system-ui, -apple-system, "Segoe UI", Roboto, sans-serif' }),
};

const evenDigits: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  clock: { fontSize: 38, lineHeight: 46, fontWeight: '900', letterSpacing: -0.8, ...evenDigits },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5, ...evenDigits },
  title: { fontSize: 26, lineHeight: 31, fontWeight: '700', letterSpacing: -0.5 },
  compactTitle: { fontSize: 21, lineHeight: 26, fontWeight: '700', letterSpacing: -0.4 },
  cardTitle: { fontSize: 18, lineHeight: 23, fontWeight: '700', letterSpacing: -0.2 },
  action: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  // Under 16, Safari on a phone zooms in on a focused field.
  input: { fontSize: 16, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  value: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  overline: {
    fontSize: 12,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  pill: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
