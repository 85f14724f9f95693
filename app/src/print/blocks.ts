import { inGroupsOf } from '@keyround/core/values/inGroupsOf';
import { markup, type Html } from './html';
import { colors, inks } from './pages';
import { wrapText } from './wrapText';

/** A piece of a document that is never split across pages. */
export interface Strip {
  content: Html;
  heightPt: number;
  /** A heading is never the last thing on a page. */
  keepWithNext?: boolean;
  /** Printed again above this strip when it opens a page. */
  heading?: readonly Strip[];
}

/** A part of a document, which cuts itself into strips for the page's width. */
export type Block = (widthPt: number) => Strip[];

const textStyles = {
  title: { sizePt: 20, linePt: 25, bold: true, color: inks.text },
  heading: { sizePt: 12, linePt: 17, bold: true, color: inks.text },
  body: { sizePt: 10, linePt: 14, bold: false, color: inks.text },
  note: { sizePt: 10, linePt: 14, bold: false, color: inks.secondary },
  footnote: { sizePt: 8, linePt: 11, bold: false, color: inks.secondary },
  cell: { sizePt: 8.5, linePt: 11, bold: false, color: inks.text },
  boldCell: { sizePt: 8.5, linePt: 11, bold: true, color: inks.text },
};
type TextStyle = keyof typeof textStyles;

const PADDING_PT = 4;
const GAP_PT = 8;
const PHOTO_HEIGHT_PT = 190;
/** A taller row may carry on overleaf. */
const MAX_UNBROKEN_LINES = 8;

export const blockStyles = `
  ${Object.entries(textStyles)
    .map(
      ([name, { sizePt, linePt, bold, color }]) =>
        `.${name} { font-size: ${sizePt}pt; line-height: ${linePt}pt; font-weight: ${bold ? 700 : 400}; color: ${color}; white-space: pre }`,
    )
    .join('\n')}
  .row { display: flex; height: 100% }
  .row > div { flex: none; padding: 0 ${PADDING_PT}pt }
  .opens { padding-top: ${PADDING_PT}pt }
  .closes { border-bottom: 0.5pt solid ${colors.track} }
  .shaded { background: ${colors.field} }
  .right { text-align: right }
  .photo { height: ${PHOTO_HEIGHT_PT}pt; margin-right: ${GAP_PT}pt; object-fit: contain; object-position: left top }`;

export const text =
  (words: string, style: TextStyle = 'body'): Block =>
  (widthPt) =>
    wrapText(words, widthPt, textStyles[style]).map((line) => ({
      content: markup`<div class="${style}" dir="auto">${line}</div>`,
      heightPt: textStyles[style].linePt,
    }));

export const heading =
  (words: string): Block =>
  (widthPt) =>
    text(words, 'heading')(widthPt).map((strip) => ({ ...strip, keepWithNext: true }));

interface Cell {
  words: string;
  widthPt: number;
  style: TextStyle;
  align?: 'right';
}

function row(cells: readonly Cell[], shaded = false): Strip[] {
  const wrapped = cells.map(({ words, widthPt, style }) =>
    inGroupsOf(MAX_UNBROKEN_LINES, wrapText(words, widthPt - 2 * PADDING_PT, textStyles[style])),
  );
  const count = Math.max(...wrapped.map((slices) => slices.length));
  return Array.from({ length: count }, (_, slice) => {
    const parts = cells.map((cell, column) => ({ ...cell, lines: wrapped[column]?.[slice] ?? [] }));
    const edges = [slice === 0 && 'opens', slice === count - 1 && 'closes'].filter(Boolean);
    const inner = parts.map(
      ({ style, align, widthPt, lines }) =>
        markup`<div class="${style} ${align}" style="width: ${widthPt}pt">${lines.join('\n')}</div>`,
    );
    return {
      content: markup`<div class="row ${edges.join(' ')} ${shaded && 'shaded'}">${inner}</div>`,
      heightPt:
        Math.max(...parts.map(({ style, lines }) => lines.length * textStyles[style].linePt)) +
        edges.length * PADDING_PT,
    };
  });
}

/** Labels with their values. One with no value is left out. */
export const facts =
  (pairs: readonly (readonly [label: string, value: string | false | null | undefined])[]): Block =>
  (widthPt) =>
    pairs.flatMap(([label, value]) =>
      value
        ? row([
            { words: label, widthPt: widthPt * 0.28, style: 'note' },
            { words: value, widthPt: widthPt * 0.72, style: 'body' },
          ])
        : [],
    );

interface Table {
  /** `flex` is a column's share of the width, 1 unless given. */
  columns: readonly { label: string; flex?: number; align?: 'right' }[];
  rows: readonly (readonly string[])[];
  totals?: readonly string[];
}

/** Its headings are repeated on each page that it runs onto. */
export const table =
  ({ columns, rows, totals }: Table): Block =>
  (widthPt) => {
    const sharePt = widthPt / columns.reduce((sum, { flex = 1 }) => sum + flex, 0);
    const cellsOf = (values: readonly string[], style: TextStyle) =>
      columns.map(({ flex = 1, align }, n) => ({
        words: values[n] ?? '',
        widthPt: flex * sharePt,
        style,
        align,
      }));
    const labels = columns.map(({ label }) => label);
    const head = row(cellsOf(labels, 'boldCell'), true).map((strip) => ({ ...strip, keepWithNext: true }));
    const body = rows.flatMap((values) => row(cellsOf(values, 'cell')));
    const foot = totals ? row(cellsOf(totals, 'boldCell'), true) : [];
    return [...head, ...[...body, ...foot].map((strip) => ({ ...strip, heading: head }))];
  };

/** Two across. Each is a `data:` address, as `api.picture` gives. */
export const photos =
  (addresses: readonly string[]): Block =>
  (widthPt) =>
    inGroupsOf(2, addresses).map((pair) => ({
      content: markup`<div class="row">${pair.map(
        (address) =>
          markup`<img class="photo" alt="" style="width: ${widthPt / 2 - GAP_PT}pt" src="${address}">`,
      )}</div>`,
      heightPt: PHOTO_HEIGHT_PT + GAP_PT,
    }));
