import { readableFieldsOf, type ListKind } from '@keyround/core/transfer/fields';
import { otherHeadings } from './otherHeadings';
import { excerpt, isFilled, MAX_LINES_ABOVE_DATA, type Cell, type Fault, type Line } from './table';
import { gistOf, gistsIn } from './words';

/** One heading that is recognised outweighs any number that are not. */
const RECOGNISED_WEIGHT = 1000;

/** A remark in brackets, such as "Cost (EUR)", is no part of the name. */
const gistOfHeading = (cell: Cell) => gistOf(excerpt(cell).replace(/(?<=.)[([].*/s, ''));

/** Each field with its headings, the likeliest first. */
const headingsOf = (kind: ListKind) =>
  Object.entries(readableFieldsOf(kind)).map(([field, words]) => {
    const others = otherHeadings[kind][field];
    const lastResort = others?.lastResort?.split(',').map(gistOf) ?? [];
    return {
      field,
      gists: [gistOf(field), ...gistsIn(words), ...(others ? gistsIn(others) : []), ...lastResort],
    };
  });

/** The line with the most known headings or, where none is known, the first of the fullest. */
export function findHeader(kind: ListKind, lines: Line[]) {
  const known = new Set(headingsOf(kind).flatMap(({ gists }) => gists));
  let best = { index: 0, recognised: 0, fit: 0 };
  for (const [index, { cells }] of lines.slice(0, MAX_LINES_ABOVE_DATA).entries()) {
    const filled = cells.filter(isFilled).slice(0, RECOGNISED_WEIGHT - 1);
    const recognised = new Set(filled.map(gistOfHeading).filter((gist) => known.has(gist))).size;
    // One known word may be a title, or a value that happens to be a heading too.
    const fit = (recognised > 1 ? recognised * RECOGNISED_WEIGHT : recognised / 2) + filled.length;
    if (fit > best.fit) best = { index, recognised, fit };
  }
  return best;
}

/** Each column's field. A column that holds values goes before an empty one with a likelier heading. */
export function matchColumns(kind: ListKind, header: Line, holdsValues: boolean[]) {
  const gistOfColumn = header.cells.map(gistOfHeading);
  const fields = holdsValues.map((): string | null => null);
  const faults: Fault[] = [];
  for (const { field, gists } of headingsOf(kind)) {
    const candidates = [...new Set(gists)].flatMap((gist) =>
      [...fields.keys()].filter((column) => !fields[column] && gistOfColumn[column] === gist),
    );
    const [chosen = candidates[0], rival] = candidates.filter((column) => holdsValues[column]);
    if (chosen === undefined) continue;
    fields[chosen] = field;
    if (rival !== undefined && gistOfColumn[rival] === gistOfColumn[chosen])
      faults.push({ row: header.row, field, code: 'column_repeated' });
  }
  return { fields, faults };
}
