import { Problem } from '@keyround/core/problems/problem';
import { MAX_IMPORT_ROWS } from '@keyround/core/transfer/contract';

/** Only a workbook has numbers, which leave no doubt about their decimal mark. Its dates arrive as ISO text. */
export type Cell = string | number;

export interface Line {
  /** As the spreadsheet numbers it. */
  row: number;
  cells: Cell[];
}

/** The lines of a sheet that hold anything. A CSV file is one sheet with no name. */
export interface Table {
  name: string | null;
  lines: Line[];
}

/** A `Problem` at a place in the file, in a form that can pass between processes. */
export interface Fault extends Pick<Problem, 'code'> {
  row: number;
  field?: string;
  details?: Problem['details'];
}

/** How far down the headings are looked for. */
export const MAX_LINES_ABOVE_DATA = 50;
const MAX_QUOTED_CHARS = 80;

export const tooManyRows = () => new Problem('too_many_rows', { limit: MAX_IMPORT_ROWS });

export const isFilled = (cell: Cell | undefined) => cell !== undefined && /\S/.test(String(cell));

/** Text without the differences that come only from how it was saved or pasted. */
export const tidy = (text: string) =>
  text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .trim();

/** Enough of a cell to recognise it by. */
export function excerpt(cell: Cell) {
  const text = String(cell);
  return text.length > MAX_QUOTED_CHARS ? `${text.slice(0, MAX_QUOTED_CHARS)}…` : text;
}
