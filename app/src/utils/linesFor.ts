/** A broad letter of the type that lists are set in. */
const LETTER_PT = 8;

/**
 * A text's `numberOfLines`, or none if it is short enough for one line. Each clipped text costs a browser time on
 * every frame of a scroll, and a wrong guess only lets the text wrap.
 */
export const linesFor = (text: string, widthPt: number, most = 1) =>
  text.length * LETTER_PT > widthPt ? most : undefined;
