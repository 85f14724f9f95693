/** The key in Keyround's mark, as strokes on a square of 80. */
export const keyOutline = {
  body: 'M36.5 32a11.5 11.5 0 1 0 23 0a11.5 11.5 0 1 0-23 0M39 41 21 59',
  teeth: 'm22.5 58.5 5 5M31 50l4.5 4.5',
};
