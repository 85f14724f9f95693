import { Problem } from '@keyround/core/problems/problem';
import { MAX_IMPORT_ROWS } from '@keyround/core/transfer/contract';
import { analyse } from 'chardet';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';
import { isFilled, MAX_LINES_ABOVE_DATA, tooManyRows, type Fault, type Line } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const OPENING_LENGTH = 65_536;
/** Excel may write empty rows all the way down to its last. */
const LAST_SPREADSHEET_ROW = 1_048_576;
/** It names the separator for Excel, which doesn't count it as a row. */
const SEPARATOR_HINT = /^"?sep=."?(\r\n?|\n)/i;
const SEPARATORS_ONLY = /^[\s,;|"]*$/;
const BINARY = /\0.?\0.?\0/s;

/** Left to choose among all code pages, chardet takes short Western files for others, and is slow on long ones. */
const encodingOf = (bytes: Buffer) =>
  analyse(bytes.subarray(0, 1024)).find(({ name }) => name.startsWith('UTF-16'))?.name ??
  (isUtf8(bytes) ? 'UTF-8' : 'windows-1252');

function parseLines(text: string, options: Options): { lines: Line[]; fault?: Fault } {
  const lines: Line[] = [];
  let row = 0;
  try {
    parse(text, {
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      ...options,
      on_record(cells: string[]) {
        row++;
        if (cells.some(isFilled)) lines.push({ row, cells });
        if (lines.length > MAX_IMPORT_ROWS + MAX_LINES_ABOVE_DATA || row > LAST_SPREADSHEET_ROW)
          throw tooManyRows();
        return null;
      },
    });
    return { lines };
  } catch (error) {
    if (error instanceof CsvError) return { lines, fault: { row: row + 1, code: 'broken_quotes' } };
    throw error;
  }
}

const mayHoldOtherRows = ({ cells }: Line) => cells.some((cell) => /^".*[\r\n]/.test(String(cell)));

/** Splits the file at whichever separator gives the lines that `fitOf` rates highest. */
export function readCsv(bytes: Buffer, fitOf: (lines: Line[]) => number) {
  const text = iconv.decode(bytes, encodingOf(bytes)).replace(SEPARATOR_HINT, '');
  const opening = text.slice(0, OPENING_LENGTH);
  if (BINARY.test(opening)) throw new Problem('unreadable_file');
  if (SEPARATORS_ONLY.test(text)) throw new Problem('empty_file');
  const fits = DELIMITERS.map((delimiter) =>
    fitOf(parseLines(opening, { delimiter, to: 4 * MAX_LINES_ABOVE_DATA }).lines),
  );
  const delimiter = DELIMITERS[fits.indexOf(Math.max(...fits))];
  const parsed = parseLines(text, { delimiter });
  // Relaxed quoting lets an inch mark through, but would also let a stray quote swallow the rows after it.
  return parsed.lines.some(mayHoldOtherRows) ? parseLines(text, { delimiter, relax_quotes: false }) : parsed;
}
