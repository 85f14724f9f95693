import { cached } from '../utils/cached';

/**
 * Widths in ems, on the generous side for Helvetica, Arial and Roboto. A printed page runs no
 * script that could measure, so we break the lines ourselves, and then know each block's height exactly.
 */
const EMS: [RegExp, number][] = [
  [/[ijlftrI .,:;'’!|()[\]/-]/, 0.35],
  [/[mMW@%—…ÆŒæœЖШЩЮЫФМжшщюыф]/, 1.02],
  [/[\p{Lu}w&]/u, 0.78],
  [/\p{M}/u, 0],
  [/[ -\u024f]/, 0.59],
  [/[\p{Script=Cyrillic}\p{Script=Greek}]/u, 0.69],
  [/\p{Extended_Pictographic}/u, 1.3],
];
const BOLD_FACTOR = 1.08;

const emsOfLetter = cached((letter: string) => EMS.find(([letters]) => letters.test(letter))?.[1] ?? 1);
const emsOf = (text: string) => Array.from(text).reduce((sum, letter) => sum + emsOfLetter(letter), 0);

function wrapParagraph(paragraph: string, roomEms: number) {
  // A word too long for a line of its own breaks between letters.
  const pieces = (paragraph.match(/[^ ]+ *| +/g) ?? []).flatMap((word) =>
    emsOf(word.trimEnd()) > roomEms ? Array.from(word) : [word],
  );
  const lines: string[] = [];
  let line = '';
  let usedEms = 0;
  for (const piece of pieces) {
    if (line !== '' && usedEms + emsOf(piece.trimEnd()) > roomEms) {
      lines.push(line);
      [line, usedEms] = ['', 0];
    }
    line += piece;
    usedEms += emsOf(piece);
  }
  return [...lines, line].map((each) => each.trimEnd());
}

/** The lines that text takes in a width. Its own line breaks are kept, and it gives at least one. */
export function wrapText(
  text: string,
  widthPt: number,
  { sizePt, bold }: { sizePt: number; bold?: boolean },
) {
  const roomEms = widthPt / sizePt / (bold ? BOLD_FACTOR : 1);
  return text
    .replaceAll('\t', ' ')
    .split(/\r\n|[\n\v\f\r\u2028\u2029]/)
    .flatMap((paragraph) => wrapParagraph(paragraph, roomEms));
}
